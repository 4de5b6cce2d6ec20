import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactElement, useTransition } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { RowGroup } from '../../components/RowGroup';
import { useStores } from '../appContext';

export function TestReminderGroup(): ReactElement {
  const { reminders } = useStores();
  const [isSending, startSending] = useTransition();
  return (
    <RowGroup note="Nothing arrived? A Focus mode, Do Not Disturb or battery restrictions can hold reminders back.">
      <ActionRow
        icon={BellRing}
        title="Send a test reminder"
        hasChevron={false}
        isBusy={isSending}
        onPress={() => startSending(reminders.sendTestReminder)}
      />
    </RowGroup>
  );
}
