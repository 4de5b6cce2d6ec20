import type { FakePhone } from './fakePhone';

// Playwright copies each function's source into the page, so none may use a name outside its body.

export function makeModelUnavailable(phone: FakePhone): void {
  phone.setPoseModelLoader(() => Promise.reject(new Error('The fake model cannot load')));
}

/** Moves the real model's shoulders apart, as in a photo from the front. */
export async function separateShoulders(phone: FakePhone): Promise<void> {
  const model = await phone.loadPoseModel();
  const [valuesPerCell, leftShoulderX, rightShoulderX, shiftCells] = [34, 11, 13, 6];
  async function run(input: Float32Array): Promise<readonly Float32Array[]> {
    const outputs = await model.run(input);
    outputs[3]?.forEach((value, index, offsets) => {
      if (index % valuesPerCell === leftShoulderX) offsets[index] = value + shiftCells;
      if (index % valuesPerCell === rightShoulderX) offsets[index] = value - shiftCells;
    });
    return outputs;
  }
  phone.setPoseModelLoader(() => Promise.resolve({ run }));
}

/** Lowers the real model's confidence in both ears, as under long hair. */
export async function obscureEars(phone: FakePhone): Promise<void> {
  const model = await phone.loadPoseModel();
  const [valuesPerCell, leftEar, rightEar, logitDrop] = [17, 3, 4, 4];
  async function run(input: Float32Array): Promise<readonly Float32Array[]> {
    const outputs = await model.run(input);
    outputs[1]?.forEach((logit, index, heatmap) => {
      if ([leftEar, rightEar].includes(index % valuesPerCell)) heatmap[index] = logit - logitDrop;
    });
    return outputs;
  }
  phone.setPoseModelLoader(() => Promise.resolve({ run }));
}
