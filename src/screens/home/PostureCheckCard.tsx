import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../domain/formatting';
import { findNextCheckDate, isCheckDate } from '../../domain/posture/checkDays';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useStores } from '../appContext';

const APPEARANCES = {
  open: { fill: 'peachTint', icon: Camera, iconColor: 'accentText', iconFill: 'surface' },
  done: { fill: 'surface', icon: Check, iconColor: 'success', iconFill: 'mintTint' },
  locked: { fill: 'surface', icon: Lock, iconColor: 'secondaryText', iconFill: 'background' },
} as const;

export function PostureCheckCard(): ReactElement {
  const navigation = useNavigation();
  const { colors, hasLargeText } = useTheme();
  const { clock, progress } = useStores();
  const today = useSnapshot(clock.state).now.date;
  const isDone = useSnapshot(progress.state).latestCheck?.localDate === today;

  const openStatus = isDone ? 'done' : 'open';
  const status = isCheckDate(today) ? openStatus : 'locked';
  const { fill, icon, iconColor, iconFill } = APPEARANCES[status];
  const description = {
    open: 'Open today · about a minute',
    done: 'Done today · tap to retake',
    locked: `Next check: ${formatDate(findNextCheckDate(today), 'weekday')}`,
  }[status];

  return (
    <Touchable
      label={`Posture check, ${description}`}
      disabled={status === 'locked'}
      onPress={() => navigation.navigate('Capture')}
    >
      <Card fill={fill} style={styles.card}>
        {!hasLargeText && (
          <View style={[styles.iconDisc, { backgroundColor: colors[iconFill] }]}>
            <Icon icon={icon} color={iconColor} />
          </View>
        )}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">Posture check</AppText>
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        </View>
        {status !== 'locked' && <Icon icon={ChevronRight} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: 14 },
  iconDisc: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
});
