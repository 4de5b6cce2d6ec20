import type { FakePhone } from '../../dev/fakes/fakePhone';
import { LANDMARK_NAMES } from '../../src/domain/posture/landmarks';
import type { Stores } from '../../src/stores/createStores';

/** Takes a photo and confirms each point where it starts. The model must be unavailable. */
export async function draftCheck(phone: FakePhone, { grading }: Stores) {
  await grading.start(await phone.camera.takePhoto(), {
    capturedAt: new Date(phone.clock.getEpochMs()).toISOString(),
    localDate: phone.clock.getLocalNow().date,
    cameraRollDeg: 0,
  });
  LANDMARK_NAMES.forEach(grading.confirmPoint);
}

/** Lets the automatic retry of a failed file deletion run. */
export function advancePastCleanupRetry(phone: FakePhone) {
  phone.clock.advance(5000);
}
