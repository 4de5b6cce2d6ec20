import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { SlotMark } from '../../domain/progress/slotMarks';
import type { Colors } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { useTimeFormatter } from '../../theme/useTimeFormatter';

function getMarkStyle(status: SlotMark['status'], colors: Colors): ViewStyle {
  switch (status) {
    case 'done':
      return { backgroundColor: colors.success };
    case 'missed':
      return { backgroundColor: colors.border };
    case 'due':
      return { backgroundColor: colors.peachTint };
    case 'next':
      return { borderWidth: 2.5, borderColor: colors.accent };
    case 'upcoming':
      return { borderWidth: 1.5, borderColor: colors.track };
  }
}

export function SlotMarkView({ slotMinute, status, completedCount }: SlotMark): ReactElement {
  const { colors } = useTheme();
  const formatTime = useTimeFormatter();
  const description = completedCount > 1 ? `${completedCount} done` : status;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatTime(slotMinute)}: ${description}`}
      style={[styles.mark, getMarkStyle(status, colors)]}
    >
      {status === 'due' && <Icon icon={Bell} color="accentText" size={14} />}
      {status === 'missed' && <Icon icon={Minus} color="secondaryText" size={12} />}
      {completedCount === 1 && <Icon icon={Check} color="onSuccess" size={14} strokeWidth={2.5} />}
      {completedCount > 1 && (
        <AppText variant="captionStrong" color="onSuccess" maxScale={1}>
          {completedCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { height: 30, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
});
