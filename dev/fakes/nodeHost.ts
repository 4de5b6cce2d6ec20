import { loadNodePoseModel } from '../pose/loadNodePoseModel';
import { readNodePixels } from '../pose/readNodePixels';
import { SAMPLE_PATHS } from '../samples/samplePaths';
import { SAMPLE_SIZE } from '../samples/samples';
import type { FakeHost } from './fakePhone';

/** Node cannot render a view, so a "PNG" here is a description of the requested size. */
export const NODE_HOST: FakeHost = {
  samplePhotos: {
    upright: { uri: SAMPLE_PATHS.upright, ...SAMPLE_SIZE },
    slouched: { uri: SAMPLE_PATHS.slouched, ...SAMPLE_SIZE },
  },
  readPixels: (photo, maxSidePx) => readNodePixels(photo.uri, maxSidePx),
  loadPoseModel: loadNodePoseModel,
  captureView: (_view, { widthPx, heightPx }) => Promise.resolve(`${widthPx}x${heightPx}`),
  pickFile: () => Promise.resolve(null),
};
