// Maven artifacts cannot be inspected without Gradle, so this table records the permissions that
// each group's manifests, and those of its own dependencies, are known to merge into an app.
// Before adding a group, read its manifest.

const GROUPS_WITHOUT_PERMISSIONS = [
  'androidx.annotation',
  'androidx.appcompat',
  'androidx.camera',
  'androidx.compose.foundation',
  'androidx.coordinatorlayout',
  'androidx.documentfile',
  'androidx.exifinterface',
  'androidx.fragment',
  'androidx.lifecycle',
  'androidx.swiperefreshlayout',
  'androidx.tracing',
  'androidx.transition',
  'com.caverock',
  'com.facebook.fresco',
  'com.facebook.react',
  'com.github.bumptech.glide',
  'com.github.penfeizhou.android.animation',
  'com.google.android.material',
  'com.google.code.gson',
  'com.squareup.okhttp3',
  'com.squareup.okio',
  'com.squareup.zstd',
  'commons-codec',
  'commons-io',
  'io.github.lukmccall.pika',
  'jp.wasabeef',
  'org.brotli',
  'org.jetbrains.kotlin',
  'org.jetbrains.kotlinx',
];

export const PERMISSIONS_BY_MAVEN_GROUP = {
  ...Object.fromEntries(GROUPS_WITHOUT_PERMISSIONS.map((group) => [group, []])),
  'androidx.core': ['com.deskposturehabit.app.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION'],
  'androidx.media3': ['android.permission.ACCESS_NETWORK_STATE', 'android.permission.WAKE_LOCK'],
  'com.android.installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  // Some releases of litert-gpu-api declare no target SDK, for which the merger implies these.
  'com.google.ai.edge.litert': [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.READ_PHONE_STATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
  'com.google.firebase': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  // ShortcutBadger asks for each launcher's own badge permissions.
  'me.leolin': [
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'com.vivo.notification.permission.BADGE_ICON',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
  ],
};
