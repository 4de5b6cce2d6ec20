import { makeModelUnavailable } from '../../../dev/fakes/poseModelFaults';
import { LANDMARK_NAMES } from '../../../src/domain/posture/landmarks';
import type { PhoneOptions } from '../createPhone';
import { type LaunchedApp, launchStores } from '../launchStores';
import { MONDAY_MORNING } from '../times';

/** Launches the stores on Monday 8 March, by default without a model. */
export function launchOnMonday(options: PhoneOptions = {}) {
  return launchStores({ now: MONDAY_MORNING, prepare: makeModelUnavailable, ...options });
}

/** Hands a new photo to the grading store, and resolves when its detection ends. */
export function startGrading({ phone, stores }: LaunchedApp, source = phone.samplePhotos.upright) {
  return stores.grading.start(phone.photos.createTemporary(source), {
    capturedAt: new Date(phone.clock.getEpochMs()).toISOString(),
    localDate: phone.clock.getLocalNow().date,
    cameraRollDeg: 0,
  });
}

/** Takes a photo and confirms each point where it starts. The model must be unavailable. */
export async function draftCheck(app: LaunchedApp) {
  await startGrading(app);
  for (const name of LANDMARK_NAMES) {
    app.stores.grading.movePoint(name, { x: 0, y: 0 });
    app.stores.grading.confirmPoint(name);
  }
}

/** Launches the stores with an unsaved check that is ready to save. */
export async function launchWithDraft(options?: PhoneOptions) {
  const app = await launchOnMonday(options);
  await draftCheck(app);
  return app;
}
