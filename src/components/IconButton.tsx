import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADII, SIZES } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  readonly label: string;
  /** What the button changes. A screen reader says it again after each press. */
  readonly valueText?: string;
  readonly icon: LucideIcon;
  readonly onPress: () => void;
  /** Use `background` on a card. */
  readonly fill?: ColorName;
  readonly isDisabled?: boolean;
}

export function IconButton({
  label,
  valueText,
  icon,
  onPress,
  fill = 'surface',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      aria-valuetext={valueText}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor: colors[fill] }, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
