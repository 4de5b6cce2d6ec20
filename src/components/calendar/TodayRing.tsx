import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

/** Marks today. It overlays a cell that centers its content. */
export function TodayRing({ size }: { readonly size: number }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.ring, { width: size, height: size, borderColor: colors.accent }]} />;
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', borderWidth: 2, borderRadius: RADII.round },
});
