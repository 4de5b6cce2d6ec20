import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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
    // The wrapper moves, because expo-image loads the file again when its own props change.
    <View style={[styles.layer, { transform: [{ translateX: left }, { translateY: top }] }]}>
      <Image
        source={{ uri }}
        // A cached copy would outlive the photo's deletion.
        cachePolicy="none"
        accessibilityLabel=""
        style={{ width: image.imageWidthPx * scale, height: image.imageHeightPx * scale }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', left: 0, top: 0 } });
