import { pressButton, pressControl } from '../browser/previewPage';
import { defineSettingsState } from './defineSettingsState';

defineSettingsState('days-off-empty', (page) => pressButton(page, /^Days off/));

defineSettingsState('days-off-planned', async (page) => {
  await pressButton(page, /^Days off/);
  for (const day of [5, 19, 22, 25, 26]) {
    await pressControl(page, 'checkbox', `day ${day} January`);
  }
});
