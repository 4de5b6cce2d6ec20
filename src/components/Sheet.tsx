import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { ToastHost } from './ToastHost';

interface SheetProps extends PropsWithChildren {
  readonly title: string;
  readonly message?: string;
  /** The buttons. One of them must dismiss the sheet, because a screen reader skips the scrim. */
  readonly footer: ReactNode;
  readonly onDismiss: () => void;
}

const SLIDE_IN = {
  animationName: { from: { transform: [{ translateY: 160 }] } },
  animationDuration: 220,
  animationTimingFunction: 'ease-out',
} as const;

/** A modal bottom sheet. It is shown while it is mounted and its screen is focused. */
export function Sheet({ title, message, footer, onDismiss, children }: SheetProps): ReactElement {
  const { colors, isReduceMotionEnabled } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          aria-hidden
          onPress={onDismiss}
          style={[styles.dismissArea, { minHeight: insets.top + SPACING.small }]}
        />
        <Animated.View
          onAccessibilityEscape={onDismiss}
          style={[
            styles.sheet,
            { backgroundColor: colors.background, borderColor: colors.border },
            { paddingBottom: Math.max(insets.bottom, SPACING.medium) },
            !isReduceMotionEnabled && SLIDE_IN,
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </Animated.View>
      </KeyboardAvoidingView>
      {/* A native modal covers the root toast host. */}
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    overflow: 'hidden',
  },
  content: {
    paddingHorizontal: SPACING.margin,
    paddingTop: SPACING.large,
    paddingBottom: SPACING.gap,
    gap: SPACING.gap,
  },
  footer: { paddingHorizontal: SPACING.margin, paddingTop: SPACING.small, gap: SPACING.small },
});
