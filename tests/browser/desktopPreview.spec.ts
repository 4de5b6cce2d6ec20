import { expect, test } from '@playwright/test';

test.use({ viewport: { width: 1280, height: 900 } });

test('the root URL opens the app in a phone frame', async ({ page }) => {
  await page.goto('/');

  await expect(
    page.frameLocator('iframe').getByRole('button', { name: 'Get started' }),
  ).toBeVisible();
});

test('the control panel fires and taps a reminder', async ({ page }) => {
  await page.goto('/preview.html?scenario=onboarded&now=2027-03-02T09:00');

  await page.getByRole('button', { name: 'Advance to the next reminder' }).click();
  await page.getByRole('button', { name: 'Tap reminder' }).click();

  await expect(page.frameLocator('iframe').getByText('09:50 reset')).toBeVisible();
});
