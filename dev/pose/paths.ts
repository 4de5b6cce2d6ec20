import path from 'node:path';

export const MODEL_PATH = path.join(__dirname, '../../assets/generated/movenet-thunder.tflite');

export const LITERT_WASM_DIRECTORY = path.join(
  path.dirname(require.resolve('@litertjs/core/package.json')),
  'wasm',
);
