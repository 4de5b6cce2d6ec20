import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCHEDULE_PROBLEM_MESSAGES, type ScheduleProblem } from '../../domain/schedule/schedule';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { ScheduleFeedback } from './scheduleFeedback';

interface ProblemMessageProps {
  readonly problem: ScheduleProblem;
  readonly feedback: ScheduleFeedback;
}

/** Shows and announces why a schedule cannot be saved. */
export function ProblemMessage({ problem, feedback }: ProblemMessageProps): ReactElement {
  const message = SCHEDULE_PROBLEM_MESSAGES[problem];
  useEffect(() => feedback.announce(message), [feedback, message]);
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon icon={CircleAlert} color="accentText" size={18} />
      <AppText variant="captionStrong" color="accentText" maxScale={1.4} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  message: { flex: 1 },
});
