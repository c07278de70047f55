import { registerRootComponent } from 'expo';
import { createApp } from './createApp';
import { createDeviceServices, getConfiguredApiBaseUrl } from './services/device';

const apiBaseUrl = getConfiguredApiBaseUrl();
if (!apiBaseUrl) {
  throw new Error('API_BASE_URL must be set when the app is built');
}

registerRootComponent(createApp(createDeviceServices(apiBaseUrl)));
