// The browser preview fetches the model and LiteRT's WebAssembly from its static directory.
import { cpSync } from 'node:fs';
import path from 'node:path';

import { LITERT_WASM_DIRECTORY, MODEL_PATH } from '../../dev/pose/paths';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../dev/public/generated');

cpSync(MODEL_PATH, path.join(OUTPUT_DIRECTORY, path.basename(MODEL_PATH)));
cpSync(LITERT_WASM_DIRECTORY, path.join(OUTPUT_DIRECTORY, 'litert'), {
  recursive: true,
  // The preview requests neither threads nor JSPI.
  filter: (sourcePath) => !/_(threaded|jspi)_/.test(path.basename(sourcePath)),
});
