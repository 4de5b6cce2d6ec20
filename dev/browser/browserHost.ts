import { Asset } from 'expo-asset';
import { captureRef } from 'react-native-view-shot';

import type { PickedFile } from '../../src/services/sharingService';
import type { FakeHost } from '../fakes/fakePhone';
import { loadBrowserPoseModel } from '../pose/loadBrowserPoseModel';
import slouchedImage from '../samples/sample-slouched.png';
import uprightImage from '../samples/sample-upright.png';
import { loadBrowserPhoto, readBrowserPixels } from './browserImages';

function pickBrowserFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

export async function loadBrowserHost(): Promise<FakeHost> {
  return {
    samplePhotos: {
      upright: await loadBrowserPhoto(Asset.fromModule(uprightImage).uri),
      slouched: await loadBrowserPhoto(Asset.fromModule(slouchedImage).uri),
    },
    readPixels: readBrowserPixels,
    loadPoseModel: loadBrowserPoseModel,
    captureView: (view, { widthPx, heightPx }) =>
      captureRef(
        { current: view },
        { format: 'png', result: 'data-uri', width: widthPx, height: heightPx },
      ),
    pickFile: pickBrowserFile,
  };
}
