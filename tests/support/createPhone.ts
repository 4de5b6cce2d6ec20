import { createFakePhone, type FakePhone } from '../../dev/fakes/fakePhone';
import { NODE_HOST } from '../../dev/fakes/nodeHost';
import { type Seed, seedPhone } from '../../dev/scenarios/seedPhone';
import { openStorage } from '../../src/storage/openStorage';
import { parseTime } from './times';

export interface PhoneOptions extends Omit<Seed, 'onboardedAt'> {
  /** A local time such as `2027-03-02T09:45`. */
  now?: string;
  timeZone?: string;
  /** Monday 1 March 2027 at 08:00 by default; null for a fresh install. */
  onboardedAt?: string | null;
  /** Runs after seeding and before the first launch. */
  prepare?: (phone: FakePhone) => void;
}

export async function createPhone({
  now = '2027-03-02T09:00',
  timeZone = 'America/Los_Angeles',
  onboardedAt = '2027-03-01T08:00',
  prepare,
  ...seed
}: PhoneOptions = {}) {
  const phone = await createFakePhone(NODE_HOST, timeZone, now);
  if (onboardedAt !== null) seedPhone(phone, { ...seed, onboardedAt: parseTime(onboardedAt) });
  prepare?.(phone);
  return phone;
}

/** Reads what is committed, independently of any store. */
export function readStorage(phone: FakePhone) {
  return openStorage(phone.openDatabase());
}
