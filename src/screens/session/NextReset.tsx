import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { AppText } from '../../components/AppText';
import { formatRelativeDate } from '../../domain/formatting';
import { useTimeFormatter } from '../../theme/useTimeFormatter';
import { useStores } from '../appContext';

export function NextReset(): ReactElement {
  const { clock, progress } = useStores();
  const today = useSnapshot(clock.state).now.date;
  const { date, minute } = useSnapshot(progress.state).nextSlot;
  const time = useTimeFormatter()(minute);
  return (
    <AppText variant="caption" color="secondaryText" isCentered>
      {date === today
        ? `Next reset at ${time}`
        : `Next reset: ${formatRelativeDate(date, today)} at ${time}`}
    </AppText>
  );
}
