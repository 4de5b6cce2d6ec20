import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatCalendarDate } from '../../components/calendar/formatCalendarDate';
import { TodayRing } from '../../components/calendar/TodayRing';
import { DayDot } from '../../components/DayDot';
import { describeDay } from '../../components/describeDay';
import type { LocalDate } from '../../domain/calendar';
import { getDayOfMonth } from '../../domain/months';
import type { DayStat } from '../../domain/progress/dayStat';

interface SessionCalendarDayProps {
  readonly day: DayStat;
  readonly today: LocalDate;
  /** Earlier dates have no status. */
  readonly firstDate: LocalDate;
}

const DOT_SIZE = 29;
const CELL_HEIGHT = 36;

export function SessionCalendarDay(props: SessionCalendarDayProps): ReactElement {
  const { day, today, firstDate } = props;
  const { date, status } = day;
  const name = formatCalendarDate(date, today);
  const number = String(getDayOfMonth(date));
  const isTracked = date >= firstDate;
  return (
    <View
      accessible
      role="img"
      aria-label={isTracked ? `${name}: ${describeDay(day)}` : name}
      style={styles.cell}
    >
      {date === today && <TodayRing size={DOT_SIZE + 8} />}
      {isTracked && status === 'off' && (
        // Behind a plain number, so that weekends stay quieter than workdays.
        <View style={styles.backdrop}>
          <DayDot status="off" size={DOT_SIZE} />
        </View>
      )}
      {isTracked && (status === 'done' || status === 'missed') ? (
        <DayDot status={status} text={number} size={DOT_SIZE} />
      ) : (
        <AppText
          variant={date === today ? 'captionStrong' : 'caption'}
          color={date === today ? 'text' : 'secondaryText'}
          maxScale={1.2}
        >
          {number}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { height: CELL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  backdrop: { position: 'absolute' },
});
