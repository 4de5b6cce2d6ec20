import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { formatCount } from '../../domain/formatting';
import type { SlotMark } from '../../domain/progress/slotMarks';
import { SPACING } from '../../theme/metrics';
import { useTimeFormatter } from '../../theme/useTimeFormatter';
import { useStores } from '../appContext';
import { SlotMarkView } from './SlotMarkView';

const MAX_COLUMN_COUNT = 12;
const MARK_MARGIN = 2.5;

function SlotMarkGrid({ marks }: { readonly marks: readonly SlotMark[] }): ReactElement {
  const formatTime = useTimeFormatter();
  const columnCount = Math.ceil(marks.length / Math.ceil(marks.length / MAX_COLUMN_COUNT));
  // Rounded down, so that rounding never wraps the last column.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  const edgeMarks = marks.filter((_, index) => index === 0 || index === marks.length - 1);
  return (
    <View>
      <View style={styles.grid}>
        {marks.map((mark) => (
          <View key={mark.slotMinute} style={[styles.cell, { width: `${widthPercent}%` }]}>
            <SlotMarkView {...mark} />
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.line}>
        {edgeMarks.map(({ slotMinute }) => (
          <AppText key={slotMinute} variant="footnote" color="secondaryText">
            {formatTime(slotMinute)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

export function TodayCard(): ReactElement {
  const { slotMarks, completedCount } = useSnapshot(useStores().progress.state);
  const hasSlots = slotMarks.length > 0;
  return (
    <Card style={styles.card}>
      <View accessible style={styles.line}>
        <AppText variant="bodyStrong">Today</AppText>
        {hasSlots ? (
          <AppText variant="caption" color="secondaryText">
            <AppText variant="bodyStrong">{completedCount}</AppText> of{' '}
            {formatCount(slotMarks.length, 'reset')}
          </AppText>
        ) : (
          <AppText variant="caption" color="secondaryText">
            {formatCount(completedCount, 'reset')}
          </AppText>
        )}
      </View>
      {hasSlots ? (
        <SlotMarkGrid marks={slotMarks} />
      ) : (
        <AppText variant="caption" color="secondaryText">
          Nothing is scheduled. Take a reset any time.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small, paddingVertical: 14 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -MARK_MARGIN,
    marginBottom: SPACING.tiny,
  },
  cell: { padding: MARK_MARGIN },
});
