import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface ChoiceChipProps {
  readonly role: 'checkbox' | 'radio';
  readonly label: string;
  /** One or two characters that abbreviate `label`. */
  readonly text: string;
  readonly isChecked: boolean;
  readonly onPress: () => void;
}

/** A round option in a row of equal columns. The whole column is the touch target. */
export function ChoiceChip({
  role,
  label,
  text,
  isChecked,
  onPress,
}: ChoiceChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.column}
    >
      <View
        style={[
          styles.chip,
          isChecked
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { borderColor: colors.outline },
        ]}
      >
        <AppText variant="bodyStrong" color={isChecked ? 'onPrimary' : 'text'} maxScale={1.3}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center', padding: 2 },
  chip: {
    width: '100%',
    maxWidth: SIZES.touchTarget,
    // Yoga derives the height from the width before it applies maxWidth.
    maxHeight: SIZES.touchTarget,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.round,
  },
});
