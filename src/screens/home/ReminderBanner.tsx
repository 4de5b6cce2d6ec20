import BellOff from 'lucide-react-native/icons/bell-off';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { useServices, useStores } from '../appContext';
import { Banner } from './Banner';
import { usePauseEndFormatter } from './usePauseEndFormatter';
import { useReminderStatus } from './useReminderStatus';

/** Says why no reminder will arrive now, with the action that changes it. */
export function ReminderBanner(): ReactElement | null {
  const { clock, settings, reminders } = useStores();
  const { system } = useServices();
  const { now } = useSnapshot(clock.state);
  const { pausedUntil } = useSnapshot(settings.state).settings;
  const isBlocked = useSnapshot(reminders.state).permission === 'denied';
  const formatPauseEnd = usePauseEndFormatter();
  const status = useReminderStatus();

  switch (status) {
    case 'active':
      return null;
    case 'off':
      return (
        <Banner
          icon={BellOff}
          fill="sandTint"
          title="Reminders are off"
          message="Nothing will nudge you."
          actionLabel="Turn on"
          onAction={() => reminders.setEnabled(true)}
        />
      );
    case 'not_permitted':
      return (
        <Banner
          icon={BellOff}
          fill="sandTint"
          title="Notifications are off"
          message="Reminders need them."
          actionLabel={isBlocked ? 'Open settings' : 'Allow'}
          onAction={isBlocked ? system.openSettings : () => void reminders.requestPermission()}
        />
      );
    case 'day_off':
      return (
        <Banner
          icon={TreePalm}
          fill="skyTint"
          title="Today is a day off"
          message="Your streak is safe."
          actionLabel="Undo"
          onAction={() => settings.setDayOff(now.date, false)}
        />
      );
    case 'paused':
      return (
        <Banner
          icon={CirclePause}
          fill="skyTint"
          title="Reminders are paused"
          message={formatPauseEnd(pausedUntil ?? now)}
          actionLabel="Resume"
          onAction={settings.resumeReminders}
        />
      );
  }
}
