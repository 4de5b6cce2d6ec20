import sharp from 'sharp';
import { loadNodePoseModel } from '../../dev/pose/loadNodePoseModel';
import { readNodePixels } from '../../dev/pose/readNodePixels';
import { SAMPLE_SIZE, SLOUCHED_LANDMARKS, UPRIGHT_LANDMARKS } from '../../dev/samples/samples';
import { computeGrade } from '../../src/domain/posture/grade';
import { findLandmarkProblem } from '../../src/domain/posture/landmarkProblem';
import { DETECTION_SIDE_PX, detectLandmarks } from '../../src/pose/detectLandmarks';

const UPRIGHT_PATH = 'dev/samples/sample-upright.png';
const SLOUCHED_PATH = 'dev/samples/sample-slouched.png';

async function detect(input) {
  const model = await loadNodePoseModel();
  return detectLandmarks(model.run, await readNodePixels(input, DETECTION_SIDE_PX));
}

it.each([
  [UPRIGHT_PATH, UPRIGHT_LANDMARKS],
  [SLOUCHED_PATH, SLOUCHED_LANDMARKS],
])('finds the landmarks of %s within 12 px of their drawn positions', async (path, drawn) => {
  const landmarks = await detect(path);

  const scale = SAMPLE_SIZE.heightPx / DETECTION_SIDE_PX;
  for (const [name, { x: drawnX, y: drawnY }] of Object.entries(drawn)) {
    const { x, y } = landmarks[name];
    expect(Math.hypot(x * scale - drawnX, y * scale - drawnY)).toBeLessThan(12);
  }
});

it.each([UPRIGHT_PATH, SLOUCHED_PATH])('grades %s without manual placement', async (path) => {
  const landmarks = await detect(path);

  const { shoulderSeparationRatio } = landmarks;
  expect(findLandmarkProblem(landmarks, DETECTION_SIDE_PX, shoulderSeparationRatio)).toBeNull();
});

it('gives a mirrored photo the same grade', async () => {
  const original = computeGrade(await detect(SLOUCHED_PATH), 0);
  const mirrored = computeGrade(await detect(await sharp(SLOUCHED_PATH).flop().toBuffer()), 0);

  expect(mirrored).toEqual(original);
});

it('reports low confidence for a photo without a person', async () => {
  const create = { width: 576, height: 768, channels: 3, background: 'beige' };

  const landmarks = await detect(await sharp({ create }).png().toBuffer());

  expect(findLandmarkProblem(landmarks, 768, null)).toBe('low_confidence');
});

it('stays usable after it rejects an input of the wrong size', async () => {
  const model = await loadNodePoseModel();

  await expect(model.run(new Float32Array(3))).rejects.toThrow('196608');

  expect(await model.run(new Float32Array(256 * 256 * 3))).toHaveLength(4);
});
