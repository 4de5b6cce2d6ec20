import { acknowledgeDisclaimer, openScheduleStep } from '../browser/onboarding';
import { failNextWrite } from '../browser/phoneControls';
import { pressButton, pressControl } from '../browser/previewPage';
import { defineState } from './defineState';

const FIRST_LAUNCH = { scenario: 'first-launch' } as const;

defineState('onboarding-welcome', FIRST_LAUNCH);

defineState('onboarding-disclaimer', FIRST_LAUNCH, (page) => pressButton(page, 'Get started'));

defineState('onboarding-acknowledged', FIRST_LAUNCH, acknowledgeDisclaimer);

defineState('onboarding-schedule', FIRST_LAUNCH, openScheduleStep);

defineState('onboarding-no-workday', FIRST_LAUNCH, async (page) => {
  await openScheduleStep(page);
  for (const name of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await pressControl(page, 'checkbox', name);
  }
});

defineState('onboarding-save-failed', FIRST_LAUNCH, async (page) => {
  await openScheduleStep(page);
  await failNextWrite(page);
  await pressButton(page, 'Finish');
});
