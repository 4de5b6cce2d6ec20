import { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

import { INPUT_SHAPE } from '../../src/pose/moveNet';
import type { PoseModel } from '../../src/services/poseModel';

function startLiteRt(wasmDirectory: string): Promise<unknown> {
  // Emscripten's default sends LiteRT's INFO lines to console.error.
  Object.assign(globalThis, { Module: { printErr: console.debug } });
  return loadLiteRt(wasmDirectory);
}

/** `model` is the .tflite file's URL or bytes. */
export async function loadLiteRtPoseModel(
  wasmDirectory: string,
  model: string | Uint8Array,
): Promise<PoseModel> {
  await (getGlobalLiteRtPromise() ?? startLiteRt(wasmDirectory));
  const compiledModel = await loadAndCompile(model, { accelerator: 'wasm' });
  return {
    async run(input) {
      const inputTensor = new Tensor(new Float32Array(input), INPUT_SHAPE);
      const outputTensors = await compiledModel
        .run(inputTensor)
        .finally(() => inputTensor.delete());
      const outputs = outputTensors.map((tensor) => tensor.toTypedArray() as Float32Array);
      for (const tensor of outputTensors) tensor.delete();
      return outputs;
    },
  };
}
