import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/formatting';
import { listSlotMinutes, type WorkHours } from '../../domain/schedule/schedule';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useTimeFormatter } from '../../theme/useTimeFormatter';
import { AppText } from '../AppText';

/** The reminder times of one workday, which a screen reader reads as one sentence. */
export function SlotTimes({ hours }: { readonly hours: WorkHours }): ReactElement {
  const { colors, hasLargeText, uses24HourClock } = useTheme();
  const times = listSlotMinutes(hours).map(useTimeFormatter());
  const title = `${formatCount(times.length, 'reset')} a day`;
  const columnCount = (uses24HourClock ? 5 : 3) - (hasLargeText ? 1 : 0);
  return (
    <View accessible aria-label={`${title}: ${times.join(', ')}`} style={styles.section}>
      <AppText variant="captionStrong" color="secondaryText">
        {title}
      </AppText>
      <View style={styles.grid}>
        {times.map((time) => (
          <View
            key={time}
            style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
          >
            <View style={[styles.time, { backgroundColor: colors.mintTint }]}>
              <AppText variant="caption" maxScale={1.4} isCentered>
                {time}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const CELL_PADDING = 2;

const styles = StyleSheet.create({
  section: { gap: SPACING.small },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  time: { paddingVertical: SPACING.tiny, borderRadius: RADII.round },
});
