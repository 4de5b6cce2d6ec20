import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { RADII, SIZES, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ToastBodyProps {
  readonly message: string | undefined;
  readonly isError: boolean;
  readonly isVisible: boolean;
}

function ToastBody({ message, isError, isVisible }: ToastBodyProps): ReactElement | null {
  const { colors } = useTheme();
  if (message === undefined) return null;
  return (
    // The library keeps a hidden toast mounted off screen, where a screen reader would find it.
    <View
      aria-hidden={!isVisible}
      style={[styles.toast, { backgroundColor: isError ? colors.accentText : colors.primary }]}
    >
      <Icon icon={isError ? CircleAlert : CircleCheck} color="onPrimary" />
      <AppText variant="bodyStrong" color="onPrimary" maxScale={1.5} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <ToastBody message={text1} isError={false} isVisible={isVisible} />
  ),
  error: ({ text1, isVisible }) => <ToastBody message={text1} isError isVisible={isVisible} />,
};

/** Displays toasts below the status bar. The host that mounted last receives them. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.tiny} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: SIZES.button,
    marginHorizontal: SPACING.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)',
  },
  message: { flex: 1 },
});
