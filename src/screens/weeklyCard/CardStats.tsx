import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { formatCount, splitCount } from '../../domain/formatting';
import type { Letter } from '../../domain/posture/grade';
import type { WeeklyCard } from '../../domain/progress/weeklyCard';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

interface Stat {
  readonly title: string;
  readonly value: string;
  readonly spokenValue: string;
  readonly icon?: LucideIcon;
}

interface CardStatsProps {
  readonly card: WeeklyCard;
  readonly showsGrades: boolean;
}

function createGradeStat(title: string, letter: Letter | null): Stat {
  return { title, value: letter ?? '—', spokenValue: letter ?? 'no check' };
}

function createCountStat(title: string, count: number, noun: string): Stat {
  return { title, value: splitCount(count, noun).value, spokenValue: formatCount(count, noun) };
}

/** Two other figures replace hidden grades, so that the card shows no gap where they were. */
function listStats({ card, showsGrades }: CardStatsProps): Stat[] {
  const streak = { ...createCountStat('Streak', card.streak, 'workday'), icon: Flame };
  if (showsGrades) {
    const monday = createGradeStat('Monday grade', card.mondayLetter);
    return [monday, createGradeStat('Friday grade', card.fridayLetter), streak];
  }
  const counts = card.days.map((day) => day.completedCount);
  const activeDays = createCountStat('Active days', counts.filter(Boolean).length, 'day');
  return [activeDays, createCountStat('Most in a day', Math.max(...counts), 'reset'), streak];
}

export function CardStats(props: CardStatsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { borderColor: colors.track }]}>
      {listStats(props).map(({ title, value, spokenValue, icon }) => (
        <View key={title} accessible role="img" aria-label={`${title}: ${spokenValue}`}>
          <AppText variant="caption" color="primary">
            {title}
          </AppText>
          <View style={styles.value}>
            {icon && <Icon icon={icon} color="accent" size={32} />}
            <AppText variant="title">{value}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderTopWidth: 2,
    paddingTop: SPACING.medium,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
});
