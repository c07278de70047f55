import type { ComponentType, ReactNode } from 'react';
import { AppRoot } from './AppRoot';
import type { Services } from './services/device';

const routes = require.context('./app', true, /\.tsx?$/);

/** Returns the root component. Each entry point supplies its own `services`. */
export function createApp(services: Services): ComponentType {
  return function App(): ReactNode {
    return <AppRoot services={services} routes={routes} />;
  };
}
