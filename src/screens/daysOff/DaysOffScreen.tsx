import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';

import { AppText } from '../../components/AppText';
import { CalendarLegend, LEGEND_MARK_SIZE } from '../../components/calendar/CalendarLegend';
import { MonthCalendar } from '../../components/calendar/MonthCalendar';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { LocalDate } from '../../domain/calendar';
import { getMonthStart } from '../../domain/months';
import { hasWorkSlots, listUpcomingDayOffPeriods } from '../../domain/schedule/daysOff';
import { SPACING } from '../../theme/metrics';
import { useServices, useStores } from '../appContext';
import { DayOffMark, DayOffToggle } from './DayOffToggle';
import { UpcomingDaysOff } from './UpcomingDaysOff';

const LEGEND_ENTRIES = [
  { label: 'Day off', mark: <DayOffMark isDayOff size={LEGEND_MARK_SIZE} /> },
];

export function DaysOffScreen(): ReactElement {
  const { settings, clock } = useStores();
  const { feedback } = useServices();
  const { history } = useSnapshot(settings.state);
  const today = useSnapshot(clock.state).now.date;
  const [monthStart, setMonthStart] = useState(getMonthStart(today));

  function setDayOff(date: LocalDate, isDayOff: boolean): void {
    if (settings.setDayOff(date, isDayOff)) feedback.playSelectionHaptic();
  }

  return (
    <Screen header={<ScreenHeader title="Days off" />}>
      <AppText color="secondaryText" style={styles.explanation}>
        A day off has no reminders and keeps your streak. Tap any workday, past or future.
      </AppText>
      <Card style={styles.card}>
        <MonthCalendar
          monthStart={monthStart}
          minDate={history.versions[0]?.effectiveFrom.date ?? today}
          onSelectMonth={setMonthStart}
          renderDay={(date) => (
            <DayOffToggle
              date={date}
              today={today}
              isWorkday={hasWorkSlots(history, date)}
              isDayOff={history.daysOff.has(date)}
              onChange={setDayOff}
            />
          )}
        />
        <CalendarLegend entries={LEGEND_ENTRIES} />
      </Card>
      <UpcomingDaysOff
        periods={listUpcomingDayOffPeriods(history, today)}
        today={today}
        onSelect={(date) => setMonthStart(getMonthStart(date))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACING.tiny },
  card: { paddingHorizontal: SPACING.tiny, paddingTop: SPACING.small, gap: SPACING.small },
});
