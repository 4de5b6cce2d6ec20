import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

interface CardProps extends ViewProps {
  readonly fill?: ColorName;
}

export function Card({ fill = 'surface', style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors[fill] }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.medium, overflow: 'hidden' },
});
