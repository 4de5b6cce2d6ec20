import {
  type Joint,
  type LimbShape,
  type Placement,
  placePoint,
  solveMiddleJoint,
} from './geometry';
import type { Foot, Pose } from './poses';

/** Hip, knee and ankle; or shoulder, elbow and wrist. */
export interface Limb {
  readonly root: Joint;
  readonly middle: Joint;
  readonly end: Placement;
}

interface Skeleton {
  /** At the hip. */
  readonly trunk: Placement;
  readonly neckBase: Joint;
  /** At the ear. */
  readonly head: Placement;
  readonly nearArm: Limb;
  readonly farArm: Limb;
  readonly nearLeg: Limb;
  readonly farLeg: Limb;
}

export const ARM: LimbShape = { upperLength: 60, lowerLength: 52, bendDirection: -1 };
export const LEG: LimbShape = { upperLength: 92, lowerLength: 88, bendDirection: 1 };

/** The sole is a capsule, in the ankle's coordinates. The foot pivots on its toe end. */
export const SOLE = { heelX: -9.5, toeX: 35.5, y: 15.5, radius: 2 };

function placeAnkle({ toeX, heelLiftDeg }: Foot): Placement {
  'worklet';
  const toe = { x: toeX, y: -SOLE.radius, rotationDeg: heelLiftDeg };
  return { ...placePoint(toe, -SOLE.toeX, -SOLE.y), rotationDeg: heelLiftDeg };
}

function solveLimb(root: Joint, end: Placement, shape: LimbShape): Limb {
  'worklet';
  return { root, middle: solveMiddleJoint(root, end, shape), end };
}

export function solveSkeleton(pose: Pose): Skeleton {
  'worklet';
  const trunk = { x: pose.hipX, y: pose.hipY, rotationDeg: pose.trunkAngleDeg };
  const neckBase = placePoint(trunk, 0, -114);
  return {
    trunk,
    neckBase,
    head: {
      x: neckBase.x + pose.headX,
      y: neckBase.y - 35 + pose.headY,
      rotationDeg: pose.headTiltDeg,
    },
    nearArm: solveLimb(placePoint(trunk, pose.shoulderX - 2, -102), pose.nearHand, ARM),
    farArm: solveLimb(placePoint(trunk, pose.shoulderX, -104), pose.farHand, ARM),
    nearLeg: solveLimb(trunk, placeAnkle(pose.nearFoot), LEG),
    farLeg: solveLimb(trunk, placeAnkle(pose.farFoot), LEG),
  };
}
