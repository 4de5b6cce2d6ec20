import { createPose } from '../../src/pose/pose';
import { computeTorsoRegion } from '../../src/pose/region';

const createVerticalPose = (yByName) =>
  createPose((_, name) => ({ x: 300, y: yByName[name], confidence: 1 }));

it('centers a region of the given torso lengths between the ears and the hips', () => {
  const pose = createVerticalPose({ ear: 100, shoulder: 200, hip: 400 });

  expect(computeTorsoRegion(pose, 3)).toEqual({ centerX: 300, centerY: 250, sidePx: 600 });
});

it('keeps a side of 32 px when the torso has no length', () => {
  const pose = createVerticalPose({ ear: 100, shoulder: 100, hip: 100 });

  expect(computeTorsoRegion(pose, 3).sidePx).toBe(32);
});
