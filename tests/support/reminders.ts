import type { FakePhone } from '../../dev/fakes/fakePhone';
import { formatLocalTime } from './times';

export function listDeliveryTimes(phone: FakePhone) {
  return phone.notifications.listDelivered().map(({ deliveredAt }) => formatLocalTime(deliveredAt));
}

export function listPendingIds(phone: FakePhone) {
  return phone.notifications.listPending().map(({ id }) => id);
}
