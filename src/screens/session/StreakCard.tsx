import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { WeekDots } from '../../components/WeekDots';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useStores } from '../appContext';
import { describeStreak, describeToday } from './describeSummary';

export function StreakCard(): ReactElement {
  const { streaks, completedCount, slotMarks, week } = useSnapshot(useStores().progress.state);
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
            {describeStreak(streaks)}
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
