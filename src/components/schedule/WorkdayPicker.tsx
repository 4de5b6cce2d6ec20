import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Weekday, WEEKDAYS } from '../../domain/calendar';
import { formatWeekday } from '../../domain/formatting';
import { SIZES, SPACING } from '../../theme/metrics';
import { ChoiceChip } from './ChoiceChip';
import { ProblemMessage } from './ProblemMessage';
import type { ScheduleFeedback } from './scheduleFeedback';

interface WorkdayPickerProps {
  readonly workdays: readonly Weekday[];
  readonly showsProblem: boolean;
  readonly feedback: ScheduleFeedback;
  /** Receives the workdays in ascending order; the list can be empty. */
  readonly onChange: (workdays: Weekday[]) => void;
}

/** Seven weekday checkboxes, as a row of a `RowGroup`. */
export function WorkdayPicker({
  workdays,
  showsProblem,
  feedback,
  onChange,
}: WorkdayPickerProps): ReactElement {
  // On a narrow screen the row extends into the card's padding, to keep the touch targets wide.
  const cardWidth = useWindowDimensions().width - 2 * SPACING.margin;
  const minWidth = Math.min(WEEKDAYS.length * SIZES.touchTarget, cardWidth - SPACING.small);

  function toggleWeekday(toggled: Weekday): void {
    feedback.playSelectionHaptic();
    onChange(WEEKDAYS.filter((weekday) => workdays.includes(weekday) !== (weekday === toggled)));
  }

  return (
    <View style={styles.picker}>
      <View role="group" aria-label="Workdays" style={[styles.row, { minWidth }]}>
        {WEEKDAYS.map((weekday) => (
          <ChoiceChip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            text={formatWeekday(weekday).charAt(0)}
            isChecked={workdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </View>
      {showsProblem && <ProblemMessage problem="no_workday" feedback={feedback} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingVertical: SPACING.gap, gap: SPACING.small },
  row: { width: '100%', alignSelf: 'center', flexDirection: 'row' },
});
