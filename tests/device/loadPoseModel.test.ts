import { loadTensorflowModel } from 'react-native-fast-tflite';

import { loadPoseModel } from '../../src/device/loadPoseModel';

jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/model.tflite' }) }),
  },
}));
// Jest has no transform for this asset type; Metro turns it into a number.
jest.mock('../../assets/generated/movenet-thunder.tflite', () => 1, { virtual: true });

const INPUT_LENGTH = 256 * 256 * 3;
const run = jest.fn();

beforeEach(() => {
  run.mockResolvedValue([]);
  loadTensorflowModel.mockResolvedValue({ run, inputs: [{ shape: [1, 256, 256, 3] }] });
});

it('loads the local copy of the model without a delegate', async () => {
  await loadPoseModel();

  expect(loadTensorflowModel).toHaveBeenCalledWith({ url: 'file:///cache/model.tflite' }, []);
});

it("returns the outputs as floats in the model's order", async () => {
  run.mockResolvedValue([1, 2, 3, 4].map((value) => Float32Array.of(value).buffer));
  const model = await loadPoseModel();

  const outputs = await model.run(new Float32Array(INPUT_LENGTH));

  expect(outputs.map((output) => [...output])).toEqual([[1], [2], [3], [4]]);
});

it("passes only the input's own part of a larger buffer", async () => {
  const model = await loadPoseModel();

  await model.run(new Float32Array(2 * INPUT_LENGTH).subarray(INPUT_LENGTH));

  expect(run.mock.lastCall[0].map((buffer) => buffer.byteLength)).toEqual([4 * INPUT_LENGTH]);
});

it('rejects an input of the wrong length', async () => {
  const model = await loadPoseModel();

  await expect(model.run(new Float32Array(12))).rejects.toThrow('196608, but it is 12');
});
