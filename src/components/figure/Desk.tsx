import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { FIGURE_COLORS } from './figureColors';
import { DESK_TOP_Y } from './standingMotions';

/** The edge of a desk in front of the standing figure, in the figure's coordinates. */
export function Desk(): ReactElement {
  return (
    <G fill={FIGURE_COLORS.wood}>
      <Rect x={56} y={DESK_TOP_Y} width={200} height={10} rx={5} />
      <Rect x={124} y={DESK_TOP_Y + 5} width={9} height={-DESK_TOP_Y - 5} rx={4.5} />
    </G>
  );
}
