import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSnapshot } from 'valtio';

import { useStores } from '../screens/appContext';
import type { RootStackParamList } from './routes';

/** Opens Session when a session starts, so that Home's button and a reminder share one path. */
export function useOpenSession(
  navigation: NavigationContainerRef<RootStackParamList>,
  isNavigationReady: boolean,
): void {
  const sessionId = useSnapshot(useStores().session.state).player?.sessionId;
  useEffect(() => {
    if (isNavigationReady && sessionId !== undefined) navigation.navigate('Session');
  }, [navigation, isNavigationReady, sessionId]);
}
