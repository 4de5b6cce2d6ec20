import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { DayStatus } from '../domain/progress/dayStat';
import type { ColorName, Colors } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface DotAppearance {
  /** Multiplies the size of the dot and of its content. */
  readonly scale?: number;
  /** For a background on which `outline` is too faint. */
  readonly outlineColor?: ColorName;
}

interface DayDotProps extends DotAppearance {
  readonly status: DayStatus;
  /** Replaces the check mark of a done day and the dash of a missed day. */
  readonly text?: string;
  readonly size?: number;
}

/** Each status has its own shape, so color is never the only signal. */
function getDotStyle(
  status: DayStatus,
  colors: Colors,
  side: number,
  scale: number,
  borderColor: string,
): ViewStyle {
  switch (status) {
    case 'done':
      return { backgroundColor: colors.success };
    case 'missed':
      return { backgroundColor: colors.track, borderRadius: 0.3 * side };
    case 'upcoming':
      return { borderWidth: 1.5 * scale, borderColor };
    case 'off':
      return { borderWidth: scale, borderColor, borderStyle: 'dashed' };
  }
}

export function DayDot({
  status,
  text,
  size = 34,
  scale = 1,
  outlineColor = 'outline',
}: DayDotProps): ReactElement {
  const { colors } = useTheme();
  const side = size * scale;
  const dotStyle = getDotStyle(status, colors, side, scale, colors[outlineColor]);
  const color = status === 'done' ? 'onSuccess' : 'text';
  return (
    <View style={[styles.dot, { width: side, height: side }, dotStyle]}>
      {text !== undefined && (
        <AppText variant="captionStrong" color={color} maxScale={1.2 * scale}>
          {text}
        </AppText>
      )}
      {text === undefined && status === 'done' && (
        <Icon icon={Check} color={color} size={16 * scale} strokeWidth={2.5} />
      )}
      {text === undefined && status === 'missed' && (
        <Icon icon={Minus} color={color} size={14 * scale} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: RADII.round, alignItems: 'center', justifyContent: 'center' },
});
