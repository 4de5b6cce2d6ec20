import ChartPie from 'lucide-react-native/icons/chart-pie';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { formatCount, formatDate } from '../../domain/formatting';
import { getFinalStatus, type Session } from '../../domain/session/session';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useTimeFormatter } from '../../theme/useTimeFormatter';
import { DeletableRow } from './DeletableRow';

const STATUS_STYLES = {
  completed: { name: 'Completed', icon: Check, color: 'success', fill: 'mintTint' },
  partial: { name: 'Partial', icon: ChartPie, color: 'warningText', fill: 'sandTint' },
  abandoned: { name: 'Abandoned', icon: Minus, color: 'secondaryText', fill: 'track' },
} as const;

interface SessionRowProps {
  readonly session: Session;
  readonly isEditing: boolean;
  readonly onDelete: (session: Session) => void;
}

export function SessionRow({ session, isEditing, onDelete }: SessionRowProps): ReactElement {
  const { colors, hasLargeText } = useTheme();
  const { localDate, startMinute, movesCompleted, secondsActive } = session;
  const { name, icon, color, fill } = STATUS_STYLES[getFinalStatus(movesCompleted)];
  const time = useTimeFormatter()(startMinute);
  const moves = formatCount(movesCompleted, 'move');
  return (
    <DeletableRow
      label={`${time}, ${name}, ${moves}, ${formatCount(secondsActive, 'second')}`}
      deleteLabel={`Delete the ${time} reset on ${formatDate(localDate, 'long')}`}
      isEditing={isEditing}
      onDelete={() => onDelete(session)}
    >
      {!(isEditing && hasLargeText) && (
        <View style={[styles.mark, { backgroundColor: colors[fill] }]}>
          <Icon icon={icon} color={color} size={18} strokeWidth={2.5} />
        </View>
      )}
      <View style={[styles.texts, hasLargeText && styles.stackedTexts]}>
        <View style={!hasLargeText && styles.status}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="secondaryText">
            {`${moves} · ${secondsActive} s`}
          </AppText>
        </View>
        <AppText color="secondaryText" style={styles.time}>
          {time}
        </AppText>
      </View>
    </DeletableRow>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 36,
    height: 36,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: SPACING.small },
  stackedTexts: { flexDirection: 'column-reverse', alignItems: 'stretch' },
  status: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
