import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  readonly title: string;
  /** An `IconButton` at the trailing edge. */
  readonly action?: ReactNode;
}

export function ScreenHeader({ title, action }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton label="Back" icon={ChevronLeft} onPress={() => navigation.goBack()} />
      <AppText role="heading" variant="button" maxScale={1.35} isCentered style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  title: { flex: 1 },
  action: { width: SIZES.touchTarget },
});
