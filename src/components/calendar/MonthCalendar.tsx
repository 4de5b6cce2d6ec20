import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type LocalDate, WEEKDAYS } from '../../domain/calendar';
import { formatDate, formatWeekday } from '../../domain/formatting';
import { addLocalMonths, getMonthStart, listMonthWeeks } from '../../domain/months';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { PeriodPicker } from '../PeriodPicker';

interface MonthCalendarProps {
  readonly monthStart: LocalDate;
  /** The picker stops at the months of these dates. */
  readonly minDate: LocalDate;
  readonly maxDate?: LocalDate;
  readonly onSelectMonth: (monthStart: LocalDate) => void;
  /** Fills one of seven equal columns. */
  readonly renderDay: (date: LocalDate) => ReactNode;
}

/** A month picker above a grid from Monday to Sunday, for use on a card. */
export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const { monthStart, minDate, maxDate, onSelectMonth, renderDay } = props;
  return (
    <View>
      <View style={styles.picker}>
        <PeriodPicker
          title={formatDate(monthStart, 'monthYear')}
          periodName="month"
          buttonFill="background"
          hasPrevious={monthStart > minDate}
          hasNext={maxDate === undefined || monthStart < getMonthStart(maxDate)}
          onPrevious={() => onSelectMonth(addLocalMonths(monthStart, -1))}
          onNext={() => onSelectMonth(addLocalMonths(monthStart, 1))}
        />
      </View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            variant="footnote"
            color="secondaryText"
            maxScale={1.4}
            isCentered
            style={styles.column}
          >
            {formatWeekday(weekday).charAt(0)}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(monthStart).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, index) => (
            <View key={date ?? index} style={styles.column}>
              {date !== null && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: SPACING.tiny },
  weekdays: { marginTop: SPACING.small, marginBottom: SPACING.tiny },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
