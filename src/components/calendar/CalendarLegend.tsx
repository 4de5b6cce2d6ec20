import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { TodayRing } from './TodayRing';

export const LEGEND_MARK_SIZE = 14;

interface CalendarLegendProps {
  readonly entries: readonly { label: string; mark: ReactNode }[];
}

/** Explains `entries` and the ring of today. A screen reader skips it: each day has a label. */
export function CalendarLegend({ entries }: CalendarLegendProps): ReactElement {
  const todayEntry = { label: 'Today', mark: <TodayRing size={LEGEND_MARK_SIZE} /> };
  return (
    <View aria-hidden style={styles.legend}>
      {[...entries, todayEntry].map(({ label, mark }) => (
        <View key={label} style={styles.entry}>
          <View style={styles.mark}>{mark}</View>
          <AppText variant="footnote" color="secondaryText" maxScale={1.4}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.gap,
    rowGap: SPACING.tiny,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  mark: { width: LEGEND_MARK_SIZE, height: LEGEND_MARK_SIZE },
});
