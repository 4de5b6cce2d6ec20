import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Chair } from './Chair';
import { Figure } from './Figure';
import { DISC_COLORS, FIGURE_COLORS as COLORS } from './figureColors';
import { POSES } from './poses';

/** The figure seated at her desk, inside a disc. Decorative. */
export function DeskScene({ size }: { readonly size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-150 -362 430 430">
        <Circle cx={65} cy={-147} r={215} fill={DISC_COLORS.peach} />
        <Ellipse cx={65} cy={1} rx={142} ry={6} fill={COLORS.ink} opacity={0.08} />
        <Chair />
        <G fill={COLORS.wood}>
          <Rect x={52} y={-162} width={172} height={9} rx={4.5} />
          <Rect x={186} y={-156} width={8} height={156} rx={4} />
        </G>
        <G fill={COLORS.legs}>
          <Rect x={126} y={-296} width={10} height={94} rx={5} transform="rotate(5 131 -249)" />
          <Rect x={136} y={-246} width={7} height={82} rx={3.5} />
          <Rect x={116} y={-168} width={46} height={6} rx={3} />
        </G>
        <Path
          fill={COLORS.leaf}
          d="M195 -188 C178 -198 176 -220 181 -232 C196 -222 198 -204 195 -188Z M195 -188 C195 -208 204 -222 217 -226 C219 -208 210 -194 195 -188Z"
        />
        <Path fill={COLORS.top} d="M180 -189 H210 L206 -162 H184Z" />
        <Figure pose={POSES.seated} />
      </Svg>
    </View>
  );
}
