import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ToastHost } from '../components/ToastHost';
import { useTheme } from '../theme/ThemeProvider';
import { RootStack } from './RootStack';
import type { RootStackParamList } from './routes';
import { useOpenSession } from './useOpenSession';
import { useShowToasts } from './useShowToasts';

export function AppNavigation(): ReactElement {
  const { colors, isDark } = useTheme();
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useOpenSession(navigation, isReady);
  useShowToasts();

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <>
      <NavigationContainer
        ref={navigation}
        theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
        onReady={() => setIsReady(true)}
      >
        <RootStack />
      </NavigationContainer>
      <ToastHost />
    </>
  );
}
