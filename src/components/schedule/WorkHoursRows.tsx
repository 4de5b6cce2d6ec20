import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useEffect, useState } from 'react';

import type { WorkHours } from '../../domain/schedule/schedule';
import { useTimeFormatter } from '../../theme/useTimeFormatter';
import { ActionRow } from '../ActionRow';
import { Divider } from '../Divider';
import type { ScheduleFeedback } from './scheduleFeedback';
import { WorkHoursSheet } from './WorkHoursSheet';

interface WorkHoursRowsProps {
  readonly hours: WorkHours;
  readonly feedback: ScheduleFeedback;
  /** Returns false if nothing was saved. */
  readonly onSave: (hours: WorkHours) => boolean;
  /** Runs when the editor opens. The function that it returns runs when the editor closes. */
  readonly onEdit?: () => () => void;
}

/** Two rows of a `RowGroup`, for the hours and the interval. Both open the editor. */
export function WorkHoursRows({
  hours,
  feedback,
  onSave,
  onEdit,
}: WorkHoursRowsProps): ReactElement {
  const formatTime = useTimeFormatter();
  const [isEditing, setIsEditing] = useState(false);
  useEffect(() => (isEditing ? onEdit?.() : undefined), [isEditing, onEdit]);
  return (
    <>
      <ActionRow
        icon={Clock}
        title="Work hours"
        value={`${formatTime(hours.startMinute)} – ${formatTime(hours.endMinute)}`}
        onPress={() => setIsEditing(true)}
      />
      <Divider />
      <ActionRow
        icon={Repeat}
        title="Every"
        value={`${hours.intervalMinutes} min`}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <WorkHoursSheet
          initialHours={hours}
          feedback={feedback}
          onSave={onSave}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
