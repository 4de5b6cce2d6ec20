import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatCount } from '../../domain/formatting';
import { listSlotMinutes, type WorkHours } from '../../domain/schedule/schedule';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useTimeFormatter } from '../../theme/useTimeFormatter';
import { AppText } from '../AppText';

const CELL_PADDING = 2;
const MAX_COLUMN_COUNT = 5;
const MAX_TEXT_SCALE = 1.4;

/** The reminder times of one workday, which a screen reader reads as one sentence. */
export function SlotTimes({ hours }: { readonly hours: WorkHours }): ReactElement {
  const { colors, fontScale, uses24HourClock } = useTheme();
  const times = listSlotMinutes(hours).map(useTimeFormatter());
  const title = `${formatCount(times.length, 'reset')} a day`;
  const gridWidth = useWindowDimensions().width - 2 * (SPACING.margin + SPACING.medium);
  const minCellWidth = (uses24HourClock ? 49 : 72) * Math.min(fontScale, MAX_TEXT_SCALE);
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor(gridWidth / minCellWidth));
  // Rounded down, because three cells of 33.34% would wrap.
  const cellWidth = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View accessible aria-label={`${title}: ${times.join(', ')}`} style={styles.section}>
      <AppText variant="captionStrong" color="secondaryText">
        {title}
      </AppText>
      <View style={styles.grid}>
        {times.map((time) => (
          <View key={time} style={[styles.cell, { width: cellWidth }]}>
            <View style={[styles.time, { backgroundColor: colors.mintTint }]}>
              <AppText variant="caption" maxScale={MAX_TEXT_SCALE} isCentered>
                {time}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.small },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  time: { paddingVertical: SPACING.tiny, borderRadius: RADII.round },
});
