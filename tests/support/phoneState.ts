import type { FakePhone } from '../../dev/fakes/fakePhone';
import { readStorage } from './createPhone';
import { formatLocalTime } from './times';

export function listDeliveryTimes(phone: FakePhone) {
  return phone.notifications.listDelivered().map(({ deliveredAt }) => formatLocalTime(deliveredAt));
}

export function listPendingIds(phone: FakePhone) {
  return phone.notifications.listPending().map(({ id }) => id);
}

export function listPendingTriggerKinds(phone: FakePhone) {
  return phone.notifications.listPending().map(({ trigger }) => trigger.kind);
}

export function listPendingSoundFlags(phone: FakePhone) {
  return phone.notifications.listPending().map(({ isSoundOn }) => isSoundOn);
}

export function readRecords(phone: FakePhone) {
  const { sessions, checks, schedule } = readStorage(phone);
  return {
    sessions: sessions.listFinished(),
    checks: checks.list(),
    daysOff: schedule.listDaysOff(),
    versions: schedule.listVersions(),
  };
}
