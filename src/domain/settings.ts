import type { LocalDateTime } from './calendar';

export interface Settings {
  readonly areRemindersEnabled: boolean;
  readonly isSoundOn: boolean;
  readonly usesSeatedMoves: boolean;
  readonly showsGradesOnCard: boolean;
  /** ISO instant; null until onboarding ends. */
  readonly disclaimerAcceptedAt: string | null;
  /** Reminders before this time are suppressed. */
  readonly pausedUntil: LocalDateTime | null;
}

export const DEFAULT_SETTINGS: Settings = {
  areRemindersEnabled: true,
  isSoundOn: true,
  usesSeatedMoves: false,
  showsGradesOnCard: true,
  disclaimerAcceptedAt: null,
  pausedUntil: null,
};
