import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { getScoreOffset, type ScoreAxis } from '../../domain/posture/scoreAxis';
import { GRADE_COLORS } from '../../theme/gradeColors';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { TEXT_VARIANTS } from '../../theme/typography';

interface LetterBandsProps {
  readonly axis: ScoreAxis;
  readonly height: number;
}

/** The room for the letters on the left and for the scores on the right. */
export const AXIS_LABEL_WIDTH = 20;

/** The background of the trend chart: a tinted band for each letter and a line every 10 points. */
export function LetterBands({ axis, height }: LetterBandsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <View style={[styles.bands, { height }]}>
        {axis.bands.map(({ letter, minScore, maxScore }) => (
          <View key={letter} style={[styles.band, { flex: maxScore - minScore }]}>
            <View style={[styles.tint, { backgroundColor: colors[GRADE_COLORS[letter].fill] }]} />
            <AppText variant="captionStrong" color={GRADE_COLORS[letter].text} maxScale={1}>
              {letter}
            </AppText>
          </View>
        ))}
      </View>
      {axis.gridScores.map((score) => (
        <View key={score} style={[styles.gridRow, { top: getScoreOffset(axis, score, height) }]}>
          <View style={[styles.gridLine, { backgroundColor: colors.surface }]} />
          <AppText variant="footnote" color="secondaryText" maxScale={1} style={styles.score}>
            {score}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bands: { marginRight: AXIS_LABEL_WIDTH, borderRadius: RADII.small, overflow: 'hidden' },
  band: { justifyContent: 'center', paddingLeft: SPACING.small + 2 },
  tint: { position: 'absolute', inset: 0, opacity: 0.6 },
  gridRow: {
    position: 'absolute',
    // A line through the tall F band would cross its letter.
    left: AXIS_LABEL_WIDTH + SPACING.small,
    right: 0,
    marginTop: -TEXT_VARIANTS.footnote.lineHeight / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  gridLine: { flex: 1, height: 1.5 },
  score: { width: AXIS_LABEL_WIDTH, textAlign: 'right' },
});
