import Clock1 from 'lucide-react-native/icons/clock-1';
import Clock2 from 'lucide-react-native/icons/clock-2';
import Moon from 'lucide-react-native/icons/moon';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { ActionRow } from '../../components/ActionRow';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { computePauseEnd } from '../../domain/reminders/pause';
import { useStores } from '../appContext';
import { usePauseEndFormatter } from './usePauseEndFormatter';
import { useReminderStatus } from './useReminderStatus';

const PAUSE_OPTIONS = [
  { duration: 'one_hour', title: '1 hour', icon: Clock1 },
  { duration: 'two_hours', title: '2 hours', icon: Clock2 },
  { duration: 'rest_of_today', title: 'Rest of today', icon: Moon },
] as const;

export function PauseSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { clock, progress, settings, toasts } = useStores();
  const { now } = useSnapshot(clock.state);
  const formatPauseEnd = usePauseEndFormatter();
  const status = useReminderStatus();
  const hasSlotsLeft = useSnapshot(progress.state).nextSlot.date === now.date;

  function closeIfSaved(isSaved: boolean, confirmation: string): void {
    if (!isSaved) return;
    onClose();
    toasts.showSuccess(confirmation);
  }

  return (
    <Sheet
      title="Need some quiet?"
      onDismiss={onClose}
      footer={<Button label="Cancel" variant="outline" onPress={onClose} />}
    >
      {hasSlotsLeft && (status === 'active' || status === 'paused') && (
        <RowGroup title="Pause reminders">
          {PAUSE_OPTIONS.map(({ duration, title, icon }) => (
            <ActionRow
              key={duration}
              title={title}
              icon={icon}
              value={formatPauseEnd(computePauseEnd(duration, now))}
              hasChevron={false}
              onPress={() => closeIfSaved(settings.pauseReminders(duration), 'Reminders paused')}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        <ActionRow
          title="Take today off"
          description="No reminders, and your streak is safe"
          icon={TreePalm}
          hasChevron={false}
          onPress={() => closeIfSaved(settings.setDayOff(now.date, true), 'Enjoy your day off')}
        />
      </RowGroup>
    </Sheet>
  );
}
