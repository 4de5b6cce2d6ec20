import type { LucideIcon } from 'lucide-react-native';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { formatCount } from '../../domain/formatting';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useStores } from '../appContext';

interface TotalProps {
  readonly title: string;
  readonly count: number;
  readonly unit: string;
  readonly icon: LucideIcon;
  readonly color: ColorName;
}

function Total({ title, count, unit, icon, color }: TotalProps): ReactElement {
  const { hasLargeText } = useTheme();
  const value = formatCount(count, unit);
  const [number, unitName] = value.split(' ');
  return (
    <Card
      accessible
      role="group"
      aria-label={`${title}: ${value}`}
      style={[styles.total, !hasLargeText && styles.column]}
    >
      <View style={styles.titleLine}>
        <AppText variant="caption" color="secondaryText">
          {title}
        </AppText>
        <Icon icon={icon} color={color} size={16} />
      </View>
      <View style={styles.valueLine}>
        <AppText variant="heading">{number}</AppText>
        <AppText variant="caption" color="secondaryText">
          {unitName}
        </AppText>
      </View>
    </Card>
  );
}

export function SessionTotals({ totalMinutes }: { readonly totalMinutes: number }): ReactElement {
  const { hasLargeText } = useTheme();
  const { best } = useSnapshot(useStores().progress.state).streaks;
  return (
    <View style={[styles.totals, !hasLargeText && styles.row]}>
      <Total title="Best streak" count={best} unit="workday" icon={Trophy} color="accent" />
      <Total title="Total time" count={totalMinutes} unit="minute" icon={Timer} color="success" />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { gap: SPACING.gap },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  total: { paddingVertical: SPACING.gap },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  valueLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
