import { makeModelUnavailable } from '../../dev/fakes/poseModelFaults';
import { LANDMARK_NAMES } from '../../src/domain/posture/landmarks';
import type { PhoneOptions } from './createPhone';
import { launchStores } from './launchStores';

type App = Awaited<ReturnType<typeof launchStores>>;

/** Launches the stores on Monday 8 March, by default without a model. */
export function launchOnMonday(options: PhoneOptions = {}) {
  return launchStores({ now: '2027-03-08T10:00', prepare: makeModelUnavailable, ...options });
}

/** Hands a new photo to the grading store, and resolves when its detection ends. */
export function startGrading({ phone, stores }: App, source = phone.samplePhotos.upright) {
  return stores.grading.start(phone.photos.createTemporary(source), {
    capturedAt: new Date(phone.clock.getEpochMs()).toISOString(),
    localDate: phone.clock.getLocalNow().date,
    cameraRollDeg: 0,
  });
}

/** Launches the stores with an unsaved check that is ready to save. */
export async function launchWithDraft(options?: PhoneOptions) {
  const app = await launchOnMonday(options);
  await startGrading(app);
  for (const name of LANDMARK_NAMES) app.stores.grading.confirmPoint(name);
  return app;
}
