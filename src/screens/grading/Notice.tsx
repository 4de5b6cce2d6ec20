import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const KINDS = {
  progress: { icon: null, color: 'text', fill: 'surface' },
  info: { icon: Info, color: 'text', fill: 'skyTint' },
  warning: { icon: TriangleAlert, color: 'warningText', fill: 'sandTint' },
  error: { icon: CircleAlert, color: 'accentText', fill: 'peachTint' },
} as const;

export interface NoticeProps {
  readonly kind: keyof typeof KINDS;
  readonly title: string;
  readonly message: string;
}

export function Notice({ kind, title, message }: NoticeProps): ReactElement {
  const { colors, hasLargeText } = useTheme();
  const { icon, color, fill } = KINDS[kind];
  return (
    <Card fill={fill} style={styles.card}>
      {!icon && <ActivityIndicator aria-hidden color={colors.primary} />}
      {icon && !hasLargeText && <Icon icon={icon} color={color} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="bodyStrong" maxScale={1.7}>
          {title}
        </AppText>
        <AppText variant="caption">{message}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
  },
  texts: { flex: 1 },
});
