import { readFile } from 'node:fs/promises';

import { writeContactSheet } from './contactSheet';

const STATE_NAMES = [
  'home-mid-day',
  'session-hip-flexor',
  'grading-graded',
  'history-checks',
  'weekly-card-past',
];

async function writeReadmeImage(): Promise<void> {
  const images = await Promise.all(
    STATE_NAMES.map((name) => readFile(`screenshots/light/${name}.png`)),
  );
  await writeContactSheet(images, 'docs/screens.png');
}

void writeReadmeImage();
