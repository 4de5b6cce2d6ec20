import type { Page } from '@playwright/test';

import { pressButton } from '../browser/previewPage';
import { defineState } from './defineState';

/** Declares a screenshot state whose `reachState` starts on Settings. */
export function defineSettingsState(
  name: string,
  reachState?: (page: Page) => Promise<void>,
): void {
  defineState(name, {}, async (page) => {
    await pressButton(page, 'Settings');
    await reachState?.(page);
  });
}
