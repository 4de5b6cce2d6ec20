import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RADII, SIZES, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { TEXT_VARIANTS } from '../../../theme/typography';

interface ConfirmationFieldProps {
  readonly label: string;
  readonly text: string;
  readonly onChange: (text: string) => void;
}

/** Leaves room for the field and the buttons above the keyboard of a small phone. */
const MAX_TEXT_SCALE = 1.35;

/** A field for one exact word, so the keyboard corrects and suggests nothing. */
export function ConfirmationField({ label, text, onChange }: ConfirmationFieldProps): ReactElement {
  const { colors, fontScale, isDark } = useTheme();
  const { fontFamily, fontSize } = TEXT_VARIANTS.button;
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="captionStrong" maxScale={MAX_TEXT_SCALE}>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={onChange}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="done"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        allowFontScaling={false}
        style={[
          styles.input,
          { fontFamily, fontSize: fontSize * Math.min(fontScale, MAX_TEXT_SCALE) },
          { color: colors.text, backgroundColor: colors.surface, borderColor: colors.outline },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.small, paddingVertical: SPACING.tiny },
  input: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.medium,
    borderWidth: 1,
    borderRadius: RADII.small,
  },
});
