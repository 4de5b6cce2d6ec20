import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface BannerProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message: string;
  /** Sand marks a problem to fix; sky marks the user's own choice. */
  readonly fill: 'sandTint' | 'skyTint';
  readonly actionLabel: string;
  readonly onAction: () => void;
}

export function Banner({
  icon,
  title,
  message,
  fill,
  actionLabel,
  onAction,
}: BannerProps): ReactElement {
  const { colors, hasLargeText } = useTheme();
  return (
    <Card fill={fill} style={hasLargeText ? styles.stacked : styles.row}>
      {!hasLargeText && <Icon icon={icon} />}
      <View accessible style={!hasLargeText && styles.texts}>
        <AppText variant="captionStrong">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {message}
        </AppText>
      </View>
      <Touchable
        label={actionLabel}
        onPress={onAction}
        style={[styles.action, { backgroundColor: colors.surface }]}
      >
        <AppText variant="captionStrong" isCentered>
          {actionLabel}
        </AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
    paddingRight: SPACING.gap,
  },
  stacked: { gap: SPACING.gap },
  texts: { flexGrow: 100, flexBasis: 130 },
  action: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.round,
  },
});
