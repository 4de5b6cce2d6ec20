import { defineConfig } from '@playwright/test';

import { PREVIEW_CONFIG } from './scripts/browser/playwrightConfig';

export default defineConfig(PREVIEW_CONFIG, { testDir: 'tests/browser' });
