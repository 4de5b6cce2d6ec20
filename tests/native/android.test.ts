import { readFileSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import {
  listPermissionElements,
  listReleaseMavenGroups,
  listReleasePermissions,
} from './support/androidLibraries';
import { getBuildPath, PROJECT_DIRECTORY, readBuildFile, runAutolinking } from './support/build';
import { PERMISSIONS_BY_MAVEN_GROUP } from './support/mavenPermissions';

function readMainXml(relativePath) {
  return XML.readXMLAsync({ path: getBuildPath('android/app/src/main', relativePath) });
}

describe('permissions', () => {
  it('requests exactly these in a release build, and not INTERNET', async () => {
    expect(await listReleasePermissions()).toEqual([
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
      'com.deskposturehabit.app.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION',
    ]);
  });

  it('knows the permissions of exactly the Maven groups that a release build packages', () => {
    expect(listReleaseMavenGroups()).toEqual(Object.keys(PERMISSIONS_BY_MAVEN_GROUP).sort());
  });

  it('limits SCHEDULE_EXACT_ALARM to Android 12', async () => {
    expect(await listPermissionElements()).toContainEqual({
      'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
      'android:maxSdkVersion': '32',
    });
  });

  it('keeps INTERNET for a development build, which needs Metro', async () => {
    const { manifest } = await readMainXml('AndroidManifest.xml');

    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'android.permission.INTERNET' },
    });
  });
});

describe('ML Kit', () => {
  it('is no unconditional dependency of a release build', () => {
    expect(listReleaseMavenGroups()).not.toContain('com.google.mlkit');
  });

  it("is switched off by the property that expo-camera's build script reads", () => {
    const property = 'expo.camera.barcode-scanner-enabled';
    const scriptPath = path.join(
      PROJECT_DIRECTORY,
      'node_modules/expo-camera/android/build.gradle',
    );

    expect(readFileSync(scriptPath, 'utf8')).toContain(`findProperty('${property}')`);
    expect(readBuildFile('android/gradle.properties')).toContain(`${property}=false`);
  });

  it('does not return with the precompiled expo-camera', () => {
    expect(runAutolinking('resolve', 'android').configuration.buildFromSource).toContain(
      'expo-camera',
    );
  });
});

describe('backups', () => {
  it('turns backups off and names the extraction rules', async () => {
    const { manifest } = await readMainXml('AndroidManifest.xml');

    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes every domain from %s', async (section) => {
    const document = await readMainXml('res/xml/data_extraction_rules.xml');

    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    expect(document['data-extraction-rules'][section]).toEqual([
      { exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) },
    ]);
  });
});
