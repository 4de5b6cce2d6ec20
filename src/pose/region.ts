import type { RgbaImage } from '../domain/posture/image';
import type { Landmark } from '../domain/posture/landmarks';
import { computeTorsoLength, type Pose } from './pose';

/** A square in image pixels. It may extend beyond the image. */
export interface Region {
  readonly centerX: number;
  readonly centerY: number;
  readonly sidePx: number;
}

const MIN_SIDE_PX = 32;

export function getFullRegion({ widthPx, heightPx }: RgbaImage): Region {
  return { centerX: widthPx / 2, centerY: heightPx / 2, sidePx: Math.max(widthPx, heightPx) };
}

/** Returns a region centered between the ears and the hips, so that arms and legs do not move it. */
export function computeTorsoRegion(pose: Pose, sideInTorsoLengths: number): Region {
  const { left, right } = pose;
  const computeCenter = (axis: 'x' | 'y'): number =>
    (left.ear[axis] + right.ear[axis] + left.hip[axis] + right.hip[axis]) / 4;
  return {
    centerX: computeCenter('x'),
    centerY: computeCenter('y'),
    sidePx: Math.max(sideInTorsoLengths * computeTorsoLength(pose), MIN_SIDE_PX),
  };
}

/** Converts `keypoint` from fractions of `region` to image pixels. */
export function toImagePixels({ x, y, confidence }: Landmark, region: Region): Landmark {
  return {
    x: region.centerX + (x - 0.5) * region.sidePx,
    y: region.centerY + (y - 0.5) * region.sidePx,
    confidence,
  };
}
