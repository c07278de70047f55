import { createApp } from '@cocuyo/mobile/createApp';
import { createDeviceServices, getConfiguredApiBaseUrl } from '@cocuyo/mobile/services/device';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { createFakeIdentityProviders } from './fakeIdentityProviders';
import { FakePushService } from './FakePushService';

const DEV_API_PORT = 3000;

// The dev API runs on the computer that serves the bundle.
const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
const apiBaseUrl = getConfiguredApiBaseUrl() ?? `http://${metroHostname}:${DEV_API_PORT}`;

const deviceServices = createDeviceServices(apiBaseUrl);
const push = new FakePushService(deviceServices.push);

void registerDevMenuItems([
  { name: 'Push: gift received', callback: () => void push.emitGiftReceived() },
  { name: 'Push: reservation confirmed', callback: () => void push.emitReservationConfirmed() },
]);

registerRootComponent(
  createApp({
    ...deviceServices,
    push,
    // The dev server trusts only its own signing keys.
    identityProviders: createFakeIdentityProviders(apiBaseUrl),
  }),
);
