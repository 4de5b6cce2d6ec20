// Rewrites the committed files in assets/images and assets/sounds.
import { mkdir, writeFile } from 'node:fs/promises';

import { renderImages } from './renderImages';
import { synthesizeChimes } from './synthesizeChimes';

async function generateAssets(): Promise<void> {
  await mkdir('assets/images', { recursive: true });
  for (const [fileName, image] of Object.entries(renderImages())) {
    await image.toFile(`assets/images/${fileName}`);
  }
  await mkdir('assets/sounds', { recursive: true });
  for (const [fileName, wav] of Object.entries(synthesizeChimes())) {
    await writeFile(`assets/sounds/${fileName}`, wav);
  }
}

void generateAssets();
