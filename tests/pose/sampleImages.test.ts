import sharp from 'sharp';

import { loadNodePoseModel } from '../../dev/pose/loadNodePoseModel';
import { readNodePixels } from '../../dev/pose/readNodePixels';
import { SAMPLE_PATHS } from '../../dev/samples/samplePaths';
import { SAMPLE_SIZE, SLOUCHED_LANDMARKS, UPRIGHT_LANDMARKS } from '../../dev/samples/samples';
import { computeGrade } from '../../src/domain/posture/grade';
import { findLandmarkProblem } from '../../src/domain/posture/landmarkProblem';
import { DETECTION_SIDE_PX, detectLandmarks } from '../../src/pose/detectLandmarks';

async function detectInImage(input) {
  const model = await loadNodePoseModel();
  return detectLandmarks(model.run, await readNodePixels(input, DETECTION_SIDE_PX));
}

it.each([
  ['upright', UPRIGHT_LANDMARKS],
  ['slouched', SLOUCHED_LANDMARKS],
])(
  'finds the landmarks of the %s sample within 12 px of their drawn positions',
  async (sampleName, drawn) => {
    const landmarks = await detectInImage(SAMPLE_PATHS[sampleName]);

    const scale = SAMPLE_SIZE.heightPx / DETECTION_SIDE_PX;
    for (const [name, { x: drawnX, y: drawnY }] of Object.entries(drawn)) {
      const { x, y } = landmarks[name];
      expect(Math.hypot(x * scale - drawnX, y * scale - drawnY)).toBeLessThan(12);
    }
  },
);

it.each(['upright', 'slouched'])(
  'grades the %s sample without manual placement',
  async (sampleName) => {
    const landmarks = await detectInImage(SAMPLE_PATHS[sampleName]);

    const { shoulderSeparationRatio } = landmarks;
    expect(findLandmarkProblem(landmarks, DETECTION_SIDE_PX, shoulderSeparationRatio)).toBeNull();
  },
);

it('gives a mirrored photo the same grade', async () => {
  const original = computeGrade(await detectInImage(SAMPLE_PATHS.slouched), 0);
  const mirrored = computeGrade(
    await detectInImage(await sharp(SAMPLE_PATHS.slouched).flop().toBuffer()),
    0,
  );

  expect(mirrored).toEqual(original);
});

it('reports low confidence for a photo without a person', async () => {
  const create = { width: 576, height: 768, channels: 3, background: 'beige' };

  const landmarks = await detectInImage(await sharp({ create }).png().toBuffer());

  expect(findLandmarkProblem(landmarks, 768, null)).toBe('low_confidence');
});

it('stays usable after it rejects an input of the wrong size', async () => {
  const model = await loadNodePoseModel();

  await expect(model.run(new Float32Array(3))).rejects.toThrow('196608');

  expect(await model.run(new Float32Array(256 * 256 * 3))).toHaveLength(4);
});
