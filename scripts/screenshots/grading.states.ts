import {
  makeModelUnavailable,
  obscureEars,
  separateShoulders,
} from '../../dev/fakes/poseModelFaults';
import { failNextWrite, getPhone, setRoll } from '../browser/phoneControls';
import { dragPoint, gradePhoto, openGrading } from '../browser/postureCheck';
import { pressButton } from '../browser/previewPage';
import { defineState } from './defineState';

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
