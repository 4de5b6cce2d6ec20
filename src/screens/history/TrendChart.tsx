import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { computeScoreAxis } from '../../domain/posture/scoreAxis';
import type { TrendPoint } from '../../domain/posture/trend';
import { SPACING } from '../../theme/metrics';
import { AXIS_LABEL_WIDTH, LetterBands } from './LetterBands';
import { TrendLine } from './TrendLine';

interface TrendChartProps {
  readonly points: readonly TrendPoint[];
  readonly dateLabels: readonly string[];
  readonly label: string;
}

/** A band of 10 points stays tall enough for its letter when the axis spans 0 to 100. */
const PLOT_HEIGHT = 170;

/** The score line over the letter bands. */
export function TrendChart({ points, dateLabels, label }: TrendChartProps): ReactElement {
  const axis = computeScoreAxis(points.map(({ score }) => score));
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View>
        <LetterBands axis={axis} height={PLOT_HEIGHT} />
        <View style={styles.line}>
          <TrendLine points={points} axis={axis} height={PLOT_HEIGHT} />
        </View>
      </View>
      <View style={[styles.dates, dateLabels.length === 1 && styles.singleDate]}>
        {dateLabels.map((date) => (
          <AppText key={date} variant="footnote" color="secondaryText" maxScale={1.3}>
            {date}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.small, marginTop: SPACING.tiny },
  line: { position: 'absolute', top: 0, left: AXIS_LABEL_WIDTH, right: AXIS_LABEL_WIDTH },
  dates: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: AXIS_LABEL_WIDTH,
  },
  singleDate: { justifyContent: 'center' },
});
