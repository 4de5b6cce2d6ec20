import type { Session } from '../session/session';

export interface SlotMark {
  readonly slotMinute: number;
  readonly status: 'done' | 'missed' | 'due' | 'next' | 'upcoming';
  readonly completedCount: number;
}

type CompletedSession = Pick<Session, 'slotMinute' | 'startMinute'>;

/** A manual session this many minutes before a slot counts for that slot. */
const EARLY_START_MINUTES = 10;
/** A slot is due, and not yet missed, for long enough to cover one snooze. */
const DUE_MINUTES = 15;

function findSessionSlot(slots: readonly number[], session: CompletedSession): number | undefined {
  if (session.slotMinute !== null && slots.includes(session.slotMinute)) return session.slotMinute;
  const reachedSlots = slots.filter((slot) => slot <= session.startMinute + EARLY_START_MINUTES);
  return reachedSlots.at(-1) ?? slots[0];
}

export function listSlotMarks(
  slots: readonly number[],
  completedSessions: readonly CompletedSession[],
  nowMinute: number,
): SlotMark[] {
  const sessionSlots = completedSessions.map((session) => findSessionSlot(slots, session));
  const nextSlot = slots.find((slot) => slot > nowMinute);
  const getStatus = (slot: number, completedCount: number): SlotMark['status'] => {
    if (completedCount > 0) return 'done';
    if (slot <= nowMinute) return nowMinute - slot < DUE_MINUTES ? 'due' : 'missed';
    return slot === nextSlot ? 'next' : 'upcoming';
  };
  return slots.map((slotMinute) => {
    const completedCount = sessionSlots.filter((slot) => slot === slotMinute).length;
    return { slotMinute, completedCount, status: getStatus(slotMinute, completedCount) };
  });
}
