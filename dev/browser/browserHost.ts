import { Asset } from 'expo-asset';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { PickedFile, ViewImageOptions } from '../../src/services/sharingService';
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

/**
 * Captures `view` as a phone does: in its own coordinates, and at the image's resolution. In a
 * browser view-shot applies the ancestors' transforms, so it gets a copy outside the app.
 */
async function captureBrowserView(view: View, options: ViewImageOptions): Promise<string> {
  const { widthPx: width, heightPx: height } = options;
  // In react-native-web a view's ref is its element.
  const element = view as unknown as HTMLElement;
  const container = document.body.appendChild(document.createElement('div'));
  container.style.cssText = `position: fixed; top: 0; left: -${width}px; width: ${width}px; height: ${height}px`;
  const copy = container.appendChild(element.cloneNode(true) as HTMLElement);
  copy.style.transform = `scale(${width / element.offsetWidth})`;
  copy.style.transformOrigin = 'top left';
  // html2canvas misplaces the clip of a transformed element; the image's edges clip instead.
  copy.style.overflow = 'visible';
  try {
    return await captureRef(
      { current: container },
      { format: 'png', result: 'data-uri', width, height },
    );
  } finally {
    container.remove();
  }
}

export async function loadBrowserHost(): Promise<FakeHost> {
  return {
    samplePhotos: {
      upright: await loadBrowserPhoto(Asset.fromModule(uprightImage).uri),
      slouched: await loadBrowserPhoto(Asset.fromModule(slouchedImage).uri),
    },
    readPixels: readBrowserPixels,
    loadPoseModel: loadBrowserPoseModel,
    captureView: captureBrowserView,
    pickFile: pickBrowserFile,
  };
}
