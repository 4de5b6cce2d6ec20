import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState, useSyncExternalStore } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSnapshot } from 'valtio';

import { AppNavigation } from './navigation/AppNavigation';
import { AppContext } from './screens/appContext';
import { LaunchErrorScreen } from './screens/launchError/LaunchErrorScreen';
import type { AppServices } from './services/appServices';
import { createLaunchStore } from './stores/launchStore';
import { FONT_FILES } from './theme/fonts';
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProps {
  readonly services: AppServices;
}

/** Keeps the database and the stores open while it is mounted. */
function AppContent({ services }: AppProps): ReactElement | null {
  const [launchStore] = useState(() => createLaunchStore(services));
  const { stores, problem } = useSnapshot(launchStore.state, { sync: true });

  useEffect(() => {
    services.system.hideSplashScreen();
    launchStore.launch();
    return launchStore.dispose;
  }, [launchStore, services]);

  if (problem) return <LaunchErrorScreen problem={problem} onRetry={launchStore.launch} />;
  if (!stores) return null;
  return (
    <AppContext value={{ stores, services }}>
      <AppNavigation />
    </AppContext>
  );
}

export function App({ services }: AppProps): ReactElement | null {
  const { system, SafeAreaProvider } = services;
  const preferences = useSyncExternalStore(system.subscribeToPreferences, system.getPreferences);
  const isDark = useColorScheme() === 'dark';
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  // After a font error the system font is better than a splash screen that never ends.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider {...preferences} isDark={isDark}>
          <StatusBar style="auto" />
          <ErrorBoundary
            onError={system.logError}
            fallbackRender={({ resetErrorBoundary }) => (
              <LaunchErrorScreen problem="unexpected" onRetry={resetErrorBoundary} />
            )}
          >
            <AppContent services={services} />
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
