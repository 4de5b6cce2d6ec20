import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADII, SPACING } from '../../theme/metrics';
import { WEEKLY_CARD_STYLE as CARD } from '../../theme/weeklyCardStyle';

/**
 * Fits the card to the screen's width and rounds its corners. A capture draws a view in its own
 * coordinates, so neither this transform nor this clipping reaches the shared image.
 */
export function CardFrame({ children }: PropsWithChildren): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const scale = Math.min(1, (windowWidth - 2 * SPACING.margin) / CARD.width);
  return (
    <View style={[styles.frame, { width: CARD.width * scale, height: CARD.height * scale }]}>
      <View style={[styles.content, { transform: [{ scale }] }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADII.card, overflow: 'hidden' },
  content: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
