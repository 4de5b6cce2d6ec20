import {
  addLocalDays,
  getWeekday,
  listDates,
  type LocalDate,
  type LocalDateTime,
  toDayNumber,
} from '../../src/domain/calendar';
import { isCheckDate } from '../../src/domain/posture/checkDays';
import type { PostureCheck } from '../../src/domain/posture/postureCheck';
import { DEFAULT_SCHEDULE, listSlotMinutes } from '../../src/domain/schedule/schedule';
import type { Session } from '../../src/domain/session/session';
import { buildCheck, buildSession } from './records';
import type { Seed } from './seedPhone';

function buildOnboardedSeed(now: LocalDateTime, weekCount: number): Seed {
  return { onboardedAt: { date: addLocalDays(now.date, -7 * weekCount), minute: 8 * 60 } };
}

function buildDaySessions(date: LocalDate, now: LocalDateTime): Session[] {
  if (!DEFAULT_SCHEDULE.workdays.includes(getWeekday(date))) return [];
  return listSlotMinutes(DEFAULT_SCHEDULE)
    .filter((slot) => date < now.date || slot + 2 < now.minute)
    .map((startMinute) => buildSession(date, { startMinute }));
}

/** Scores rise from the 50s to the high 80s, with some noise. */
function buildImprovingChecks(dates: readonly LocalDate[]): PostureCheck[] {
  return dates.map((date, index) => {
    const score = Math.round(52 + (34 * (index + 1)) / dates.length) + (index % 2 === 0 ? -2 : 2);
    return buildCheck(date, score, {
      photoFileName: index % 5 === 0 && index > 0 ? null : `${date}.jpg`,
    });
  });
}

/** A completed session in every slot and a check on every check day, for `weekCount` weeks. */
export function buildFullHistorySeed(
  now: LocalDateTime,
  weekCount: number,
): Required<Pick<Seed, 'sessions'>> & Seed {
  const seed = buildOnboardedSeed(now, weekCount);
  const pastDates = listDates(seed.onboardedAt.date, 7 * weekCount);
  return {
    ...seed,
    sessions: [...pastDates, now.date].flatMap((date) => buildDaySessions(date, now)),
    checks: buildImprovingChecks(pastDates.filter(isCheckDate)),
  };
}

/** Four weeks with skipped slots, some partial sessions and one missed day. */
function buildTypicalSeed(now: LocalDateTime): Seed {
  const seed = buildFullHistorySeed(now, 4);
  const missedDate = seed.sessions[70]?.localDate;
  const sessions = seed.sessions.flatMap((session, index) => {
    const { localDate, startMinute } = session;
    const phase = (index + (toDayNumber(localDate) % 5)) % 13;
    if (localDate === missedDate || [2, 7, 8].includes(phase)) return [];
    return phase === 11
      ? buildSession(localDate, { startMinute, movesCompleted: index % 3 })
      : session;
  });
  return { ...seed, sessions };
}

/** Each scenario returns the seed for the given time, or null for a fresh install. */
export const SCENARIOS = {
  'first-launch': () => null,
  onboarded: (now) => buildOnboardedSeed(now, 4),
  typical: buildTypicalSeed,
  'ten-years': (now) => buildFullHistorySeed(now, 520),
} satisfies Record<string, (now: LocalDateTime) => Seed | null>;

export type ScenarioName = keyof typeof SCENARIOS;
