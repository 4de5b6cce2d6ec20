import { addLocalDays, addLocalMinutes, type LocalDateTime, toMinuteNumber } from '../calendar';

export type PauseDuration = 'one_hour' | 'two_hours' | 'rest_of_today';

export function computePauseEnd(duration: PauseDuration, now: LocalDateTime): LocalDateTime {
  switch (duration) {
    case 'one_hour':
      return addLocalMinutes(now, 60);
    case 'two_hours':
      return addLocalMinutes(now, 120);
    case 'rest_of_today':
      return { date: addLocalDays(now.date, 1), minute: 0 };
  }
}

export function isPausedAt(time: LocalDateTime, pausedUntil: LocalDateTime | null): boolean {
  return pausedUntil !== null && toMinuteNumber(time) < toMinuteNumber(pausedUntil);
}
