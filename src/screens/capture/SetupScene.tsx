import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Figure } from '../../components/figure/Figure';
import { DISC_COLORS, FIGURE_COLORS as COLORS } from '../../components/figure/figureColors';
import { POSES } from '../../components/figure/poses';
import { useIllustrationSize } from '../../components/figure/useIllustrationSize';

/** The figure standing side-on, and a propped-up phone that shows her. Decorative. */
export function SetupScene(): ReactElement {
  const size = useIllustrationSize(260);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-320 -440 520 520">
        <Circle cx={-60} cy={-180} r={260} fill={DISC_COLORS.sky} />
        <Ellipse cx={10} cy={1} rx={62} ry={6} fill={COLORS.ink} opacity={0.08} />
        <Figure pose={POSES.standing} />
        <G fill={COLORS.wood}>
          <Rect x={-250} y={-130} width={150} height={10} rx={5} />
          <Rect x={-226} y={-124} width={8} height={124} rx={4} />
          <Rect x={-132} y={-124} width={8} height={124} rx={4} />
        </G>
        <Rect x={-219} y={-288} width={88} height={158} rx={16} fill={COLORS.ink} />
        <Rect x={-213} y={-282} width={76} height={146} rx={11} fill={DISC_COLORS.cream} />
        <G transform="translate(-176 -146) scale(0.32)">
          <Figure pose={POSES.standing} />
        </G>
        <Path
          d="M-66 -346 H-22 M-66 -197 H-36 M-66 -346 V-197"
          fill="none"
          stroke={COLORS.leaf}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="2 10"
        />
      </Svg>
    </View>
  );
}
