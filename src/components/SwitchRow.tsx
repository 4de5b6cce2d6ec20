import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface SwitchRowProps extends RowContentProps {
  readonly isOn: boolean;
  readonly onChange: (isOn: boolean) => void;
}

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

/** A row that is one switch, so the whole row is the touch target. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const { colors, isReduceMotionEnabled } = useTheme();
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...content}>
        <View style={[styles.track, { backgroundColor: isOn ? colors.success : colors.outline }]}>
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: colors.surface,
                transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
                transitionProperty: 'transform',
                transitionDuration: isReduceMotionEnabled ? 0 : 160,
              },
            ]}
          />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.round,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.round },
});
