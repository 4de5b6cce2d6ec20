import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

const PHOTO_FILE_PATTERN = /\.(jpe?g|png)$/i;

/** Returns the script's only argument, resolved from the directory in which npm was called. */
export function getDirectoryArgument(scriptName: string): string {
  const [argument, ...extraArguments] = process.argv.slice(2);
  if (!argument || extraArguments.length > 0) {
    throw new Error(`Usage: npm run ${scriptName} -- <directory>`);
  }
  const directory = path.resolve(String(process.env.INIT_CWD ?? ''), argument);
  const stats = statSync(directory, { throwIfNoEntry: false });
  if (!stats) throw new Error(`The directory ${directory} does not exist.`);
  if (!stats.isDirectory()) throw new Error(`${directory} is not a directory.`);
  return directory;
}

/** Returns the sorted names of the JPEG and PNG files directly in `directory`. */
export function listPhotoFiles(directory: string): string[] {
  const fileNames = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => !entry.isDirectory() && PHOTO_FILE_PATTERN.test(entry.name))
    .map(({ name }) => name);
  if (fileNames.length === 0) throw new Error(`${directory} has no .jpg, .jpeg or .png file.`);
  return fileNames.sort();
}
