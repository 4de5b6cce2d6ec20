import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

/**
 * Never regenerate this file: it stands for the exports that users already have.
 * It holds a Mon–Thu schedule from 1 March 2027, sessions on 1 and 2 March (two completed, one
 * partial), a check on 1 March, and days off on 3 and 4 March.
 */
export const VERSION_1_EXPORT = readFileSync(
  resolve(__dirname, '../fixtures/export-v1.json'),
  'utf8',
);
