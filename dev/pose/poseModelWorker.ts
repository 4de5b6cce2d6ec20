// Posts one message when the model is loaded, then answers each input tensor with its outputs or
// with the error. A failure to load ends the worker with an 'error' event.
import { readFileSync } from 'node:fs';
import { compileFunction } from 'node:vm';
import { parentPort } from 'node:worker_threads';

import { loadLiteRtPoseModel } from './loadLiteRtPoseModel';
import { LITERT_WASM_DIRECTORY, MODEL_PATH } from './paths';

/** LiteRT.js loads its Emscripten script as in a web worker, and expects a global ModuleFactory. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nglobalThis.ModuleFactory = ModuleFactory;`;
  compileFunction(source, ['require', '__dirname']).call(undefined, require, LITERT_WASM_DIRECTORY);
}

function postMessage(message: unknown): void {
  parentPort?.postMessage(message);
}

Object.assign(globalThis, { self: globalThis, importScripts });
// LiteRT logs its start-up and warns that Node has no WebGPU.
console.debug = console.warn = () => undefined;

void loadLiteRtPoseModel(LITERT_WASM_DIRECTORY, readFileSync(MODEL_PATH)).then((model) => {
  parentPort?.on('message', (input: Float32Array) => {
    model.run(input).then(postMessage, postMessage);
  });
  postMessage('loaded');
});
