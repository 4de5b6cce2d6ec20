import type { CameraView, PictureRef } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_PHOTO_SIDE_PX } from '../../domain/posture/image';
import type { CapturedPhoto } from '../../services/cameraService';
import { fitWithin } from './fitWithin';

const CAPTURE_TIMEOUT_MS = 10_000;
const JPEG_QUALITY = 0.85;

/** On Android, `takePictureAsync` never settles when the camera is not bound. */
function capturePicture(camera: CameraView): Promise<PictureRef> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new Error(`takePictureAsync did not settle within ${CAPTURE_TIMEOUT_MS} ms.`));
    }, CAPTURE_TIMEOUT_MS);
    // `pictureRef` keeps the original and its EXIF data off the disk. The caller plays the cue.
    camera
      .takePictureAsync({ pictureRef: true, shutterSound: false })
      .finally(() => clearTimeout(timeoutId))
      .then(resolve, reject);
  });
}

/** Takes a picture and re-encodes it, which applies its orientation and drops its EXIF data. */
export async function takePhoto(camera: CameraView): Promise<CapturedPhoto> {
  const picture = await capturePicture(camera);
  const context = ImageManipulator.manipulate(picture);
  try {
    const image = await context.resize(fitWithin(picture, MAX_PHOTO_SIDE_PX)).renderAsync();
    const { uri, width, height } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return { uri, widthPx: width, heightPx: height };
  } finally {
    // A 12-megapixel bitmap would otherwise hold 48 MB until the next garbage collection.
    context.release();
    picture.release();
  }
}
