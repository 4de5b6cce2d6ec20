import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { usePhotoFrameSize } from '../../components/posture/usePhotoFrameSize';
import { formatDate } from '../../domain/formatting';
import { describeScoreChange } from '../../domain/posture/scoreChange';
import { fitTorso } from '../../domain/posture/viewport';
import type { CheckWithPhoto } from '../../stores/posture/checkDetailStore';
import { RADII, SPACING } from '../../theme/metrics';
import { CheckPhoto } from './CheckPhoto';

function ComparedCheck({ check, photoUri }: CheckWithPhoto): ReactElement {
  const width = (usePhotoFrameSize().width - 2 * SPACING.medium - SPACING.gap) / 2;
  const viewport = fitTorso(check, check, { width, height: (width * 4) / 3 });
  return (
    <View style={{ width }}>
      <CheckPhoto check={check} photoUri={photoUri} viewport={viewport} radius={RADII.small} />
      <AppText variant="bodyStrong" maxScale={1.5} style={styles.score}>
        {`${check.letter} · ${check.score}`}
      </AppText>
      <AppText variant="caption" color="secondaryText" maxScale={1.35}>
        {formatDate(check.localDate, 'dayMonthYear')}
      </AppText>
    </View>
  );
}

interface FirstCheckComparisonProps {
  readonly first: CheckWithPhoto;
  readonly current: CheckWithPhoto;
}

export function FirstCheckComparison({ first, current }: FirstCheckComparisonProps): ReactElement {
  return (
    <Card>
      <AppText role="heading" variant="caption" color="secondaryText" maxScale={1.7}>
        Since your first check
      </AppText>
      <AppText variant="heading">
        {describeScoreChange(first.check.score, current.check.score)}
      </AppText>
      <View style={styles.photos}>
        <ComparedCheck {...first} />
        <ComparedCheck {...current} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', gap: SPACING.gap, marginTop: SPACING.gap },
  score: { marginTop: SPACING.small },
});
