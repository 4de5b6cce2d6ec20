import { rmSync } from 'node:fs';

import { getBuildPath } from './build';

export default function deleteBuild() {
  rmSync(getBuildPath(), { recursive: true });
}
