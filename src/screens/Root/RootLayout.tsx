import { useFonts } from 'expo-font';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { OverlayHost } from '../../components/layout/OverlayHost';
import { useServices } from '../../context/services';
import { StorageProvider } from '../../context/storage';
import { fontFiles } from '../../theme';
import { AppFrame } from './components/AppFrame';
import { Failure } from './components/Failure';
import { Unopened } from './components/Unopened';
import { useLaunch } from './hooks/useLaunch';

/** Holds the splash until the fonts and the logbook are ready, then shows the routes. */
export function RootLayout() {
  const { shell } = useServices();
  const [hasFonts, fontError] = useFonts(fontFiles);
  const animation = useReducedMotion() ? 'none' : 'default';
  const { launch, relaunch } = useLaunch();
  const isReady = (hasFonts || fontError !== null) && launch.status !== 'opening';

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppFrame>
      {launch.status === 'open' ? (
        <StorageProvider database={launch.database} logbook={launch.logbook} relaunch={relaunch}>
          <OverlayHost>
            <Stack screenOptions={{ headerShown: false, animation, presentation: shell.presentation }} />
          </OverlayHost>
        </StorageProvider>
      ) : (
        <Unopened cause={launch.status} relaunch={relaunch} />
      )}
    </AppFrame>
  );
}

/** Shown in place of the app when a screen fails to draw. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <AppFrame>
      <Failure cause="crash" onRetry={retry} />
    </AppFrame>
  );
}
