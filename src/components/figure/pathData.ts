import { type Placement, placePoint } from './geometry';

/** One SVG path of the figure. It has a fill or a stroke. */
export interface Layer {
  readonly d: string;
  readonly fill?: string;
  readonly stroke?: string;
  readonly opacity?: number;
}

/** Control point distances that make a cubic curve follow a unit quarter circle and half circle. */
const QUARTER_CIRCLE_HANDLE = 0.5523;
const HALF_CIRCLE_HANDLE = 4 / 3;

/**
 * Moves and rotates `path`, which must have only absolute M, L, Q, C and Z commands, with each point
 * written as `x,y`. The coordinates are rewritten because an animated `transform` would bypass the
 * JavaScript that turns it into react-native-svg's native `matrix`; `d` is a native prop as it is.
 */
export function placePath(placement: Placement, path: string): string {
  'worklet';
  return path.replace(/([\d.e-]+),([\d.e-]+)/g, (_, x: string, y: string) => {
    const point = placePoint(placement, Number(x), Number(y));
    return `${point.x.toFixed(2)},${point.y.toFixed(2)}`;
  });
}

/** A tapered capsule along the x axis. */
export function buildCapsule(
  startX: number,
  endX: number,
  radii: readonly [start: number, middle: number, end: number],
): string {
  'worklet';
  const [start, middle, end] = radii;
  const bulgeX = startX + (endX - startX) * 0.38;
  const startCapX = startX - start * HALF_CIRCLE_HANDLE;
  const endCapX = endX + end * HALF_CIRCLE_HANDLE;
  return [
    `M${startX},${-start} Q${bulgeX},${-middle} ${endX},${-end}`,
    `C${endCapX},${-end} ${endCapX},${end} ${endX},${end}`,
    `Q${bulgeX},${middle} ${startX},${start}`,
    `C${startCapX},${start} ${startCapX},${-start} ${startX},${-start}Z`,
  ].join(' ');
}

export function buildEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  const [left, right, top, bottom] = [x - radiusX, x + radiusX, y - radiusY, y + radiusY];
  const handleX = radiusX * QUARTER_CIRCLE_HANDLE;
  const handleY = radiusY * QUARTER_CIRCLE_HANDLE;
  return [
    `M${left},${y} C${left},${y - handleY} ${x - handleX},${top} ${x},${top}`,
    `C${x + handleX},${top} ${right},${y - handleY} ${right},${y}`,
    `C${right},${y + handleY} ${x + handleX},${bottom} ${x},${bottom}`,
    `C${x - handleX},${bottom} ${left},${y + handleY} ${left},${y}Z`,
  ].join(' ');
}
