import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { FIGURE_COLORS } from './figureColors';

/** A chair under the seated pose, in the figure's coordinates. */
export function Chair(): ReactElement {
  return (
    <G fill={FIGURE_COLORS.chair}>
      <Rect x={-70} y={-200} width={11} height={116} rx={5.5} />
      <Rect x={-70} y={-92} width={100} height={11} rx={5.5} />
      <Rect x={-62} y={-86} width={7} height={86} rx={3.5} />
      <Rect x={16} y={-86} width={7} height={86} rx={3.5} />
    </G>
  );
}
