import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';

interface IconLineProps {
  readonly icon: LucideIcon;
  readonly text: string;
}

/** A short secondary statement that follows an icon. */
export function IconLine({ icon, text }: IconLineProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon icon={icon} color="secondaryText" size={18} />
      <AppText variant="caption" color="secondaryText" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});
