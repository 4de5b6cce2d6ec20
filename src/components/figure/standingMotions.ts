import type { MoveKey } from '../../domain/session/moves';
import type { Motion } from './motion';
import { type Pose, POSES } from './poses';

export const DESK_TOP_Y = -190;

export const HEAD_FORWARD = { headX: 15, headY: 4, headTiltDeg: -3, shoulderX: 3 };
export const HEAD_TUCKED = { headX: -3, headY: 0, headTiltDeg: 3 };
export const SHOULDERS_ROUNDED = { trunkAngleDeg: 2, headX: 7, shoulderX: 4, areHandsLinked: true };

const LUNGE: Pose = {
  ...POSES.standing,
  hipX: -6,
  hipY: -181.5,
  trunkAngleDeg: 4,
  nearHand: { x: -10, y: -205, rotationDeg: 35 },
  farHand: { x: 66, y: DESK_TOP_Y - 6, rotationDeg: 6 },
  nearFoot: { toeX: -88, heelLiftDeg: 34 },
  farFoot: { toeX: 98, heelLiftDeg: 0 },
};

export const STANDING_MOTIONS: Record<MoveKey, Motion> = {
  chin_tuck: {
    start: { ...POSES.standing, ...HEAD_FORWARD },
    end: { ...POSES.standing, ...HEAD_TUCKED },
    rhythm: { repetitionCount: 3, waitSec: 0.8, easeSec: 1.4 },
    frame: { centerX: 8, centerY: -322, size: 160 },
    arrow: { x: 48, y: -336, rotationDeg: 180 },
    furniture: null,
    showsStartPose: true,
  },
  chest_opener: {
    start: {
      ...POSES.standing,
      ...SHOULDERS_ROUNDED,
      nearHand: { x: -32, y: -197, rotationDeg: 118 },
      farHand: { x: -39, y: -202, rotationDeg: 92 },
    },
    end: POSES.chestOpen,
    rhythm: { repetitionCount: 2, waitSec: 2, easeSec: 2.5 },
    frame: { centerX: -20, centerY: -274, size: 270 },
    arrow: { x: -108, y: -262, rotationDeg: -112 },
    furniture: null,
    showsStartPose: true,
  },
  hip_flexor: {
    start: LUNGE,
    end: {
      ...LUNGE,
      hipX: 16,
      hipY: -169,
      trunkAngleDeg: -3,
      chestLift: 3,
      headTiltDeg: -2,
      nearHand: { x: 10, y: -192, rotationDeg: 35 },
      nearFoot: { ...LUNGE.nearFoot, heelLiftDeg: 46 },
    },
    rhythm: { repetitionCount: 2, waitSec: 2.5, easeSec: 2.5 },
    frame: { centerX: 0, centerY: -168, size: 450 },
    arrow: { x: -42, y: -172, rotationDeg: 0 },
    furniture: 'desk',
    showsStartPose: false,
  },
};
