import { UPRIGHT_LANDMARKS } from '../../../dev/samples/samples';
import { flushPromises } from '../../support/flushPromises';
import { createOutputs } from '../../support/modelOutputs';
import { launchOnMonday, launchWithDraft, startGrading } from '../../support/stores/grading';

const runEmptyModel = async () => Object.values(createOutputs());

function launchWithModel(run = runEmptyModel) {
  return launchOnMonday({ prepare: (phone) => phone.setPoseModelLoader(async () => ({ run })) });
}

it('holds unsavedWork until the check is discarded', async () => {
  const { stores } = await launchWithDraft();
  expect(stores.unsavedWork.isHeld()).toBe(true);

  stores.grading.discard();

  expect(stores.unsavedWork.isHeld()).toBe(false);
});

it('deletes the photo of an unsaved check that a new one replaces', async () => {
  const app = await launchWithDraft();

  await startGrading(app);

  expect([...app.phone.photos.temporaryUris]).toEqual([
    app.stores.grading.state.unsaved?.photo.uri,
  ]);
});

it('scales the landmarks from the detection size to the photo size', async () => {
  const app = await launchOnMonday({ prepare: undefined });

  await startGrading(app, { ...app.phone.samplePhotos.upright, widthPx: 1536, heightPx: 2048 });

  const { hip } = app.stores.grading.state.unsaved.draft;
  const expected = { x: UPRIGHT_LANDMARKS.hip.x * 2, y: UPRIGHT_LANDMARKS.hip.y * 2 };
  expect(Math.hypot(hip.x - expected.x, hip.y - expected.y)).toBeLessThan(60);
});

it('goes to manual placement when a run of the model fails', async () => {
  const app = await launchWithModel(() => Promise.reject(new Error('Out of memory')));

  await startGrading(app);

  expect(app.stores.grading.state.unsaved).toMatchObject({
    status: 'editing',
    hasModelFailed: true,
  });
});

it.each([
  ['load', () => Promise.reject(new Error('No file'))],
  ['run', async () => ({ run: () => Promise.reject(new Error('Out of memory')) })],
])('loads the model again for the next check after it failed to %s', async (_step, loadModel) => {
  const app = await launchOnMonday({ prepare: (phone) => phone.setPoseModelLoader(loadModel) });
  await startGrading(app);
  app.phone.setPoseModelLoader(async () => ({ run: runEmptyModel }));

  await startGrading(app);

  expect(app.stores.grading.state.unsaved?.hasModelFailed).toBe(false);
});

it('loads a working model once', async () => {
  const loadModel = jest.fn(async () => ({ run: runEmptyModel }));
  const app = await launchOnMonday({ prepare: (phone) => phone.setPoseModelLoader(loadModel) });

  app.stores.grading.preloadModel();
  await startGrading(app);
  await startGrading(app);

  expect(loadModel).toHaveBeenCalledTimes(1);
});

it('never overlaps runs when a photo is retaken during detection', async () => {
  const activeCounts: number[] = [];
  let activeCount = 0;
  let reportRunStart: () => void;
  const firstRunStart = new Promise<void>((resolve) => (reportRunStart = resolve));
  const app = await launchWithModel(async () => {
    activeCounts.push(++activeCount);
    reportRunStart();
    await new Promise((resolve) => setTimeout(resolve, 20));
    activeCount -= 1;
    return runEmptyModel();
  });
  const firstDetection = startGrading(app);
  await firstRunStart;

  await Promise.all([firstDetection, startGrading(app)]);

  expect(new Set(activeCounts)).toEqual(new Set([1]));
});

it('ignores a detection that ends after a discard', async () => {
  const app = await launchWithModel(async () => {
    app.stores.grading.discard();
    return runEmptyModel();
  });

  await startGrading(app);

  expect(app.stores.grading.state.unsaved).toBeNull();
});

it('does not apply a late detection to the next photo', async () => {
  const app = await launchWithModel();
  const firstDetection = startGrading(app);
  await flushPromises();
  const secondDetection = startGrading(app);

  await firstDetection;

  expect(app.stores.grading.state.unsaved?.status).toBe('detecting');
  await secondDetection;
});
