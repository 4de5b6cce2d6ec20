import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Icon } from '../../components/Icon';
import { formatCount, formatDate } from '../../domain/formatting';
import type { Session } from '../../domain/session/session';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useTimeFormatter } from '../../theme/useTimeFormatter';
import { useStores } from '../appContext';

export interface SessionDeletion {
  readonly session: Session;
  readonly streakAfter: number;
}

interface DeleteSessionSheetProps extends SessionDeletion {
  readonly onClose: () => void;
}

export function DeleteSessionSheet(props: DeleteSessionSheetProps): ReactElement {
  const { session, streakAfter, onClose } = props;
  const { history, progress } = useStores();
  const { hasLargeText } = useTheme();
  const streak = useSnapshot(progress.state).streaks.current;
  const time = useTimeFormatter()(session.startMinute);
  const message = `The ${time} reset on ${formatDate(session.localDate, 'long')} will be deleted for good.`;
  const warning = `Your streak will change from ${streak} to ${formatCount(streakAfter, 'workday')}.`;
  const changesStreak = streakAfter !== streak;
  return (
    <ConfirmSheet
      title="Delete this reset?"
      // Large text would push a warning below the message out of view.
      message={changesStreak && hasLargeText ? `${warning} ${message}` : message}
      confirmLabel="Delete reset"
      onConfirm={() => {
        if (history.sessions.deleteSession(session)) onClose();
      }}
      onCancel={onClose}
    >
      {changesStreak && !hasLargeText && (
        <Card fill="peachTint" style={styles.warning}>
          <Icon icon={Flame} color="accentText" />
          <AppText variant="bodyStrong" style={styles.warningText}>
            {warning}
          </AppText>
        </Card>
      )}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    borderRadius: RADII.small,
  },
  warningText: { flex: 1 },
});
