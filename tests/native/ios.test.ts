import { readBuildFile, runAutolinking } from './support/build';

const APP_DIRECTORY = 'ios/DeskPostureHabit';

function listKeys(plistName) {
  const plist = readBuildFile(APP_DIRECTORY, plistName);
  return [...plist.matchAll(/<key>(.+?)<\/key>/g)].map(([, key]) => key);
}

it('has no entitlement, and so none for push', () => {
  expect(listKeys('DeskPostureHabit.entitlements')).toEqual([]);
});

it('has exactly these usage strings', () => {
  const matches = readBuildFile(APP_DIRECTORY, 'Info.plist').matchAll(
    /<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)<\/string>/g,
  );

  expect(Object.fromEntries([...matches].map(([, key, text]) => [key, text]))).toEqual({
    NSCameraUsageDescription:
      'Takes the side-on photo for your posture check. Photos never leave your phone.',
    NSPhotoLibraryAddUsageDescription:
      'Saves your weekly card to Photos when you choose Save Image.',
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

it("strips the development launcher's usage string from a release build", () => {
  expect(readBuildFile(`${APP_DIRECTORY}.xcodeproj/project.pbxproj`)).toContain(
    'Delete :NSLocalNetworkUsageDescription',
  );
});

it.each(['UIBackgroundModes', 'UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'])(
  'does not declare %s',
  (key) => {
    expect(listKeys('Info.plist')).not.toContain(key);
  },
);

it('writes a source map, so that it ships the bundle whose size is tested', () => {
  expect(readBuildFile('ios/.xcode.env')).toMatch(/^export SOURCEMAP_FILE=/m);
});

it('links the backup exclusion module', () => {
  const { modules } = runAutolinking('resolve', 'apple');

  expect(modules.find(({ packageName }) => packageName === 'backup-exclusion')).toMatchObject({
    pods: [{ podName: 'BackupExclusion' }],
    modules: [{ class: 'BackupExclusionModule' }],
  });
});

it('compiles expo-sensors without the code that needs a motion usage string', () => {
  expect(JSON.parse(readBuildFile('ios/Podfile.properties.json')).MOTION_PERMISSION).toBe('false');
  expect(runAutolinking('resolve', 'apple').configuration.buildFromSource).toContain(
    'expo-sensors',
  );
});
