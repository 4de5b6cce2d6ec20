import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  readonly segments: readonly { value: Value; label: string }[];
  readonly selectedValue: Value;
  readonly onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, isDark, fontScale } = useTheme();
  const [trackColor, selectedColor] = isDark
    ? [colors.surface, colors.border]
    : [colors.border, colors.surface];
  // With enlarged text, equal widths would break the longest label in mid-word.
  const flexBasis = fontScale > 1 ? 'auto' : 0;
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: trackColor }]}>
      {segments.map(({ value, label }) => (
        <Touchable
          key={label}
          role="tab"
          label={label}
          aria-selected={value === selectedValue}
          onPress={() => onSelect(value)}
          style={[
            styles.segment,
            { flexBasis },
            value === selectedValue && { backgroundColor: selectedColor },
          ]}
        >
          <AppText
            variant={value === selectedValue ? 'bodyStrong' : 'body'}
            maxScale={1.3}
            isCentered
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADII.round },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.small,
    borderRadius: RADII.round,
  },
});
