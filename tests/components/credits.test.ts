import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { CREDITS, LIBRARY_NOTICES } from '../../src/screens/about/credits';
import LICENSE_TEXTS from '../../src/screens/about/licenseTexts.json';

const MODULES_DIRECTORY = path.join(__dirname, '../../node_modules');

function readPackageFile(packageName, fileName) {
  const text = readFileSync(path.join(MODULES_DIRECTORY, packageName, fileName), 'utf8');
  return text.replace(/-{5,}/g, '').replace(/\s+/g, ' ');
}

/** Falls back to package.json, which names the author, when the package has no license file. */
function readLicense(packageName) {
  const fileNames = readdirSync(path.join(MODULES_DIRECTORY, packageName));
  const fileName = fileNames.find((name) => /^licen[cs]e/i.test(name)) ?? 'package.json';
  return readPackageFile(packageName, fileName);
}

it('credits every dependency', () => {
  // Expo's modules share the notice of `expo`; the fonts and icons have credits of their own.
  const libraries = Object.keys(dependencies).filter((name) => !/^(@?expo-|lucide-)/.test(name));

  expect(Object.keys(LIBRARY_NOTICES).sort()).toEqual(libraries.sort());
});

it.each(Object.entries(LIBRARY_NOTICES))('quotes the notice of %s', (packageName, notice) => {
  expect(readLicense(packageName)).toContain(notice);
});

it.each(Object.keys(LIBRARY_NOTICES))(
  'lists %s under the license that it declares, MIT',
  (packageName) => {
    expect(JSON.parse(readPackageFile(packageName, 'package.json')).license).toBe('MIT');
  },
);

it.each([
  ['Fraunces', '@expo-google-fonts/fraunces', 'LICENSE_FONT'],
  ['Figtree', '@expo-google-fonts/figtree', 'LICENSE_FONT'],
  ['Lucide', 'lucide-react-native', 'LICENSE'],
])('quotes the notice of %s', (name, packageName, fileName) => {
  const [{ notices }] = CREDITS.find((credit) => credit.name === name).attributions;

  expect(readPackageFile(packageName, fileName)).toContain(notices[0]);
});

it.each([
  ['Apache-2.0', 'flatbuffers', 'LICENSE'],
  ['ISC', 'lucide-react-native', 'LICENSE'],
  ['MIT', 'react', 'LICENSE'],
  ['OFL-1.1', '@expo-google-fonts/figtree', 'LICENSE_FONT'],
])('reproduces the %s text as %s ships it', (licenseId, packageName, fileName) => {
  expect(readPackageFile(packageName, fileName)).toContain(LICENSE_TEXTS[licenseId].join(' '));
});
