import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getBuildPath, PROJECT_DIRECTORY, runPackageCommand } from './build';
import deleteBuild from './deleteBuild';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/images', 'modules', 'plugins'];

/** Prebuild writes beside app.json, so it runs on a copy. Its template is part of the expo package. */
function generateNativeProjects() {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), getBuildPath(input), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    getBuildPath('node_modules'),
    'junction',
  );
  runPackageCommand('expo/bin/cli', ['prebuild', '--no-install'], getBuildPath());
}

function exportBundles() {
  runPackageCommand('expo/bin/cli', [
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    '--dump-assetmap',
    `--output-dir=${getBuildPath('export')}`,
  ]);
}

export default function createBuild() {
  process.env.NATIVE_BUILD_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'desk-posture-habit-'));
  try {
    generateNativeProjects();
    exportBundles();
  } catch (error) {
    // Jest skips the teardown after a failed setup.
    deleteBuild();
    throw error;
  }
}
