import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface PillProps {
  readonly icon: LucideIcon;
  readonly text: string;
  /** Places it in the bottom right corner of a `PhotoFrame`. */
  readonly isInCorner?: boolean;
  readonly color?: ColorName;
  readonly fill?: ColorName;
}

/** A short status beside the camera preview or over a photo. */
export function Pill({
  icon,
  text,
  isInCorner = false,
  color = 'text',
  fill = 'surface',
}: PillProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, isInCorner && styles.corner, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} color={color} size={14} />
      <AppText variant="captionStrong" color={color} maxScale={isInCorner ? 1 : 1.35}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.round,
    pointerEvents: 'none',
  },
  corner: { position: 'absolute', right: SPACING.small, bottom: SPACING.small },
});
