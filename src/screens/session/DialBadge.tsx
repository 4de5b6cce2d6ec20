import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface DialBadgeProps {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly fill: 'primary' | 'accentText';
}

/** A status over the bottom of the dial. It may be wider than a small dial. */
export function DialBadge({ label, icon, fill }: DialBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.anchor}>
      <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
        <Icon icon={icon} color="onPrimary" />
        <AppText variant="button" color="onPrimary" maxScale={1.15}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    bottom: -SPACING.gap,
    left: -SPACING.margin,
    right: -SPACING.margin,
    alignItems: 'center',
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium,
    paddingVertical: 6,
    borderRadius: RADII.round,
  },
});
