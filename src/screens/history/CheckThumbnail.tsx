import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { computeThumbnailFrame } from '../../domain/posture/thumbnailFrame';
import type { ListedCheck } from '../../stores/history/historyStore';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const SIDE = 48;

export function CheckThumbnail({ check }: { readonly check: ListedCheck }): ReactElement {
  const { colors } = useTheme();
  const { leftPx, topPx, sidePx } = computeThumbnailFrame(check);
  const scale = SIDE / sidePx;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.background }]}>
      {check.photoUri === null ? (
        <Icon icon={ImageOff} color="secondaryText" size={18} />
      ) : (
        <Image
          source={{ uri: check.photoUri }}
          // A cached copy would outlive the deletion of the photo.
          cachePolicy="none"
          style={{
            position: 'absolute',
            left: -leftPx * scale,
            top: -topPx * scale,
            width: check.imageWidthPx * scale,
            height: check.imageHeightPx * scale,
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
    overflow: 'hidden',
  },
});
