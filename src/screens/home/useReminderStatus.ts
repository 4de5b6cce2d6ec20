import { useSnapshot } from 'valtio';

import { getReminderStatus, type ReminderStatus } from '../../domain/reminders/reminderStatus';
import { useStores } from '../appContext';

export function useReminderStatus(): ReminderStatus {
  const stores = useStores();
  const { now } = useSnapshot(stores.clock.state);
  const { settings, history } = useSnapshot(stores.settings.state);
  const { permission } = useSnapshot(stores.reminders.state);
  // A permission that is still being queried must not flash a banner at each launch.
  const isPermitted = permission === null || permission === 'granted';
  return getReminderStatus({ settings, daysOff: history.daysOff, isPermitted, now });
}
