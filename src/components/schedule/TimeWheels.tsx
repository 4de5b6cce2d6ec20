import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import {
  COLUMNS_12_HOUR,
  COLUMNS_24_HOUR,
  getOptionIndex,
  replaceOptionIndex,
} from './timeColumns';
import { Wheel, WHEEL_ROW_HEIGHT } from './Wheel';

interface TimeWheelsProps {
  /** Starts each wheel's label, as in "Start hour". */
  readonly label: string;
  readonly minute: number;
  /** Receives an updater, because two wheels can report a change before the next render. */
  readonly onChange: (updateMinute: (minute: number) => number) => void;
}

/** Sets a time in steps of 5 minutes, in the phone's 12- or 24-hour format. */
export function TimeWheels({ label, minute, onChange }: TimeWheelsProps): ReactElement {
  const { colors, uses24HourClock } = useTheme();
  const columns = uses24HourClock ? COLUMNS_24_HOUR : COLUMNS_12_HOUR;
  return (
    <View key={`${label} ${columns.length}`} style={styles.wheels}>
      <View style={[styles.selection, { backgroundColor: colors.mintTint }]} />
      {columns.map((column) => (
        <Wheel
          key={column.name}
          label={`${label} ${column.name}`}
          options={column.options}
          selectedIndex={getOptionIndex(minute, column)}
          onSelect={(index) => onChange((current) => replaceOptionIndex(current, column, index))}
        />
      ))}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.fade]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="wheelFade" x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.surface} />
              <Stop offset={0.2} stopColor={colors.surface} stopOpacity={0} />
              <Stop offset={0.8} stopColor={colors.surface} stopOpacity={0} />
              <Stop offset={1} stopColor={colors.surface} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#wheelFade)" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', justifyContent: 'center' },
  selection: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    height: WHEEL_ROW_HEIGHT,
    marginTop: -WHEEL_ROW_HEIGHT / 2,
    borderRadius: RADII.small,
  },
  fade: { pointerEvents: 'none' },
});
