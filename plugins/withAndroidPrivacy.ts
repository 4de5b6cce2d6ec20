import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

/** A development build needs these to reach Metro, so `blockedPermissions` cannot list them. */
const DEVELOPMENT_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE', 'SYSTEM_ALERT_WINDOW'];

const RELEASE_MANIFEST = [
  '<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">',
  ...DEVELOPMENT_PERMISSIONS.map(
    (name) => `  <uses-permission android:name="android.permission.${name}" tools:node="remove"/>`,
  ),
  '</manifest>',
];

const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup="false"` no longer stops a transfer to a new phone. */
const DATA_EXTRACTION_RULES = [
  '<data-extraction-rules>',
  ...['cloud-backup', 'device-transfer'].flatMap((section) => [
    `  <${section}>`,
    ...BACKUP_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="."/>`),
    `  </${section}>`,
  ]),
  '</data-extraction-rules>',
];

/** Keys are relative to android/app/src. */
const LINES_BY_FILE_PATH = {
  'release/AndroidManifest.xml': RELEASE_MANIFEST,
  'main/res/xml/data_extraction_rules.xml': DATA_EXTRACTION_RULES,
};

const withSourceFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const [relativePath, lines] of Object.entries(LINES_BY_FILE_PATH)) {
        const filePath = path.join(
          modConfig.modRequest.platformProjectRoot,
          'app/src',
          relativePath,
        );
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, `${lines.join('\n')}\n`);
      }
      return modConfig;
    },
  ]);

/** Keeps the app's files out of backups and transfers, and release builds off the network. */
const withAndroidPrivacy: ConfigPlugin = (config) =>
  withAndroidManifest(withSourceFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:allowBackup'] = 'false';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

export default withAndroidPrivacy;
