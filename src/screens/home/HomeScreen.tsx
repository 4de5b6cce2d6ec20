import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useStores } from '../appContext';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { session } = useStores();
  return (
    <Screen>
      <Button label="Start reset now" onPress={() => session.start(null)} />
      <Button label="Posture check" onPress={() => navigation.navigate('Capture')} />
      <Button label="History" onPress={() => navigation.navigate('History')} />
      <Button label="Weekly card" onPress={() => navigation.navigate('WeeklyCard')} />
      <Button label="Settings" onPress={() => navigation.navigate('Settings')} />
    </Screen>
  );
}
