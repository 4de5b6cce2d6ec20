import { screen } from '@testing-library/react-native';

import type { FakePhone } from '../../../dev/fakes/fakePhone';
import { makeModelUnavailable } from '../../../dev/fakes/poseModelFaults';
import type { PhoneOptions } from '../createPhone';
import { actOnPhone, advanceSeconds, pressButton, renderApp } from '../renderApp';
import { MONDAY_MORNING } from '../times';

const DETECTION_TIMEOUT_MS = 45_000;

/** Goes from Home through the guide to the camera. */
export async function openCamera() {
  await pressButton(/^Posture check/);
  await pressButton('Take photo');
}

/** Goes from the camera to Grading, and waits until detection ends. */
export async function takePhoto(phone: FakePhone) {
  await pressButton('Take photo');
  await advanceSeconds(phone, 10);
  const deadlineMs = Date.now() + DETECTION_TIMEOUT_MS;
  while (screen.queryByText('Finding ear, shoulder and hip')) {
    if (Date.now() > deadlineMs) throw new Error(`Detection exceeded ${DETECTION_TIMEOUT_MS} ms`);
    await actOnPhone();
  }
}

export async function movePoint(name: string, direction: string, stepCount: number) {
  for (let step = 0; step < stepCount; step++) await pressButton(`Move ${name} ${direction}`);
}

/** Moves the point one step up and back, which lets it be confirmed where it started. */
export async function confirmPoint(name: string) {
  await pressButton(`Move ${name} up`);
  await pressButton(`Move ${name} down`);
  await pressButton(`Confirm ${name}`);
}

/** Confirms the points where they start, which scores 100. */
export async function confirmPoints() {
  for (const name of ['ear', 'shoulder', 'hip']) await confirmPoint(name);
}

/** Opens the camera on a Monday. By default there is no model, so the points must be placed. */
export async function renderCamera(options: PhoneOptions = {}) {
  const phone = await renderApp({ now: MONDAY_MORNING, prepare: makeModelUnavailable, ...options });
  await openCamera();
  return phone;
}

export async function renderGrading(options?: PhoneOptions) {
  const phone = await renderCamera(options);
  await takePhoto(phone);
  return phone;
}
