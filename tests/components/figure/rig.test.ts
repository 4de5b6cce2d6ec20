import { blendPoses } from '../../../src/components/figure/blendPoses';
import { drawBody } from '../../../src/components/figure/drawBody';
import { measureDistance, placePoint } from '../../../src/components/figure/geometry';
import type { Motion } from '../../../src/components/figure/motion';
import { POSES } from '../../../src/components/figure/poses';
import { SEATED_MOTIONS } from '../../../src/components/figure/seatedMotions';
import { ARM, LEG, SOLE, solveSkeleton } from '../../../src/components/figure/skeleton';
import { DESK_TOP_Y, STANDING_MOTIONS } from '../../../src/components/figure/standingMotions';

const FRAME_COUNT = 60;
const PALM_HALF_THICKNESS = 6;

const MOTIONS = [
  ...Object.entries(STANDING_MOTIONS).map(([key, motion]) => ({ name: `standing ${key}`, motion })),
  ...Object.entries(SEATED_MOTIONS).map(([key, motion]) => ({ name: `seated ${key}`, motion })),
];

function listPoses({ start, end }: Motion) {
  return Array.from({ length: FRAME_COUNT + 1 }, (_, index) =>
    blendPoses(start, end, index / FRAME_COUNT),
  );
}

const listSkeletons = (motion: Motion) => listPoses(motion).map(solveSkeleton);
const getToe = (leg) => placePoint(leg.end, SOLE.toeX, SOLE.y);

function expectBoneLengths({ nearArm, farArm, nearLeg, farLeg }) {
  for (const [limb, shape] of [
    [nearArm, ARM],
    [farArm, ARM],
    [nearLeg, LEG],
    [farLeg, LEG],
  ]) {
    expect(measureDistance(limb.root, limb.middle)).toBeCloseTo(shape.upperLength);
    expect(measureDistance(limb.middle, limb.end)).toBeCloseTo(shape.lowerLength);
  }
}

describe.each(MOTIONS)('in every frame of $name', ({ motion }) => {
  it('both toes touch the ground', () => {
    for (const { nearLeg, farLeg } of listSkeletons(motion)) {
      expect(getToe(nearLeg).y + SOLE.radius).toBeCloseTo(0);
      expect(getToe(farLeg).y + SOLE.radius).toBeCloseTo(0);
    }
  });

  it('no bone changes its length', () => {
    listSkeletons(motion).forEach(expectBoneLengths);
  });

  it('nothing is drawn below the ground', () => {
    for (const pose of listPoses(motion)) {
      const points = drawBody(pose).flatMap(({ d }) => [...d.matchAll(/,([\d.-]+)/g)]);
      expect(points).not.toHaveLength(0);
      // The control points of a rounded end lie up to 2 units outside the curve.
      expect(Math.max(...points.map(([, y]) => Number(y)))).toBeLessThan(2);
    }
  });

  it('the layers keep their order and colors', () => {
    const listPaints = (pose) => drawBody(pose).map(({ fill, stroke }) => fill ?? stroke);

    for (const pose of listPoses(motion))
      expect(listPaints(pose)).toEqual(listPaints(motion.start));
  });
});

it.each(Object.entries(STANDING_MOTIONS))('slides no foot in the standing %s', (_, motion) => {
  const first = solveSkeleton(motion.start);

  for (const { nearLeg, farLeg } of listSkeletons(motion)) {
    expect(getToe(nearLeg).x).toBeCloseTo(getToe(first.nearLeg).x);
    expect(getToe(farLeg).x).toBeCloseTo(getToe(first.farLeg).x);
  }
});

it('keeps the far hand on one spot of the desk in the hip flexor stretch', () => {
  const motion = STANDING_MOTIONS.hip_flexor;
  const expected = { x: motion.start.farHand.x, y: DESK_TOP_Y - PALM_HALF_THICKNESS };

  for (const { farArm } of listSkeletons(motion)) expect(farArm.end).toMatchObject(expected);
});

it.each([
  { name: 'standing', motion: STANDING_MOTIONS.chest_opener },
  { name: 'seated', motion: SEATED_MOTIONS.chest_opener },
])('keeps the fingers of both hands together in the $name chest opener', ({ motion }) => {
  for (const { nearArm, farArm } of listSkeletons(motion)) {
    const gap = measureDistance(placePoint(nearArm.end, 15, 0), placePoint(farArm.end, 15, 0));
    expect(gap).toBeLessThan(4);
  }
});

it.each(Object.entries(SEATED_MOTIONS))('stays on the seat in the seated %s', (_, motion) => {
  for (const { trunk } of listSkeletons(motion)) expect(trunk.y).toBe(POSES.seated.hipY);
});

it.each(Object.entries(POSES))('reaches both hands and feet in the %s pose', (_, pose) => {
  expectBoneLengths(solveSkeleton(pose));
});
