import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Both are granted at install: the first from Android 13, the second on Android 12. */
const PERMISSION_ATTRIBUTES = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

/** Without an exact-alarm permission, Android delivers a reminder up to an hour late. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const names = PERMISSION_ATTRIBUTES.map((attributes) => attributes['android:name']);
    manifest['uses-permission'] = [
      // A repeated prebuild starts from the manifest that it wrote before.
      ...(manifest['uses-permission'] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
      ...PERMISSION_ATTRIBUTES.map((attributes) => ({ $: attributes })),
    ];
    return modConfig;
  });

export default withExactAlarms;
