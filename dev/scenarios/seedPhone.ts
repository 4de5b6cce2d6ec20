import type { LocalDate, LocalDateTime } from '../../src/domain/calendar';
import type { PostureCheck } from '../../src/domain/posture/postureCheck';
import { DEFAULT_SCHEDULE, type Schedule } from '../../src/domain/schedule/schedule';
import type { Session } from '../../src/domain/session/session';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings';
import { openStorage } from '../../src/storage/openStorage';
import type { FakePhone } from '../fakes/fakePhone';
import { getSampleName } from '../samples/samples';

/** The stored state of a phone whose user finished onboarding and allowed notifications. */
export interface Seed {
  readonly onboardedAt: LocalDateTime;
  readonly schedule?: Partial<Schedule>;
  readonly settings?: Partial<Settings>;
  readonly daysOff?: readonly LocalDate[];
  readonly sessions?: readonly Session[];
  /** A check with a `photoFileName` gets a sample photo as that file. */
  readonly checks?: readonly PostureCheck[];
}

export function seedPhone(phone: FakePhone, seed: Seed): void {
  const { onboardedAt, daysOff = [], sessions = [], checks = [] } = seed;
  const storage = openStorage(phone.openDatabase());
  storage.runInTransaction(() => {
    const disclaimerAcceptedAt = new Date(phone.clock.toEpochMs(onboardedAt)).toISOString();
    storage.settings.save({ ...DEFAULT_SETTINGS, disclaimerAcceptedAt, ...seed.settings });
    storage.schedule.addVersion({
      ...DEFAULT_SCHEDULE,
      ...seed.schedule,
      effectiveFrom: onboardedAt,
    });
    storage.schedule.addDaysOff(daysOff);
    storage.sessions.insertNew(sessions);
    storage.checks.insertNew(checks);
  });
  storage.close();
  for (const { photoFileName, score } of checks) {
    const sample = phone.samplePhotos[getSampleName(score)];
    if (photoFileName !== null) phone.photos.files.set(photoFileName, sample.uri);
  }
  phone.notifications.setPermission('granted');
}
