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
  readonly position: 'top' | 'bottomRight';
  readonly color?: ColorName;
  readonly fill?: ColorName;
}

/** A short status over a photo or the camera preview. */
export function Pill({
  icon,
  text,
  position,
  color = 'text',
  fill = 'surface',
}: PillProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, styles[position], { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} color={color} size={14} />
      <AppText variant="captionStrong" color={color} maxScale={1.15}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.round,
    pointerEvents: 'none',
  },
  top: { top: SPACING.gap, alignSelf: 'center' },
  bottomRight: { right: SPACING.small, bottom: SPACING.small },
});
