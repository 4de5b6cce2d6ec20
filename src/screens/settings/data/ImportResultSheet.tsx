import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { RowContent } from '../../../components/RowContent';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { describeImportProblem } from '../../../domain/export/importProblem';
import { formatCount } from '../../../domain/formatting';
import type { ImportResult, RecordCounts } from '../../../stores/data/importHistory';

interface ImportResultSheetProps {
  readonly result: ImportResult;
  readonly onDismiss: () => void;
}

interface CountRowProps {
  readonly title: string;
  readonly counts: RecordCounts;
  readonly skippedCount?: number;
}

const SCHEDULE_NOTE =
  "Past weeks use the work hours you had then. This phone's reminder times haven't changed.";

function CountRow({ title, counts, skippedCount = 0 }: CountRowProps): ReactElement {
  const value = formatCount(counts.addedCount, 'added', 'added');
  const notes = [
    counts.existingCount > 0 && formatCount(counts.existingCount, 'already here', 'already here'),
    skippedCount > 0 &&
      formatCount(
        skippedCount,
        'skipped because that date has a check',
        'skipped because those dates have a check',
      ),
  ].filter(Boolean);
  return (
    <View accessible role="summary" aria-label={`${title}: ${[value, ...notes].join(', ')}`}>
      <RowContent title={title} value={value} description={notes.join('\n') || undefined} />
    </View>
  );
}

export function ImportResultSheet({ result, onDismiss }: ImportResultSheetProps): ReactElement {
  if ('problem' in result) {
    return (
      <Sheet
        title="Nothing was imported"
        message={describeImportProblem(result.problem)}
        footer={<Button label="OK" onPress={onDismiss} />}
        onDismiss={onDismiss}
      />
    );
  }
  const { sessions, checks, daysOff, skippedCheckCount, hasAddedSchedules } = result.counts;
  const hasAddedRecords = [sessions, checks, daysOff].some(({ addedCount }) => addedCount > 0);
  return (
    <Sheet
      title={hasAddedRecords || hasAddedSchedules ? 'History imported' : 'Nothing new to import'}
      footer={<Button label="Done" onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <RowGroup note={hasAddedSchedules ? SCHEDULE_NOTE : undefined}>
        <CountRow title="Resets" counts={sessions} />
        <CountRow title="Posture checks" counts={checks} skippedCount={skippedCheckCount} />
        <CountRow title="Days off" counts={daysOff} />
      </RowGroup>
    </Sheet>
  );
}
