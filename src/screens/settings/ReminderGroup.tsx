import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { type ReactElement, useState } from 'react';
import { useSnapshot } from 'valtio';

import { ActionRow } from '../../components/ActionRow';
import { RowGroup } from '../../components/RowGroup';
import { WorkdayPicker } from '../../components/schedule/WorkdayPicker';
import { WorkHoursRows } from '../../components/schedule/WorkHoursRows';
import { SwitchRow } from '../../components/SwitchRow';
import type { Weekday } from '../../domain/calendar';
import type { WorkHours } from '../../domain/schedule/schedule';
import { useServices, useStores } from '../appContext';

export function ReminderGroup(): ReactElement {
  const navigation = useNavigation();
  const { feedback, system } = useServices();
  const { clock, reminders, settings: settingsStore, toasts, unsavedInput } = useStores();
  const { settings, schedule, history } = useSnapshot(settingsStore.state);
  const { permission } = useSnapshot(reminders.state);
  const today = useSnapshot(clock.state).now.date;
  const [isWorkdayChangeRefused, setIsWorkdayChangeRefused] = useState(false);
  const upcomingDayOffCount = [...history.daysOff].filter((date) => date >= today).length;

  function saveWorkdays(workdays: Weekday[]): void {
    setIsWorkdayChangeRefused(workdays.length === 0);
    if (workdays.length > 0) settingsStore.saveSchedule({ ...schedule, workdays });
  }

  function saveHours(hours: WorkHours): boolean {
    const isSaved = settingsStore.saveSchedule({ ...schedule, ...hours });
    if (isSaved) toasts.showSuccess('Work hours saved');
    return isSaved;
  }

  return (
    <RowGroup title="Reminders">
      <SwitchRow
        icon={Bell}
        title="Reminders"
        isOn={settings.areRemindersEnabled}
        onChange={reminders.setEnabled}
      />
      {settings.areRemindersEnabled && permission === 'denied' && (
        <ActionRow
          icon={BellOff}
          color="accentText"
          title="Notifications are blocked"
          description="Allow them in your phone's settings"
          onPress={system.openSettings}
        />
      )}
      {settings.areRemindersEnabled && permission === 'requestable' && (
        <ActionRow
          icon={BellOff}
          color="accentText"
          title="Allow notifications"
          description="Reminders need them to reach you"
          onPress={() => void reminders.requestPermission()}
        />
      )}
      <WorkdayPicker
        workdays={schedule.workdays}
        showsProblem={isWorkdayChangeRefused && schedule.workdays.length === 1}
        feedback={feedback}
        onChange={saveWorkdays}
      />
      <WorkHoursRows
        hours={schedule}
        feedback={feedback}
        onSave={saveHours}
        onEdit={unsavedInput.hold}
      />
      <ActionRow
        icon={TreePalm}
        title="Days off"
        value={upcomingDayOffCount === 0 ? 'None' : `${upcomingDayOffCount} upcoming`}
        onPress={() => navigation.navigate('DaysOff')}
      />
    </RowGroup>
  );
}
