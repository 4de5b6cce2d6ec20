import { clamp } from '../math';
import { LANDMARK_NAMES, type Landmarks, type Point } from './landmarks';
import type { PostureCheck } from './postureCheck';

export type ImageSize = Pick<PostureCheck, 'imageWidthPx' | 'imageHeightPx'>;

export interface FrameSize {
  readonly width: number;
  readonly height: number;
}

/** Maps a photo into a frame: a frame position is `scale` times the pixel plus `left` or `top`. */
export interface Viewport extends FrameSize {
  readonly scale: number;
  readonly left: number;
  readonly top: number;
}

/** The landmarks' share of the frame. The rest shows the head and the top of the legs. */
const TORSO_FRAME_FRACTION = 0.6;
/** The head needs more space above the ear than the legs need below the hip. */
const TORSO_CENTER_FRACTION = 0.53;

/** Centers a photo shorter than the frame, and lets a longer one leave no gap at either end. */
function limitOffset(offset: number, photoLength: number, frameLength: number): number {
  const gap = frameLength - photoLength;
  return gap >= 0 ? gap / 2 : clamp(offset, gap, 0);
}

export function fitWholePhoto(image: ImageSize, frame: FrameSize): Viewport {
  const scale = Math.min(frame.width / image.imageWidthPx, frame.height / image.imageHeightPx);
  return {
    ...frame,
    scale,
    left: (frame.width - image.imageWidthPx * scale) / 2,
    top: (frame.height - image.imageHeightPx * scale) / 2,
  };
}

export function fitTorso(landmarks: Landmarks, image: ImageSize, frame: FrameSize): Viewport {
  const xs = LANDMARK_NAMES.map((name) => landmarks[name].x);
  const ys = LANDMARK_NAMES.map((name) => landmarks[name].y);
  const [minX, maxX] = [Math.min(...xs), Math.max(...xs)];
  const [minY, maxY] = [Math.min(...ys), Math.max(...ys)];
  // The 1 px keeps the scale finite when the points coincide.
  const fillScale = Math.min(frame.width / (maxX - minX), frame.height / Math.max(maxY - minY, 1));
  const scale = Math.max(fillScale * TORSO_FRAME_FRACTION, fitWholePhoto(image, frame).scale);
  const left = frame.width / 2 - (scale * (minX + maxX)) / 2;
  const top = frame.height * TORSO_CENTER_FRACTION - (scale * (minY + maxY)) / 2;
  return {
    ...frame,
    scale,
    left: limitOffset(left, image.imageWidthPx * scale, frame.width),
    top: limitOffset(top, image.imageHeightPx * scale, frame.height),
  };
}

export function toFramePoint({ x, y }: Point, { scale, left, top }: Viewport): Point {
  return { x: x * scale + left, y: y * scale + top };
}

export function areLandmarksVisible(landmarks: Landmarks, viewport: Viewport): boolean {
  return LANDMARK_NAMES.every((name) => {
    const { x, y } = toFramePoint(landmarks[name], viewport);
    return x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
  });
}
