import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

/** Tiles of equal width side by side, stacked with large text. */
export function TileRow({ children }: PropsWithChildren): ReactElement {
  const { hasLargeText } = useTheme();
  return (
    <View style={[styles.tiles, !hasLargeText && styles.row]}>
      {Children.map(children, (child) => (
        <View style={!hasLargeText && styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: SPACING.gap },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
