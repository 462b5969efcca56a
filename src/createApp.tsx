import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentProps } from 'react';
import { ServicesContext } from './context/services';
import type { Services } from './services/services';

/** The root component, on the services of wherever it runs. */
export function createApp(services: Services, routes: ComponentProps<typeof ExpoRoot>['context']) {
  void preventAutoHideAsync();
  services.files.sweep?.();
  return function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  };
}
