import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/calendar';
import { type Grade, MAX_SCORE } from '../../domain/posture/grade';
import { describeChangeSince, formatAngle, getPostureTip } from '../../domain/posture/gradeText';
import type { DatedScore } from '../../domain/posture/postureCheck';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { GradeBadge } from '../GradeBadge';

interface AngleProps {
  readonly label: string;
  readonly angleDeg: number;
}

function Angle({ label, angleDeg }: AngleProps): ReactElement {
  const value = formatAngle(angleDeg);
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.angle}>
      <AppText variant="caption" color="secondaryText" maxScale={1.5}>
        {label}
      </AppText>
      <AppText variant="heading">{value}</AppText>
    </View>
  );
}

interface GradeCardProps {
  readonly grade: Grade;
  readonly localDate: LocalDate;
  readonly previousCheck: DatedScore | null;
}

export function GradeCard({ grade, localDate, previousCheck }: GradeCardProps): ReactElement {
  const { hasLargeText } = useTheme();
  const { letter, score, headAngleDeg, trunkAngleDeg } = grade;
  const change = (
    <AppText variant="bodyStrong">
      {describeChangeSince(previousCheck, { localDate, score })}
    </AppText>
  );
  return (
    <Card style={styles.card}>
      {hasLargeText && change}
      <View style={styles.row}>
        <GradeBadge letter={letter} size="large" />
        <View style={styles.summary}>
          {!hasLargeText && change}
          <AppText variant="heading">
            {score}
            <AppText variant="caption" color="secondaryText" maxScale={1.5}>
              {` out of ${MAX_SCORE}`}
            </AppText>
          </AppText>
        </View>
      </View>
      <Divider />
      <View style={styles.row}>
        <Angle label="Head angle" angleDeg={headAngleDeg} />
        <Angle label="Trunk angle" angleDeg={trunkAngleDeg} />
      </View>
      <AppText variant="caption" color="secondaryText">
        {getPostureTip(grade)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  summary: { flex: 1 },
  angle: { flex: 1 },
});
