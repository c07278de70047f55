import type { ComponentType, ReactNode } from 'react';
import { AppRoot } from './AppRoot';
import { startNotifications } from './notifications/startNotifications';
import type { Services } from './services/device';
import { createStore } from './store/createStore';

const routes = require.context('./app', true, /\.tsx?$/);

/** Returns the root component. Each entry point supplies its own `services`. */
export function createApp(services: Services): ComponentType {
  const store = createStore(services);
  startNotifications(store, services);
  return function App(): ReactNode {
    return <AppRoot services={services} store={store} routes={routes} />;
  };
}
