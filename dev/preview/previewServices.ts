import type { Services } from '@cocuyo/mobile/services/device';
import { clock } from '@cocuyo/mobile/services/device/clock';
import { crypto } from '@cocuyo/mobile/services/device/crypto';
import { localization } from '@cocuyo/mobile/services/device/localization';
import Constants from 'expo-constants';
import { fakeBrowser } from './fakes/fakeBrowser';
import { fakeCamera } from './fakes/fakeCamera';
import { fakeDisplay } from './fakes/fakeDisplay';
import { fakeNetwork } from './fakes/fakeNetwork';
import { fakeKeyValueStore, fakeSecureStore } from './fakes/fakeStores';

const DEFAULT_API_BASE_URL = `http://${location.hostname}:3000`;

export const previewServices: Services = {
  // The local storage entry lets one running preview serve browsers that use different APIs.
  apiBaseUrl:
    localStorage.getItem('apiBaseUrl') ??
    Constants.expoConfig?.extra?.apiBaseUrl ??
    DEFAULT_API_BASE_URL,
  browser: fakeBrowser,
  camera: fakeCamera,
  clock,
  crypto,
  display: fakeDisplay,
  haptics: { playResult: () => undefined, playSelection: () => undefined },
  keyValueStore: fakeKeyValueStore,
  localization,
  network: fakeNetwork,
  secureStore: fakeSecureStore,
};
