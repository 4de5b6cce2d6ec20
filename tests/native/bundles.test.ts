import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getBuildPath, PROJECT_DIRECTORY, readBuildFile } from './support/build';

const MAX_BUNDLE_BYTES = 4_500_000;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

const { fileMetadata } = JSON.parse(readBuildFile('export/metadata.json'));
const assetsByHash = JSON.parse(readBuildFile('export/assetmap.json'));

function listProjectFiles(directory) {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory)).map((name) => `${directory}/${name}`);
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const { bundle: bundlePath, assets } = fileMetadata[platform];
  const bundle = readFileSync(getBuildPath('export', bundlePath));
  const { sources, sourcesContent } = JSON.parse(readBuildFile('export', `${bundlePath}.map`));
  // Metro's virtual modules have no leading slash.
  const projectSources = sources.filter((source) => /^\/(?!node_modules\/)/.test(source));

  /** Returns the bundled assets' paths in the project, without density variants. */
  function listAssetPaths(isIncluded) {
    const hashes = assets.map((asset) => path.basename(asset.path));
    const assetPaths = Object.values(assetsByHash)
      .filter(({ type, fileHashes }) => isIncluded(type) && hashes.includes(fileHashes[0]))
      .map(({ fileSystemLocation, name, type }) =>
        path.relative(PROJECT_DIRECTORY, path.join(fileSystemLocation, `${name}.${type}`)),
      );
    return assetPaths.sort();
  }

  it('is Hermes bytecode', () => {
    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_MAGIC_HEX);
  });

  it('is 4.5 MB or less', () => {
    expect(bundle.length).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });

  it('holds the app and the device services', () => {
    expect(projectSources).toEqual(
      expect.arrayContaining(['/src/App.tsx', '/src/device/createDeviceServices.ts']),
    );
  });

  it('holds no project code from outside src, and so no fake', () => {
    expect(projectSources.filter((source) => !/^\/(src|assets)\//.test(source))).toEqual([
      '/index.ts',
    ]);
  });

  it('holds no development dependency', () => {
    const { packages } = JSON.parse(
      readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json'), 'utf8'),
    );
    // The lockfile leaves a package unmarked if a release dependency needs it too.
    const devDirectories = Object.keys(packages).filter(
      (directory) => packages[directory].dev || packages[directory].devOptional,
    );

    const bundledDirectories = devDirectories.filter((directory) =>
      sources.some((source) => source.startsWith(`/${directory}/`)),
    );

    expect(bundledDirectories).toEqual([]);
  });

  it('ships the pose model', () => {
    expect(listAssetPaths((type) => type === 'tflite')).toEqual([
      'assets/generated/movenet-thunder.tflite',
    ]);
  });

  it('ships exactly three font files', () => {
    expect(
      listAssetPaths((type) => ['ttf', 'otf'].includes(type)).map((fontPath) =>
        path.basename(fontPath),
      ),
    ).toEqual(['Figtree_400Regular.ttf', 'Figtree_600SemiBold.ttf', 'Fraunces_600SemiBold.ttf']);
  });

  it('ships every chime', () => {
    expect(listAssetPaths((type) => type === 'wav')).toEqual(listProjectFiles('assets/sounds'));
  });

  it("ships no other asset than React Navigation's own header icons", () => {
    const otherPaths = listAssetPaths((type) => !['tflite', 'ttf', 'wav'].includes(type));

    expect(otherPaths.filter((assetPath) => !assetPath.includes('@react-navigation/'))).toEqual([]);
  });

  it('holds only the Lucide icons that the app imports', () => {
    const iconSources = sources.filter((source) => /lucide-react-native\/.*\/icons\//.test(source));
    // The module of a renamed icon re-exports the one with the new name.
    const importerCode = [...projectSources, ...iconSources]
      .map((source) => sourcesContent[sources.indexOf(source)])
      .join('\n');

    const unusedNames = iconSources
      .map((source) => path.parse(source).name)
      .filter((name) => !new RegExp(`(icons|from '\\.)/${name}['.]`).test(importerCode));

    expect(iconSources).not.toEqual([]);
    expect(unusedNames).toEqual([]);
  });
});

it.each(listProjectFiles('assets/images'))('uses %s in app.json', (imagePath) => {
  expect(readBuildFile('app.json')).toContain(`"./${imagePath}"`);
});
