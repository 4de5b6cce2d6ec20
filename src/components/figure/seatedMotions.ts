import type { MoveKey } from '../../domain/session/moves';
import type { Motion } from './motion';
import { type Pose, POSES } from './poses';
import { HEAD_FORWARD, HEAD_TUCKED, SHOULDERS_ROUNDED, STANDING_MOTIONS } from './standingMotions';

/** On the front of the seat, which leaves room for the hands before the backrest. */
const SEATED_FORWARD: Pose = {
  ...POSES.seated,
  hipX: 20,
  nearFoot: { toeX: 144, heelLiftDeg: 0 },
  farFoot: { toeX: 156, heelLiftDeg: 0 },
};

/** The near leg is off the side of the seat, with its knee down. */
const LEG_LOWERED: Pose = {
  ...POSES.seated,
  hipX: -4,
  trunkAngleDeg: 5,
  headX: 5,
  nearHand: { x: 46, y: -138, rotationDeg: 14 },
  farHand: { x: 58, y: -136, rotationDeg: 14 },
  nearFoot: { toeX: -2, heelLiftDeg: 46 },
  farFoot: { toeX: 126, heelLiftDeg: 0 },
};

export const SEATED_MOTIONS: Record<MoveKey, Motion> = {
  chin_tuck: {
    ...STANDING_MOTIONS.chin_tuck,
    start: { ...POSES.seated, ...HEAD_FORWARD },
    end: { ...POSES.seated, ...HEAD_TUCKED },
    frame: { centerX: -14, centerY: -192, size: 250 },
    arrow: { x: 22, y: -252, rotationDeg: 180 },
    furniture: 'chair',
  },
  chest_opener: {
    ...STANDING_MOTIONS.chest_opener,
    start: {
      ...SEATED_FORWARD,
      ...SHOULDERS_ROUNDED,
      nearHand: { x: -8, y: -122, rotationDeg: 128 },
      farHand: { x: -14, y: -128, rotationDeg: 102 },
    },
    end: {
      ...POSES.chestOpen,
      hipX: SEATED_FORWARD.hipX,
      hipY: SEATED_FORWARD.hipY,
      nearHand: { x: -39, y: -114, rotationDeg: 130 },
      farHand: { x: -45, y: -120, rotationDeg: 104 },
      nearFoot: SEATED_FORWARD.nearFoot,
      farFoot: SEATED_FORWARD.farFoot,
    },
    frame: { centerX: 20, centerY: -180, size: 290 },
    arrow: { x: -52, y: -226, rotationDeg: -160 },
    furniture: 'chair',
  },
  hip_flexor: {
    ...STANDING_MOTIONS.hip_flexor,
    start: LEG_LOWERED,
    end: {
      ...LEG_LOWERED,
      trunkAngleDeg: -2,
      chestLift: 3,
      headX: 0,
      nearFoot: { toeX: -136, heelLiftDeg: 84 },
    },
    frame: { centerX: -4, centerY: -122, size: 400 },
    arrow: { x: -146, y: -86, rotationDeg: 180 },
    furniture: 'chair',
  },
};
