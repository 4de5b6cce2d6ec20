import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, FeColorMatrix, Filter, G, Path, Rect } from 'react-native-svg';

import { Figure } from '../../components/figure/Figure';
import { POSES } from '../../components/figure/poses';
import { useTheme } from '../../theme/ThemeProvider';

/** Maps every color to white at 30% opacity. */
const SILHOUETTE_MATRIX = '0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 0 0 0.3 0';

const CORNER_MARKS = [
  'M-96 -370 V-384 Q-96 -396 -84 -396 H-70',
  'M96 -370 V-384 Q96 -396 84 -396 H70',
  'M-96 -10 V4 Q-96 16 -84 16 H-70',
  'M96 -10 V4 Q96 16 84 16 H70',
].join(' ');

/** Shows where to stand, over a 3:4 preview. Decorative. */
export function FigureOutline(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="-180 -440 360 480">
        <Defs>
          <Filter id="silhouette">
            <FeColorMatrix type="matrix" values={SILHOUETTE_MATRIX} />
          </Filter>
        </Defs>
        {/* Dims the preview, so that the white marks show against a white wall. */}
        <Rect x={-180} y={-440} width={360} height={480} fill={colors.background} opacity={0.3} />
        <G filter="url(#silhouette)">
          <Figure pose={POSES.standing} />
        </G>
        <Path
          d={CORNER_MARKS}
          fill="none"
          stroke={colors.text}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
