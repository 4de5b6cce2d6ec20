import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatCalendarDate } from '../../components/calendar/formatCalendarDate';
import { TodayRing } from '../../components/calendar/TodayRing';
import { Touchable } from '../../components/Touchable';
import type { LocalDate } from '../../domain/calendar';
import { getDayOfMonth } from '../../domain/months';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface DayOffMarkProps extends PropsWithChildren {
  readonly isDayOff: boolean;
  readonly size: number;
}

interface DayOffToggleProps {
  readonly date: LocalDate;
  readonly today: LocalDate;
  readonly isWorkday: boolean;
  readonly isDayOff: boolean;
  readonly onChange: (date: LocalDate, isDayOff: boolean) => void;
}

const MARK_SIZE = 33;

export function DayOffMark({ isDayOff, size, children }: DayOffMarkProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isDayOff ? colors.primary : colors.background;
  return (
    <View style={[styles.mark, { width: size, height: size, backgroundColor }]}>{children}</View>
  );
}

export function DayOffToggle(props: DayOffToggleProps): ReactElement {
  const { date, today, isWorkday, isDayOff, onChange } = props;
  const name = formatCalendarDate(date, today);
  // A day off that a later schedule made redundant can still be removed.
  const canToggle = isWorkday || isDayOff;
  return (
    <Touchable
      role="checkbox"
      label={canToggle ? `${name}, day off` : `${name}, no resets scheduled`}
      aria-checked={isDayOff}
      disabled={!canToggle}
      onPress={() => onChange(date, !isDayOff)}
      style={styles.cell}
    >
      {date === today && <TodayRing size={MARK_SIZE + 8} />}
      {canToggle ? (
        <DayOffMark isDayOff={isDayOff} size={MARK_SIZE}>
          <AppText variant="bodyStrong" color={isDayOff ? 'onPrimary' : 'text'} maxScale={1.2}>
            {getDayOfMonth(date)}
          </AppText>
        </DayOffMark>
      ) : (
        <AppText color="secondaryText" maxScale={1.2}>
          {getDayOfMonth(date)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { height: 46, alignItems: 'center', justifyContent: 'center' },
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
