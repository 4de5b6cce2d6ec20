import type { LocalDateTime, Weekday } from '../calendar';

/** iOS silently drops pending notification requests beyond this count. */
export const PENDING_REQUEST_LIMIT = 64;

export type SlotTrigger =
  | { readonly kind: 'daily'; readonly minute: number }
  | { readonly kind: 'weekly'; readonly weekday: Weekday; readonly minute: number }
  | ({ readonly kind: 'once' } & LocalDateTime);

export type ReminderTrigger =
  | SlotTrigger
  | { readonly kind: 'delay'; readonly delaySec: number }
  | { readonly kind: 'immediate' };

export interface Reminder {
  /** Deterministic, so scheduling the same reminder again replaces it. */
  readonly id: string;
  readonly trigger: ReminderTrigger;
  readonly title: string;
  readonly body: string;
  /** The slot that a tap starts, in minutes since midnight; null for a test reminder. */
  readonly slotMinute: number | null;
}
