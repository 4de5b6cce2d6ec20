import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADII, SIZES, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  /** For a tinted screen. */
  surface: { fill: 'surface', content: 'text' },
  outline: { border: 'outline', content: 'text' },
  plain: { content: 'text' },
  destructive: { fill: 'accentText', content: 'onPrimary' },
} as const;

interface ButtonColors {
  readonly fill?: ColorName;
  readonly border?: ColorName;
  readonly content: ColorName;
}

interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANTS;
  readonly icon?: LucideIcon;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors, hasLargeText } = useTheme();
  const { fill, border, content }: ButtonColors = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && !hasLargeText && <Icon icon={icon} color={content} />}
      <AppText variant="button" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.small,
    borderRadius: RADII.round,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});
