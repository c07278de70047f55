import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { ServicesContext } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeContext';
import type { Services } from './services/device';
import type { AppStore } from './store/createStore';

interface AppRootProps {
  services: Services;
  store: AppStore;
  routes: ComponentProps<typeof ExpoRoot>['context'];
  /** Defaults to the link that launched the app. */
  initialUrl?: string;
}

export function AppRoot({ services, store, routes, initialUrl }: AppRootProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <ExpoRoot context={routes} location={initialUrl} wrapper={ThemeProvider} />
      </StoreProvider>
    </ServicesContext>
  );
}
