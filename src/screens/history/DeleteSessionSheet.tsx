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
  return (
    <ConfirmSheet
      title="Delete this session?"
      message={`The ${time} session on ${formatDate(session.localDate, 'long')} will be deleted for good.`}
      confirmLabel="Delete session"
      onConfirm={() => {
        if (history.sessions.deleteSession(session)) onClose();
      }}
      onCancel={onClose}
    >
      {streakAfter !== streak && (
        <Card fill="peachTint" style={styles.warning}>
          {!hasLargeText && <Icon icon={Flame} color="accentText" />}
          <AppText variant="bodyStrong" style={styles.warningText}>
            {`Your streak will change from ${streak} to ${formatCount(streakAfter, 'workday')}.`}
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
