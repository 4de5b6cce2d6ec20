import type { PostureCheck } from './postureCheck';

/** A square in image pixels. */
export interface ThumbnailFrame {
  readonly leftPx: number;
  readonly topPx: number;
  readonly sidePx: number;
}

/** The side, and the room above the ear, as multiples of the height from hip to ear. */
const SIDE_RATIO = 1.5;
const HEADROOM_RATIO = 0.35;

/** Returns the square that shows the person from head to hip, moved to lie inside the image. */
export function computeThumbnailFrame(check: PostureCheck): ThumbnailFrame {
  const { ear, hip, imageWidthPx, imageHeightPx } = check;
  const bodyHeightPx = Math.max(1, hip.y - ear.y);
  const sidePx = Math.min(bodyHeightPx * SIDE_RATIO, imageWidthPx, imageHeightPx);
  const clampStart = (startPx: number, imageSidePx: number): number =>
    Math.max(0, Math.min(startPx, imageSidePx - sidePx));
  return {
    leftPx: clampStart((ear.x + hip.x - sidePx) / 2, imageWidthPx),
    topPx: clampStart(ear.y - bodyHeightPx * HEADROOM_RATIO, imageHeightPx),
    sidePx,
  };
}
