import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import type { ImageSize, Viewport } from '../../domain/posture/viewport';

interface PhotoLayerProps {
  readonly uri: string;
  readonly image: ImageSize;
  readonly viewport: Viewport;
}

/** The photo, positioned by `viewport` in a parent that clips it. */
export function PhotoLayer({ uri, image, viewport }: PhotoLayerProps): ReactElement {
  const { scale, left, top } = viewport;
  return (
    <Image
      source={{ uri }}
      // A cached copy would outlive the photo's deletion.
      cachePolicy="none"
      accessibilityLabel=""
      style={{
        position: 'absolute',
        left,
        top,
        width: image.imageWidthPx * scale,
        height: image.imageHeightPx * scale,
      }}
    />
  );
}
