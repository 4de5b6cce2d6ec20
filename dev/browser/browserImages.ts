import { MAX_PHOTO_SIDE_PX, type RgbaImage } from '../../src/domain/posture/image';
import type { CapturedPhoto } from '../../src/services/cameraService';

async function drawScaledImage(uri: string, maxSidePx: number): Promise<CanvasRenderingContext2D> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(image.width * scale);
  canvas.height = Math.round(image.height * scale);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2D canvas');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return context;
}

export async function readBrowserPixels(
  photo: CapturedPhoto,
  maxSidePx: number,
): Promise<RgbaImage> {
  const context = await drawScaledImage(photo.uri, maxSidePx);
  const { width, height } = context.canvas;
  const { data } = context.getImageData(0, 0, width, height);
  return { data: new Uint8Array(data.buffer), widthPx: width, heightPx: height };
}

/** Encodes the image at `uri` as the phone's camera would: an upright JPEG of limited size. */
export async function loadBrowserPhoto(uri: string): Promise<CapturedPhoto> {
  const { canvas } = await drawScaledImage(uri, MAX_PHOTO_SIDE_PX);
  return {
    uri: canvas.toDataURL('image/jpeg', 0.92),
    widthPx: canvas.width,
    heightPx: canvas.height,
  };
}
