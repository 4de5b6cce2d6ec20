import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface AcknowledgementCheckboxProps {
  readonly isChecked: boolean;
  readonly onChange: (isChecked: boolean) => void;
}

const LABEL = 'I understand';

export function AcknowledgementCheckbox({
  isChecked,
  onChange,
}: AcknowledgementCheckboxProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      label={LABEL}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, { backgroundColor: isChecked ? colors.mintTint : colors.surface }]}
    >
      <View
        style={[
          styles.box,
          isChecked
            ? { backgroundColor: colors.success, borderColor: colors.success }
            : { borderColor: colors.outline },
        ]}
      >
        {isChecked && <Icon icon={Check} color="onSuccess" size={18} strokeWidth={3} />}
      </View>
      <AppText variant="button" style={styles.label}>
        {LABEL}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.medium,
    borderRadius: RADII.small,
  },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 8,
  },
  label: { flex: 1 },
});
