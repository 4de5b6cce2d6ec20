import { formatTime } from '../domain/formatting';
import { useTheme } from './ThemeProvider';

/** Returns a function that formats minutes since midnight in the phone's 12- or 24-hour format. */
export function useTimeFormatter(): (minute: number) => string {
  const { uses24HourClock } = useTheme();
  return (minute) => formatTime(minute, uses24HourClock);
}
