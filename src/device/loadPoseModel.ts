import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import modelAssetId from '../../assets/generated/movenet-thunder.tflite';
import type { PoseModel } from '../services/poseModel';

export async function loadPoseModel(): Promise<PoseModel> {
  // An Android release build holds the model as a resource, which the loader cannot open.
  // `downloadAsync` copies it to a file and uses no network.
  const { localUri } = await Asset.fromModule(modelAssetId).downloadAsync();
  if (localUri === null) throw new Error('The pose model asset has no localUri.');
  // Without a GPU delegate, every phone runs the float32 arithmetic that the tests measure.
  const model = await loadTensorflowModel({ url: localUri }, []);
  const inputLength = model.inputs[0]?.shape.reduce((product, size) => product * size) ?? 0;

  return {
    async run(input) {
      // The runtime ignores a buffer of another size and runs on the previous input.
      if (input.length !== inputLength) {
        throw new RangeError(`Expected input.length ${inputLength}, but it is ${input.length}.`);
      }
      // `input` can be a view of a larger buffer. The model file lists its outputs in the order
      // that `PoseModel` documents.
      const outputs = await model.run([input.slice().buffer]);
      return outputs.map((buffer) => new Float32Array(buffer));
    },
  };
}
