import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { CalendarLegend, LEGEND_MARK_SIZE } from '../../components/calendar/CalendarLegend';
import { MonthCalendar } from '../../components/calendar/MonthCalendar';
import { Card } from '../../components/Card';
import { DayDot } from '../../components/DayDot';
import { getDayOfMonth } from '../../domain/months';
import { SPACING } from '../../theme/metrics';
import { useStores } from '../appContext';
import { SessionCalendarDay } from './SessionCalendarDay';
import { SessionTotals } from './SessionTotals';

const LEGEND_ENTRIES = (
  [
    ['done', 'Done'],
    ['missed', 'Missed'],
    ['off', 'Off'],
  ] as const
).map(([status, label]) => ({
  label,
  mark: <DayDot status={status} text="" size={LEGEND_MARK_SIZE} />,
}));

export function SessionCalendar(): ReactElement | null {
  const { history, clock } = useStores();
  const { result } = useSnapshot(history.calendar.state);
  const today = useSnapshot(clock.state).now.date;
  if (!result) return null;
  const { monthStart, days, firstDate, totalMinutes } = result;
  return (
    <View style={styles.summary}>
      <Card style={styles.card}>
        <MonthCalendar
          monthStart={monthStart}
          minDate={firstDate}
          maxDate={today}
          onSelectMonth={history.calendar.selectMonth}
          renderDay={(date) => {
            const day = days[getDayOfMonth(date) - 1];
            return day && <SessionCalendarDay day={day} today={today} firstDate={firstDate} />;
          }}
        />
        <CalendarLegend entries={LEGEND_ENTRIES} />
      </Card>
      <SessionTotals totalMinutes={totalMinutes} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.gap },
  card: { paddingHorizontal: SPACING.small, paddingTop: SPACING.gap, gap: SPACING.small },
});
