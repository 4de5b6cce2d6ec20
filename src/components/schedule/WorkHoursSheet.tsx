import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  DEFAULT_SCHEDULE,
  findScheduleProblem,
  type WorkHours,
} from '../../domain/schedule/schedule';
import { SPACING } from '../../theme/metrics';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Sheet } from '../Sheet';
import { IntervalPicker } from './IntervalPicker';
import { ProblemMessage } from './ProblemMessage';
import type { ScheduleFeedback } from './scheduleFeedback';
import { SlotTimes } from './SlotTimes';
import { TimeRangePicker } from './TimeRangePicker';

interface WorkHoursSheetProps {
  readonly initialHours: WorkHours;
  readonly feedback: ScheduleFeedback;
  /** Returns false if nothing was saved; the sheet then stays open with its draft. */
  readonly onSave: (hours: WorkHours) => boolean;
  readonly onClose: () => void;
}

/** Keeps the sheet at full height, so that the wheels stay in position when the content changes. */
const BODY_HEIGHT_RATIO = 0.72;

/** Edits a draft of the start, the end and the interval, and previews the resulting times. */
export function WorkHoursSheet({
  initialHours: { startMinute, endMinute, intervalMinutes },
  feedback,
  onSave,
  onClose,
}: WorkHoursSheetProps): ReactElement {
  const { height } = useWindowDimensions();
  const [draft, setDraft] = useState<WorkHours>({ startMinute, endMinute, intervalMinutes });
  // The workday picker reports `no_workday` itself, so it must not block this sheet.
  const problem = findScheduleProblem({ ...DEFAULT_SCHEDULE, ...draft });

  function updateField(field: keyof WorkHours, updateValue: (value: number) => number): void {
    feedback.playSelectionHaptic();
    setDraft((current) => ({ ...current, [field]: updateValue(current[field]) }));
  }

  function saveDraft(): void {
    if (onSave(draft)) onClose();
  }

  return (
    <Sheet
      title="Work hours"
      onDismiss={onClose}
      footer={
        <View style={styles.footer}>
          {problem && <ProblemMessage problem={problem} feedback={feedback} />}
          <ButtonRow>
            <Button label="Cancel" variant="outline" onPress={onClose} />
            <Button label="Save" isDisabled={problem !== null} onPress={saveDraft} />
          </ButtonRow>
        </View>
      }
    >
      <View style={[styles.body, { minHeight: height * BODY_HEIGHT_RATIO }]}>
        <TimeRangePicker hours={draft} onChange={updateField} />
        <IntervalPicker
          intervalMinutes={draft.intervalMinutes}
          onChange={(minutes) => updateField('intervalMinutes', () => minutes)}
        />
        {!problem && <SlotTimes hours={draft} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.margin },
  footer: { gap: SPACING.gap },
});
