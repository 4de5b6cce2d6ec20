import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

/** Resolves a path in the temporary directory that holds android/, ios/ and export/. */
export function getBuildPath(...segments) {
  return path.join(process.env.NATIVE_BUILD_DIRECTORY, ...segments);
}

export function readBuildFile(...segments) {
  return readFileSync(getBuildPath(...segments), 'utf8');
}

/** Runs an installed package's command offline and returns its standard output. */
export function runPackageCommand(binPath, parameters, cwd = PROJECT_DIRECTORY) {
  return execFileSync(process.execPath, [require.resolve(binPath), ...parameters], {
    cwd,
    encoding: 'utf8',
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: 'pipe',
  });
}

/** Returns what Gradle or CocoaPods would be told to link. */
export function runAutolinking(command, platform) {
  const parameters = [command, '--platform', platform, '--json'];
  return JSON.parse(runPackageCommand('expo/bin/autolinking', parameters));
}
