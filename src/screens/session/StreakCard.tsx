import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { WeekDots } from '../../components/WeekDots';
import type { DayStat } from '../../domain/progress/dayStat';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useStores } from '../appContext';
import { describeToday } from './describeSummary';

export function StreakCard({ week }: { readonly week: readonly DayStat[] }): ReactElement {
  const { streaks, completedCount, slotMarks } = useSnapshot(useStores().progress.state);
  const { hasLargeText } = useTheme();
  const hasStreak = streaks.current > 0;
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.streak}>
          {!hasLargeText && (
            <Icon icon={Flame} color={hasStreak ? 'accent' : 'outline'} size={24} />
          )}
          <AppText variant="heading" maxScale={1.2} isCentered style={styles.streakText}>
            {hasStreak ? `${streaks.current}-workday streak` : 'No streak yet'}
          </AppText>
        </View>
        <AppText variant="caption" color="secondaryText" maxScale={1.7} isCentered>
          {describeToday(completedCount, slotMarks.length)}
        </AppText>
      </View>
      <WeekDots days={week} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap, marginTop: SPACING.gap, paddingHorizontal: SPACING.gap },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
  },
  streakText: { flexShrink: 1 },
});
