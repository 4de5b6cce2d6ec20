/**
 * A side view facing +x, with the ground at y = 0 and y increasing downward. A pose gives only the
 * ends of the limbs; `solveSkeleton` finds the knees and elbows, so no blend lifts a foot.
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
  readonly nearHand: Hand;
  readonly farHand: Hand;
  readonly areHandsLinked: boolean;
  readonly nearFoot: Foot;
  readonly farFoot: Foot;
}

/** The wrist's position, and the direction of the fingers: 0 is +x and 90 is down. */
export interface Hand {
  readonly x: number;
  readonly y: number;
  readonly rotationDeg: number;
}

/** The toe is always on the ground. */
export interface Foot {
  readonly toeX: number;
  readonly heelLiftDeg: number;
}

const STANDING: Pose = {
  hipX: 0,
  hipY: -197.3,
  trunkAngleDeg: 0,
  chestLift: 0,
  shoulderX: 0,
  headX: 1,
  headY: 0,
  headTiltDeg: 0,
  nearHand: { x: 3, y: -188.5, rotationDeg: 78 },
  farHand: { x: -1, y: -190, rotationDeg: 84 },
  areHandsLinked: false,
  nearFoot: { toeX: 37, heelLiftDeg: 0 },
  farFoot: { toeX: 28, heelLiftDeg: 0 },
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
    nearHand: { x: -81, y: -210.5, rotationDeg: 142 },
    farHand: { x: -86, y: -218, rotationDeg: 116 },
    areHandsLinked: true,
  },
  seated: {
    ...STANDING,
    hipX: -30,
    hipY: -113,
    nearHand: { x: 18, y: -128, rotationDeg: 10 },
    farHand: { x: 25, y: -132, rotationDeg: 10 },
    nearFoot: { toeX: 94, heelLiftDeg: 0 },
    farFoot: { toeX: 106, heelLiftDeg: 0 },
  },
} satisfies Record<string, Pose>;
