import { advanceSeconds, setRoll } from '../browser/phoneControls';
import { openCamera } from '../browser/postureCheck';
import { pressButton } from '../browser/previewPage';
import { defineState } from './defineState';

defineState('capture-guide', {}, (page) => pressButton(page, /^Posture check/));

defineState('capture-level', {}, openCamera);

defineState('capture-tilted', {}, async (page) => {
  await openCamera(page);
  await setRoll(page, 6);
});

defineState('capture-countdown', {}, async (page) => {
  await openCamera(page);
  await pressButton(page, 'Take photo');
});

defineState('capture-permission-denied', {}, async (page) => {
  await page.evaluate(() => window.preview.phone.camera.setPermission('denied'));
  await pressButton(page, /^Posture check/);
});

defineState('capture-camera-error', {}, async (page) => {
  await openCamera(page);
  await page.evaluate(() => window.preview.phone.camera.setBroken(true));
});

defineState('capture-past-midnight', { now: '2027-01-15T23:59' }, async (page) => {
  await openCamera(page);
  await advanceSeconds(page, 60);
});
