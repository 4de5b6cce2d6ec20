export interface Joint {
  readonly x: number;
  readonly y: number;
}

/** Returns the joint at `length` from `origin`, `angleDeg` from straight down toward +x. */
export function offsetJoint(origin: Joint, angleDeg: number, length: number): Joint {
  const angleRad = (angleDeg * Math.PI) / 180;
  return { x: origin.x + Math.sin(angleRad) * length, y: origin.y + Math.cos(angleRad) * length };
}
