import path from 'node:path';

import type { SampleName } from './samples';

export const SAMPLE_PATHS: Record<SampleName, string> = {
  upright: path.join(__dirname, 'sample-upright.png'),
  slouched: path.join(__dirname, 'sample-slouched.png'),
};
