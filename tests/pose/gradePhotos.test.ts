import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SAMPLE_PATHS } from '../../dev/samples/samplePaths';

function gradePhotos(directory) {
  const args = [require.resolve('tsx/cli'), 'scripts/photos/gradePhotos.ts', directory];
  return spawnSync(process.execPath, args, { encoding: 'utf8' });
}

let directory;
beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'grade-photos-'));
});
afterAll(() => rmSync(directory, { recursive: true }));

describe('a directory with a photo, an unreadable photo and a text file', () => {
  let result;
  beforeAll(() => {
    writeFileSync(path.join(directory, 'broken.jpeg'), 'not an image');
    writeFileSync(path.join(directory, 'notes.txt'), 'not a photo');
    copyFileSync(SAMPLE_PATHS.upright, path.join(directory, 'upright.PNG'));
    result = gradePhotos(directory);
  });

  it("prints only the photo's JSON line on stdout", () => {
    expect(JSON.parse(result.stdout)).toEqual({
      file: 'upright.PNG',
      status: 'graded',
      headAngleDeg: expect.any(Number),
      trunkAngleDeg: expect.any(Number),
      score: expect.any(Number),
    });
  });

  it('fails and names the unreadable photo on stderr', () => {
    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^Cannot grade broken\.jpeg: .+\n$/),
    });
  });
});

it('fails and names a directory that does not exist', () => {
  const missingDirectory = path.join(directory, 'missing');

  expect(gradePhotos(missingDirectory)).toMatchObject({
    status: 1,
    stderr: `The directory ${missingDirectory} does not exist.\n`,
  });
});
