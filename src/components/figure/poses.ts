/**
 * A side view facing +x, with the ground at y = 0 and y increasing downward.
 * Limb angles are degrees from straight down, positive toward +x.
 */
export interface Pose {
  readonly hipX: number;
  readonly hipY: number;
  readonly trunkAngleDeg: number;
  readonly chestLift: number;
  readonly shoulderX: number;
  readonly headX: number;
  readonly headY: number;
  readonly headTiltDeg: number;
  readonly nearArm: LimbAngles;
  readonly farArm: LimbAngles;
  readonly nearLeg: LimbAngles;
  readonly farLeg: LimbAngles;
}

/** The upper segment, the lower segment, and the hand or foot. */
export type LimbAngles = readonly [upperDeg: number, lowerDeg: number, endDeg: number];

const STANDING: Pose = {
  hipX: 0,
  hipY: -197,
  trunkAngleDeg: 0,
  chestLift: 0,
  shoulderX: 0,
  headX: 1,
  headY: 0,
  headTiltDeg: 0,
  nearArm: [-3, 9, 12],
  farArm: [-4, 4, 6],
  nearLeg: [2, -1, 0],
  farLeg: [-2, -4, 0],
};

export const POSES = {
  standing: STANDING,
  chestOpen: {
    ...STANDING,
    trunkAngleDeg: -4,
    chestLift: 6,
    headX: -2,
    headTiltDeg: -10,
    shoulderX: -4,
    nearArm: [-40, -38, -34],
    farArm: [-44, -38, -40],
  },
  seated: {
    ...STANDING,
    hipX: -30,
    hipY: -113,
    nearLeg: [85, -2, 0],
    farLeg: [86, 6, 0],
    nearArm: [6, 58, 80],
    farArm: [10, 60, 80],
  },
} satisfies Record<string, Pose>;
