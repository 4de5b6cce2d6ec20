import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImageSize, Viewport } from '../../domain/posture/viewport';
import { DARK_COLORS } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { ThemeProvider, useTheme } from '../../theme/ThemeProvider';
import { PhotoLayer } from './PhotoLayer';

interface PhotoFrameProps extends PropsWithChildren {
  /** Null shows a plain background. */
  readonly uri: string | null;
  readonly image: ImageSize;
  readonly viewport: Viewport;
  readonly label: string;
  readonly radius?: number;
}

/** A rounded window onto a photo. `children` lie over it, in the dark theme whatever the system's. */
export function PhotoFrame({
  uri,
  image,
  viewport,
  label,
  radius = RADII.card,
  children,
}: PhotoFrameProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = viewport;
  const backgroundColor = uri === null ? DARK_COLORS.mintTint : colors.border;
  return (
    <View style={[styles.frame, { width, height, borderRadius: radius, backgroundColor }]}>
      <View accessible role="img" aria-label={label} style={styles.photo}>
        {uri !== null && <PhotoLayer uri={uri} image={image} viewport={viewport} />}
      </View>
      <ThemeProvider isDark>{children}</ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  photo: { flex: 1 },
});
