import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { getBuildPath, runAutolinking } from './build';
import { PERMISSIONS_BY_MAVEN_GROUP } from './mavenPermissions';

const RELEASE_SOURCE_SETS = ['main', 'release'];

/** Captures the group of a Gradle dependency that a release build packages. */
const RELEASE_DEPENDENCY_PATTERN =
  /^\s*(?:api|implementation|releaseApi|releaseImplementation|runtimeOnly)\b[^"'\n]*["']([\w.-]+):/gm;

function listLibraryDirectories() {
  const { modules } = runAutolinking('resolve', 'android');
  const { dependencies } = runAutolinking('react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
}

/** The app's Gradle module and every library that it links. */
const MODULE_DIRECTORIES = [getBuildPath('android/app'), ...listLibraryDirectories()];

function listExistingPaths(relativePaths) {
  return MODULE_DIRECTORIES.flatMap((directory) =>
    relativePaths.map((relativePath) => path.join(directory, relativePath)),
  ).filter(existsSync);
}

export function listReleaseMavenGroups() {
  const groups = listExistingPaths(['build.gradle', 'build.gradle.kts']).flatMap((scriptPath) =>
    [...readFileSync(scriptPath, 'utf8').matchAll(RELEASE_DEPENDENCY_PATTERN)].map(
      ([, group]) => group,
    ),
  );
  return [...new Set(groups)].sort();
}

/** Returns the attributes of each `uses-permission` element that enters the release manifest merge. */
export async function listPermissionElements() {
  const manifestPaths = listExistingPaths(
    RELEASE_SOURCE_SETS.map((sourceSet) => `src/${sourceSet}/AndroidManifest.xml`),
  );
  const documents = await Promise.all(
    manifestPaths.map((filePath) => XML.readXMLAsync({ path: filePath })),
  );
  return documents.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
}

/** Follows Android's manifest merger: the union of all requests, less those marked for removal. */
export async function listReleasePermissions() {
  const elements = await listPermissionElements();
  const permissions = new Set([
    ...elements.map((element) => element['android:name']),
    ...listReleaseMavenGroups().flatMap((group) => PERMISSIONS_BY_MAVEN_GROUP[group] ?? []),
  ]);
  for (const element of elements) {
    if (element['tools:node'] === 'remove') permissions.delete(element['android:name']);
  }
  return [...permissions].sort();
}
