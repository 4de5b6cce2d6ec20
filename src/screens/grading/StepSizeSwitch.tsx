import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { RADII, SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface StepSizeSwitchProps {
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

export function StepSizeSwitch({ isOn, onChange }: StepSizeSwitchProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      label="Big steps"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[
        styles.switch,
        isOn
          ? { backgroundColor: colors.primary }
          : { borderWidth: 1, borderColor: colors.outline },
      ]}
    >
      <AppText variant="captionStrong" color={isOn ? 'onPrimary' : 'text'} maxScale={1.3}>
        ×10
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  switch: {
    width: SIZES.button,
    height: SIZES.touchTarget,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
