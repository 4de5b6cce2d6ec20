import type { PhoneOptions } from '../createPhone';
import { pressButton, pressControl, renderApp } from '../renderApp';

/** Launches a fresh install, goes to step 2, and returns the phone. */
export async function openDisclaimerStep(options?: PhoneOptions) {
  const phone = await renderApp({ onboardedAt: null, ...options });
  await pressButton('Get started');
  return phone;
}

/** Launches a fresh install, goes to step 3, and returns the phone. */
export async function openScheduleStep(options?: PhoneOptions) {
  const phone = await openDisclaimerStep(options);
  await pressControl('checkbox', 'I understand');
  await pressButton('Continue');
  return phone;
}
