import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

interface ScreenProps extends PropsWithChildren {
  /** Stays above the scrolling content. */
  readonly header?: ReactNode;
  /** Stays below the scrolling content, within thumb reach. */
  readonly footer?: ReactNode;
  readonly fill?: ColorName;
  /** Set when `children` is a virtualized list, which then scrolls and pads itself. */
  readonly hasOwnScrollView?: boolean;
}

/** The frame of every screen: background, safe areas, margins and scrolling. */
export function Screen({
  header,
  footer,
  fill = 'background',
  hasOwnScrollView = false,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomPadding = Math.max(insets.bottom, SPACING.medium);
  return (
    <View style={[styles.screen, { backgroundColor: colors[fill], paddingTop: insets.top }]}>
      {header && <View style={styles.header}>{header}</View>}
      {hasOwnScrollView ? (
        children
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          // Otherwise this view consumes the first tap in a sheet that has the keyboard open.
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? SPACING.tiny : bottomPadding },
          ]}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingHorizontal: SPACING.margin, paddingVertical: SPACING.small, gap: SPACING.gap },
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.margin,
    paddingTop: SPACING.tiny,
    gap: SPACING.gap,
  },
  footer: { paddingHorizontal: SPACING.margin, paddingTop: SPACING.small, gap: SPACING.small },
});
