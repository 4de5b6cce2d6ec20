import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface TimerButtonProps {
  readonly timerSec: number;
  readonly isDisabled: boolean;
  readonly onPress: () => void;
}

export function TimerButton({ timerSec, isDisabled, onPress }: TimerButtonProps): ReactElement {
  const { colors } = useTheme();
  const isOff = timerSec === 0;
  return (
    <Touchable
      label={isOff ? 'Self-timer off' : `Self-timer ${timerSec} seconds`}
      accessibilityHint="Changes the delay"
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { borderColor: colors.outline }, isDisabled && styles.disabled]}
    >
      <Icon icon={isOff ? TimerOff : Timer} />
      <AppText variant="button" maxScale={1.3}>
        {isOff ? 'Off' : `${timerSec} s`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    // A fixed width keeps "Take photo" still while the value changes.
    width: 96,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    borderWidth: 1,
    borderRadius: RADII.round,
  },
  disabled: { opacity: 0.4 },
});
