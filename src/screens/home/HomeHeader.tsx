import { useNavigation } from '@react-navigation/native';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { formatDate } from '../../domain/formatting';
import { SPACING } from '../../theme/metrics';
import { useStores } from '../appContext';

function getGreeting(minute: number): string {
  if (minute < 12 * 60) return 'Good morning';
  return minute < 18 * 60 ? 'Good afternoon' : 'Good evening';
}

export function HomeHeader(): ReactElement {
  const navigation = useNavigation();
  const { now } = useSnapshot(useStores().clock.state);
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText variant="caption" color="secondaryText" maxScale={1.5}>
          {formatDate(now.date, 'long')}
        </AppText>
        <AppText role="heading" variant="title">
          {getGreeting(now.minute)}
        </AppText>
      </View>
      <IconButton
        label="Settings"
        icon={Settings2}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  texts: { flex: 1 },
});
