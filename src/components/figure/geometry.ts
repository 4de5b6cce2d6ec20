// The animated figure calls these on the UI thread. A worklet captures the functions that it calls
// when it is defined, so in this directory each one is defined before its callers.

export interface Joint {
  readonly x: number;
  readonly y: number;
}

/** A position and a rotation: the origin of a rigid part of the body. */
export interface Placement extends Joint {
  /** Clockwise on screen. */
  readonly rotationDeg: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Converts the point (`x`, `y`) from the coordinates of `placement` to those of the figure. */
export function placePoint(placement: Placement, x: number, y: number): Joint {
  'worklet';
  const sine = Math.sin(placement.rotationDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(placement.rotationDeg * RADIANS_PER_DEGREE);
  return { x: placement.x + x * cosine - y * sine, y: placement.y + x * sine + y * cosine };
}

/** Returns the placement at `start` whose +x axis points at `end`. */
export function aimAt(start: Joint, end: Joint): Placement {
  'worklet';
  const rotationDeg = Math.atan2(end.y - start.y, end.x - start.x) / RADIANS_PER_DEGREE;
  return { x: start.x, y: start.y, rotationDeg };
}

export function measureDistance(start: Joint, end: Joint): number {
  'worklet';
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export interface LimbShape {
  readonly upperLength: number;
  readonly lowerLength: number;
  /** For a limb that hangs down, 1 bends the middle joint toward +x and -1 toward -x. */
  readonly bendDirection: 1 | -1;
}

/** Two-bone inverse kinematics: returns the knee or elbow between `root` and `end`. */
export function solveMiddleJoint(root: Joint, end: Joint, limb: LimbShape): Joint {
  'worklet';
  const distance = measureDistance(root, end);
  const along = (limb.upperLength ** 2 - limb.lowerLength ** 2 + distance ** 2) / (2 * distance);
  const across = Math.sqrt(Math.max(0, limb.upperLength ** 2 - along ** 2));
  return placePoint(aimAt(root, end), along, -limb.bendDirection * across);
}
