import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { ColorName } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../Icon';
import { Figure } from './Figure';
import { DISC_COLORS, type DiscColorName } from './figureColors';
import { POSES } from './poses';

interface FigurePortraitProps {
  readonly pose: 'standing' | 'chestOpen';
  readonly disc: DiscColorName;
  readonly size: number;
  readonly badge?: { icon: LucideIcon; color: ColorName; fill: ColorName };
}

/** The figure from the hips up in a disc, with an optional icon badge. Decorative. */
export function FigurePortrait({ pose, disc, size, badge }: FigurePortraitProps): ReactElement {
  const { colors } = useTheme();
  const badgeSize = size * 0.25;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={[styles.disc, { backgroundColor: DISC_COLORS[disc] }]}>
        <Svg width={size} height={size} viewBox="-134 -404 256 256">
          <Figure pose={POSES[pose]} />
        </Svg>
      </View>
      {badge && (
        <View
          style={[
            styles.badge,
            { width: badgeSize, height: badgeSize, backgroundColor: colors[badge.fill] },
          ]}
        >
          <Icon icon={badge.icon} color={badge.color} size={badgeSize * 0.48} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.round, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    right: '3%',
    bottom: '3%',
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
