import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Joint } from './geometry';

interface SegmentProps {
  readonly start: Joint;
  readonly end: Joint;
  readonly radii: readonly [start: number, middle: number, end: number];
  readonly fill: string;
}

/** A tapered capsule between two joints. */
export function Segment({ start, end, radii, fill }: SegmentProps): ReactElement {
  const [startRadius, middleRadius, endRadius] = radii;
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const angleDeg = (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
  const bulgeX = length * 0.38;
  const outline = [
    `M0 ${-startRadius} Q${bulgeX} ${-middleRadius} ${length} ${-endRadius}`,
    `A${endRadius} ${endRadius} 0 0 1 ${length} ${endRadius}`,
    `Q${bulgeX} ${middleRadius} 0 ${startRadius}`,
    `A${startRadius} ${startRadius} 0 0 1 0 ${-startRadius}Z`,
  ].join(' ');
  return (
    <Path
      transform={`translate(${start.x} ${start.y}) rotate(${angleDeg})`}
      d={outline}
      fill={fill}
    />
  );
}
