import { buildCheck } from '../../../dev/scenarios/records';
import { readStorage } from '../../support/createPhone';
import { launchOnPhone } from '../../support/launchStores';
import { advancePastCleanupRetry } from '../../support/stores/faults';
import { launchOnMonday, launchWithDraft, startGrading } from '../../support/stores/grading';

const OLD_CHECK = buildCheck('2027-03-08', 75, { photoFileName: 'old.jpg' });

it('keeps one copy of a saved photo', async () => {
  const { phone, stores } = await launchWithDraft();

  await stores.grading.save();

  expect(phone.photos.listFileNames()).toEqual(readStorage(phone).checks.listPhotoFileNames());
  expect([phone.photos.files.size, phone.photos.temporaryUris.size]).toEqual([1, 0]);
});

it('saves once when save is called twice', async () => {
  const { phone, stores } = await launchWithDraft();

  const results = await Promise.all([stores.grading.save(), stores.grading.save()]);

  expect(results).toEqual([true, false]);
  expect(phone.photos.files.size).toBe(1);
});

it('refuses to save while a point needs placement', async () => {
  const app = await launchOnMonday();
  await startGrading(app);

  expect(await app.stores.grading.save()).toBe(false);
  expect(readStorage(app.phone).checks.list()).toEqual([]);
});

it('ignores a discard during a save', async () => {
  const { stores } = await launchWithDraft();

  const saving = stores.grading.save();
  stores.grading.discard();

  expect(await saving).toBe(true);
});

it('deletes the replaced photo when the new check keeps none', async () => {
  const { phone, stores } = await launchWithDraft({ checks: [OLD_CHECK] });
  stores.grading.setKeepsPhoto(false);

  await stores.grading.save();

  expect(phone.photos.listFileNames()).toEqual([]);
});

describe.each([
  ['copying the photo', 0],
  ['deleting the old record', 1],
  ['inserting the new record', 2],
])('when %s fails', (_step, skipCount) => {
  async function failSave() {
    const app = await launchWithDraft({ checks: [OLD_CHECK] });
    app.phone.faults.failNextWrite(skipCount);
    await app.stores.grading.save();
    return app;
  }

  it('shows an error', async () => {
    const { stores } = await failSave();

    expect(stores.toasts.state.latest?.message).toBe("Couldn't save your check. Please try again.");
  });

  it('leaves only the old check and its photo', async () => {
    const { phone } = await failSave();

    expect(readStorage(phone).checks.list()).toEqual([OLD_CHECK]);
    expect(phone.photos.listFileNames()).toEqual(['old.jpg']);
  });

  it('replaces the check on a retry', async () => {
    const { phone, stores } = await failSave();

    await stores.grading.save();

    const [photoFileName, ...otherFileNames] = phone.photos.listFileNames();
    expect(readStorage(phone).checks.list()).toMatchObject([{ score: 100, photoFileName }]);
    expect(otherFileNames).toEqual([]);
  });
});

describe('when deleting the replaced photo fails', () => {
  async function saveWithLockedPhoto() {
    const app = await launchWithDraft({ checks: [OLD_CHECK] });
    jest.spyOn(app.phone.photos, 'delete').mockImplementationOnce(() => {
      throw new Error('The file is locked');
    });
    await app.stores.grading.save();
    return app;
  }

  it('shows an error', async () => {
    const { stores } = await saveWithLockedPhoto();

    expect(stores.toasts.state.latest?.kind).toBe('error');
  });

  it('deletes the photo on the automatic retry', async () => {
    const { phone } = await saveWithLockedPhoto();

    advancePastCleanupRetry(phone);

    expect(phone.photos.listFileNames()).toEqual(readStorage(phone).checks.listPhotoFileNames());
  });
});

it('deletes the photo of a check that was unsaved at a kill on the next launch', async () => {
  const { phone, kill } = await launchWithDraft();
  kill();

  await launchOnPhone(phone);

  expect(phone.photos.temporaryUris.size).toBe(0);
});

it('deletes a photo without a record at launch', async () => {
  const { phone } = await launchOnMonday({
    checks: [OLD_CHECK],
    prepare: ({ photos }) => photos.files.set('orphan.jpg', 'content'),
  });

  expect(phone.photos.listFileNames()).toEqual(['old.jpg']);
});
