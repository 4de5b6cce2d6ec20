import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getLetter } from '../../domain/posture/grade';
import type { Trend, TrendRange } from '../../domain/posture/trend';
import { GRADE_COLORS } from '../../theme/gradeColors';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useStores } from '../appContext';
import { describeTrend } from './describeTrend';
import { TrendChart } from './TrendChart';

const RANGE_LABELS: Record<TrendRange, string> = { month: 'Month', year: 'Year', all: 'All' };

/** The first and the last letter. The chart's label says the same to a screen reader. */
function LetterChange({ trend }: { readonly trend: Trend }): ReactElement {
  const { colors } = useTheme();
  const [firstLetter, lastLetter] = [getLetter(trend.firstScore), getLetter(trend.lastScore)];
  const { text, fill } = GRADE_COLORS[lastLetter];
  const hasChanged = firstLetter !== lastLetter;
  return (
    <View aria-hidden style={[styles.letters, { backgroundColor: colors[fill] }]}>
      <AppText variant="captionStrong" color={text}>
        {hasChanged ? firstLetter : 'Grade'}
      </AppText>
      {hasChanged && <Icon icon={ArrowRight} color={text} size={14} />}
      <AppText variant="captionStrong" color={text}>
        {lastLetter}
      </AppText>
    </View>
  );
}

export function TrendCard(): ReactElement | null {
  const { state, selectRange } = useStores().history.trend;
  const { result } = useSnapshot(state);
  if (!result?.trend) return null;
  const { trend, range, ranges } = result;
  const { caption, headline, dateLabels, chartLabel } = describeTrend(trend);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="caption" color="secondaryText">
            {caption}
          </AppText>
          <AppText role="heading" variant="heading">
            {headline}
          </AppText>
        </View>
        <LetterChange trend={trend} />
      </View>
      <TrendChart points={trend.points} dateLabels={dateLabels} label={chartLabel} />
      {ranges.length > 1 && (
        <SegmentedControl
          segments={ranges.map((value) => ({ value, label: RANGE_LABELS[value] }))}
          selectedValue={range}
          onSelect={selectRange}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
  },
  titles: { flexShrink: 1 },
  letters: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 6,
    borderRadius: RADII.round,
  },
});
