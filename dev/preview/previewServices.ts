import type { Services } from '@cocuyo/mobile/services/device';
import { clock } from '@cocuyo/mobile/services/device/clock';
import { crypto } from '@cocuyo/mobile/services/device/crypto';
import { localization } from '@cocuyo/mobile/services/device/localization';
import Constants from 'expo-constants';
import { createFakeIdentityProviders } from '../mobile/fakeIdentityProviders';
import { fakeBiometrics } from './fakes/fakeBiometrics';
import { fakeBrowser } from './fakes/fakeBrowser';
import { fakeCamera } from './fakes/fakeCamera';
import { fakeDateTimePicker } from './fakes/fakeDateTimePicker';
import { fakeDisplay } from './fakes/fakeDisplay';
import { fakeLocation } from './fakes/fakeLocation';
import { fakeMaps } from './fakes/fakeMaps';
import { fakeNetwork } from './fakes/fakeNetwork';
import { fakeNotifier, fakePush } from './fakes/fakeNotifications';
import { fakeShare } from './fakes/fakeShare';
import { fakeEncryptedStore, fakeKeyValueStore, fakeSecureStore } from './fakes/fakeStores';

const DEFAULT_API_BASE_URL = `http://${location.hostname}:3000`;

// The local storage entry lets one running preview serve browsers that use different APIs.
const apiBaseUrl =
  localStorage.getItem('apiBaseUrl') ??
  Constants.expoConfig?.extra?.apiBaseUrl ??
  DEFAULT_API_BASE_URL;

export const previewServices: Services = {
  apiBaseUrl,
  biometrics: fakeBiometrics,
  browser: fakeBrowser,
  camera: fakeCamera,
  clock,
  crypto,
  dateTimePicker: fakeDateTimePicker,
  display: fakeDisplay,
  encryptedStore: fakeEncryptedStore,
  haptics: { playResult: () => undefined, playSelection: () => undefined },
  identityProviders: createFakeIdentityProviders(apiBaseUrl),
  keyValueStore: fakeKeyValueStore,
  links: { subscribe: () => () => undefined },
  localization,
  location: fakeLocation,
  maps: fakeMaps,
  network: fakeNetwork,
  notifier: fakeNotifier,
  push: fakePush,
  secureStore: fakeSecureStore,
  share: fakeShare,
};
