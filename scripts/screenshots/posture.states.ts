import type { Page } from '@playwright/test';

import {
  makeModelUnavailable,
  obscureEars,
  separateShoulders,
} from '../../dev/fakes/poseModelFaults';
import { dragPoint, getPhone, gradePhoto, openCamera, openGrading } from '../browser/postureCheck';
import { advanceSeconds, failNextWrite, pressButton } from '../browser/previewPage';
import { defineState } from './defineState';

async function setRoll(page: Page, rollDeg: number): Promise<void> {
  await page.evaluate((value) => window.preview.phone.camera.setRoll(value), rollDeg);
}

async function openDetail(page: Page, rowName: RegExp): Promise<void> {
  await pressButton(page, 'History');
  await page.getByRole('tab', { name: 'Posture checks' }).click();
  await pressButton(page, rowName);
}

/** Runs in the page. Shows the camera the slouched sample at `scale`, on a canvas of the given size. */
async function setCanvasSource(options: {
  width: number;
  height: number;
  scale: number;
}): Promise<void> {
  const { width, height, scale } = options;
  const { camera, samplePhotos } = window.preview.phone;
  const sample = Object.assign(new Image(), { src: samplePhotos.slouched.uri });
  await sample.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  const [sampleWidth, sampleHeight] = [sample.width * scale, sample.height * scale];
  const top = height - sampleHeight;
  // The sample's first pixel and column extend its wall and floor over the canvas.
  context?.drawImage(sample, 0, 0, 1, 1, 0, 0, width, height);
  context?.drawImage(sample, 0, 0, 1, sample.height, 0, top, width, sampleHeight);
  context?.drawImage(sample, (width - sampleWidth) / 2, top, sampleWidth, sampleHeight);
  camera.setSource({ uri: canvas.toDataURL(), widthPx: width, heightPx: height });
}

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

defineState('grading-detecting', {}, async (page) => {
  await page.evaluate(() =>
    window.preview.phone.setPoseModelLoader(() => new Promise(() => undefined)),
  );
  await openGrading(page);
});

defineState('grading-graded', {}, gradePhoto);

defineState('grading-landscape', {}, async (page) => {
  await page.evaluate(setCanvasSource, { width: 1024, height: 768, scale: 0.75 });
  await setRoll(page, 5);
  await gradePhoto(page);
});

defineState('grading-dragging', {}, async (page) => {
  await gradePhoto(page);
  await dragPoint(page, 'Ear', 8, 0);
});

defineState('grading-adjusting', {}, async (page) => {
  await gradePhoto(page);
  await pressButton(page, 'Adjust points');
});

defineState('grading-point-needed', {}, async (page) => {
  await page.evaluate(obscureEars, await getPhone(page));
  await gradePhoto(page);
});

defineState('grading-model-unavailable', {}, async (page) => {
  await page.evaluate(makeModelUnavailable, await getPhone(page));
  await gradePhoto(page);
});

defineState('grading-invalid-order', {}, async (page) => {
  await gradePhoto(page);
  await dragPoint(page, 'Ear', 30, 90);
  await page.mouse.up();
});

defineState('grading-step-back', {}, async (page) => {
  await page.evaluate(setCanvasSource, { width: 768, height: 1024, scale: 0.55 });
  await gradePhoto(page);
});

defineState('grading-not-side-on', {}, async (page) => {
  await page.evaluate(separateShoulders, await getPhone(page));
  await gradePhoto(page);
});

defineState('grading-tilted', {}, async (page) => {
  await setRoll(page, 12);
  await gradePhoto(page);
});

defineState('grading-replacing', {}, async (page) => {
  await gradePhoto(page);
  await pressButton(page, 'Save');
  await page.getByText('Posture check saved').waitFor({ state: 'visible' });
  await page.evaluate(() => window.preview.relaunch());
  await gradePhoto(page);
});

defineState('grading-save-failed', {}, async (page) => {
  await gradePhoto(page);
  await failNextWrite(page);
  await pressButton(page, 'Save');
});

defineState('grading-discard', {}, async (page) => {
  await gradePhoto(page);
  await pressButton(page, 'Back');
});

defineState('detail-with-photo', {}, (page) => openDetail(page, /^Monday 11 Jan/));

defineState('detail-without-photo', {}, (page) => openDetail(page, /^Monday 4 Jan/));

defineState('detail-beside-first', {}, async (page) => {
  await openDetail(page, /^Monday 11 Jan/);
  await page.getByRole('button', { name: 'Delete check' }).scrollIntoViewIfNeeded();
});

defineState('detail-delete-photo', {}, async (page) => {
  await openDetail(page, /^Monday 11 Jan/);
  await pressButton(page, 'Delete photo');
});

defineState('detail-delete-check', {}, async (page) => {
  await openDetail(page, /^Monday 11 Jan/);
  await pressButton(page, 'Delete check');
});
