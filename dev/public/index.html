<!doctype html>
<html lang="en">
  <head>
    <!-- Expo injects the phone entry point into this page; the policy keeps it from loading. -->
    <meta http-equiv="Content-Security-Policy" content="script-src 'none'" />
    <meta http-equiv="refresh" content="0; url=/preview.html" />
    <title>Desk Posture Habit</title>
  </head>
  <body></body>
</html>
