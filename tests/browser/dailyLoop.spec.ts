import { expect, test } from '@playwright/test';

import { completeOnboarding } from '../../scripts/browser/onboarding';
import { advanceSeconds, tapReminder } from '../../scripts/browser/phoneControls';
import { gradePhoto } from '../../scripts/browser/postureCheck';
import { openPreview, pressButton } from '../../scripts/browser/previewPage';
import { collectConsoleErrors } from '../support/browser/collectConsoleErrors';

test('a new user finishes the 09:50 reset and finds it in History after a reload', async ({
  page,
}) => {
  const consoleErrors = collectConsoleErrors(page);
  await openPreview(page, { scenario: 'first-launch', now: '2027-03-02T09:45' });
  await completeOnboarding(page);

  await advanceSeconds(page, 5 * 60);
  await tapReminder(page);
  await expect(page.getByText('09:50 reset')).toBeVisible();
  await advanceSeconds(page, 90);
  await pressButton(page, 'Done');
  await expect(page.getByText('1 of 10 resets')).toBeVisible();
  await page.reload();
  await pressButton(page, 'History');

  await expect(
    page.getByRole('listitem', { name: '09:50, Completed, 3 moves, 90 seconds' }),
  ).toBeVisible();
  expect(consoleErrors).toEqual([]);
});

test('acceptance check 8: a reset, a posture check and a share succeed offline', async ({
  page,
  context,
}) => {
  await openPreview(page, { scenario: 'onboarded', now: '2027-03-08T10:00' });
  // The model is part of the phone's app; the preview has to download it first.
  await page.evaluate(async () => void (await window.preview.phone.loadPoseModel()));
  await context.setOffline(true);

  await pressButton(page, 'Start reset now');
  await advanceSeconds(page, 90);
  await pressButton(page, 'Done');
  await gradePhoto(page);
  await pressButton(page, 'Save');
  await pressButton(page, 'Weekly card');
  await pressButton(page, 'Share');

  const sheet = page.getByRole('dialog', { name: 'Share sheet' });
  await expect(sheet.getByRole('img')).toHaveJSProperty('naturalWidth', 1080);
  await sheet.getByRole('button', { name: 'Close' }).click();
  await pressButton(page, 'Back');
  await expect(page.getByText('1 of 10 resets')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Latest grade: B/ })).toBeVisible();
});
