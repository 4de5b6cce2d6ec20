import { formatCount } from '../domain/formatting';
import type { DayStat } from '../domain/progress/dayStat';

/** Returns what a screen reader says for a day's dot. */
export function describeDay({ status, completedCount }: DayStat): string {
  return status === 'done' ? formatCount(completedCount, 'reset') : status;
}
