import { type ReactElement, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { clamp } from '../../domain/math';
import { SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';

interface WheelProps {
  readonly label: string;
  readonly options: readonly string[];
  /** Only `onSelect` may change it; to show another value, remount the wheel. */
  readonly selectedIndex: number;
  readonly onSelect: (index: number) => void;
}

export const WHEEL_ROW_HEIGHT = SIZES.touchTarget;
/** Below this height a wheel shows three rows instead of five, to leave room for what follows. */
const TALL_WINDOW_HEIGHT = 720;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A picker column that selects its middle row. It is set by a drag, a tap or a screen reader. */
export function Wheel({ label, options, selectedIndex, onSelect }: WheelProps): ReactElement {
  const { isReduceMotionEnabled } = useTheme();
  const scrollView = useRef<ScrollView>(null);
  const [initialOffset] = useState({ x: 0, y: selectedIndex * WHEEL_ROW_HEIGHT });
  const visibleRowCount = useWindowDimensions().height >= TALL_WINDOW_HEIGHT ? 5 : 3;
  const height = visibleRowCount * WHEEL_ROW_HEIGHT;

  function scrollToIndex(index: number, animated: boolean): void {
    scrollView.current?.scrollTo({ y: index * WHEEL_ROW_HEIGHT, animated });
  }

  function selectIndex(index: number): void {
    const clampedIndex = clamp(index, 0, options.length - 1);
    if (clampedIndex !== selectedIndex) onSelect(clampedIndex);
  }

  function moveSelection(rowCount: number): void {
    const index = (selectedIndex + rowCount + options.length) % options.length;
    onSelect(index);
    scrollToIndex(index, false);
  }

  return (
    <View
      accessible
      // On iOS, role="slider" does not set the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={options[selectedIndex]}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        moveSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={[styles.wheel, { height }]}
    >
      <ScrollView
        ref={scrollView}
        accessibilityElementsHidden
        importantForAccessibility="no-hide-descendants"
        nestedScrollEnabled
        scrollsToTop={false}
        showsVerticalScrollIndicator={false}
        // Android truncates `snapToInterval` to whole pixels, and the error adds up over the rows.
        snapToOffsets={options.map((_, index) => index * WHEEL_ROW_HEIGHT)}
        decelerationRate="fast"
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingVertical: (height - WHEEL_ROW_HEIGHT) / 2 }}
        contentOffset={initialOffset}
        onContentSizeChange={() => scrollToIndex(selectedIndex, false)}
        onScroll={({ nativeEvent }) =>
          selectIndex(Math.round(nativeEvent.contentOffset.y / WHEEL_ROW_HEIGHT))
        }
      >
        {options.map((option, index) => (
          <Pressable
            key={option}
            accessible={false}
            focusable={false}
            onPress={() => scrollToIndex(index, !isReduceMotionEnabled)}
            style={styles.row}
          >
            <AppText
              variant={index === selectedIndex ? 'heading' : 'lead'}
              color={index === selectedIndex ? 'text' : 'secondaryText'}
              maxScale={1.35}
              isCentered
              style={styles.option}
            >
              {option}
            </AppText>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { width: 76 },
  row: { height: WHEEL_ROW_HEIGHT },
  option: { lineHeight: WHEEL_ROW_HEIGHT },
});
