import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../domain/formatting';
import type { DayStat } from '../domain/progress/dayStat';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { DayDot, type DotAppearance } from './DayDot';
import { describeDay } from './describeDay';

interface WeekDotsProps {
  /** Monday to Sunday. */
  readonly days: readonly DayStat[];
  /** Shows each done day's count instead of a check mark. */
  readonly showsCounts?: boolean;
  readonly dotAppearance?: DotAppearance;
}

export function WeekDots({
  days,
  showsCounts = false,
  dotAppearance,
}: WeekDotsProps): ReactElement {
  return (
    <View style={styles.row}>
      {days.map((day) => {
        const weekdayName = formatDate(day.date, 'weekday');
        const hasCount = showsCounts && day.status === 'done';
        return (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={`${weekdayName}: ${describeDay(day)}`}
            style={styles.day}
          >
            <DayDot
              {...dotAppearance}
              status={day.status}
              text={hasCount ? String(day.completedCount) : undefined}
            />
            <AppText variant="footnote" color="secondaryText" maxScale={1.4}>
              {weekdayName.charAt(0)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: SPACING.tiny },
});
