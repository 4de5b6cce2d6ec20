import { useSnapshot } from 'valtio';

import type { LocalDateTime } from '../../domain/calendar';
import { useTimeFormatter } from '../../theme/useTimeFormatter';
import { useStores } from '../appContext';

/** Returns a function that formats the end of a pause as "Until 11:30" or "Until tomorrow". */
export function usePauseEndFormatter(): (pauseEnd: LocalDateTime) => string {
  const today = useSnapshot(useStores().clock.state).now.date;
  const formatTime = useTimeFormatter();
  return ({ date, minute }) => `Until ${date === today ? formatTime(minute) : 'tomorrow'}`;
}
