import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { RowContent } from '../../components/RowContent';
import { RowGroup } from '../../components/RowGroup';
import type { LocalDate } from '../../domain/calendar';
import { formatCount, formatDate } from '../../domain/formatting';
import { isSameYear } from '../../domain/months';
import type { DayOffPeriod } from '../../domain/schedule/daysOff';

interface UpcomingDaysOffProps {
  readonly periods: readonly DayOffPeriod[];
  readonly today: LocalDate;
  /** Receives the first date of the pressed period. */
  readonly onSelect: (date: LocalDate) => void;
}

/** No-break spaces keep each date on one line. */
function formatPeriod({ firstDate, lastDate }: DayOffPeriod, today: LocalDate): string {
  const style = isSameYear(lastDate, today) ? 'short' : 'dayMonthYear';
  const dates = firstDate === lastDate ? [firstDate] : [firstDate, lastDate];
  return dates.map((date) => formatDate(date, style).replaceAll(' ', '\u00A0')).join(' – ');
}

export function UpcomingDaysOff({ periods, today, onSelect }: UpcomingDaysOffProps): ReactElement {
  return (
    <RowGroup title="Coming up">
      {periods.length === 0 && (
        <RowContent icon={TreePalm} title="No days off planned" color="secondaryText" />
      )}
      {periods.map((period) => (
        <ActionRow
          key={period.firstDate}
          icon={TreePalm}
          title={formatPeriod(period, today)}
          value={formatCount(period.dayCount, 'day')}
          hasChevron={false}
          onPress={() => onSelect(period.firstDate)}
        />
      ))}
    </RowGroup>
  );
}
