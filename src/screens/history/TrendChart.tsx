import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { computeScoreAxis } from '../../domain/posture/scoreAxis';
import type { TrendPoint } from '../../domain/posture/trend';
import { GRADE_COLORS } from '../../theme/gradeColors';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { TrendLine } from './TrendLine';

interface TrendChartProps {
  readonly points: readonly TrendPoint[];
  readonly dateLabels: readonly string[];
  readonly label: string;
}

/** A band of 10 points stays tall enough for its letter when the axis spans 0 to 100. */
const PLOT_HEIGHT = 160;
const LETTER_COLUMN_WIDTH = 30;

/** The score line over the letter bands. */
export function TrendChart({ points, dateLabels, label }: TrendChartProps): ReactElement {
  const { colors } = useTheme();
  const axis = computeScoreAxis(points.map(({ score }) => score));
  const heightPerPoint = PLOT_HEIGHT / (axis.maxScore - axis.minScore);
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View>
        <View style={styles.bands}>
          {axis.bands.map(({ letter, minScore, maxScore }, index) => (
            <View
              key={letter}
              style={[
                styles.band,
                { height: (maxScore - minScore) * heightPerPoint, borderColor: colors.surface },
                index > 0 && styles.lowerBand,
              ]}
            >
              <View style={[styles.tint, { backgroundColor: colors[GRADE_COLORS[letter].fill] }]} />
              <AppText
                variant="captionStrong"
                color={GRADE_COLORS[letter].text}
                maxScale={1}
                isCentered
                style={styles.letter}
              >
                {letter}
              </AppText>
            </View>
          ))}
        </View>
        <View style={styles.line}>
          <TrendLine points={points} axis={axis} height={PLOT_HEIGHT} />
        </View>
      </View>
      <View style={[styles.dates, dateLabels.length === 1 && styles.singleDate]}>
        {dateLabels.map((date) => (
          <AppText key={date} variant="footnote" color="secondaryText" maxScale={1.4}>
            {date}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.small },
  bands: { borderRadius: RADII.small, overflow: 'hidden' },
  band: { justifyContent: 'center' },
  lowerBand: { borderTopWidth: 1.5 },
  tint: { position: 'absolute', inset: 0, opacity: 0.55 },
  letter: { width: LETTER_COLUMN_WIDTH },
  line: { position: 'absolute', top: 0, right: 0, bottom: 0, left: LETTER_COLUMN_WIDTH },
  dates: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: LETTER_COLUMN_WIDTH },
  singleDate: { justifyContent: 'center' },
});
