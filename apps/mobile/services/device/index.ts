import Constants from 'expo-constants';
import { appleSignIn } from './appleSignIn';
import { biometrics } from './biometrics';
import { browser } from './browser';
import { camera } from './camera';
import { clock } from './clock';
import { crypto } from './crypto';
import { dateTimePicker } from './dateTimePicker';
import { display } from './display';
import { googleSignIn } from './googleSignIn';
import { encryptedStore } from './encryptedStore';
import { haptics } from './haptics';
import { keyValueStore } from './keyValueStore';
import { links } from './links';
import { localization } from './localization';
import { location } from './location';
import { maps } from './maps';
import { network } from './network';
import { secureStore } from './secureStore';

const DEVICE_ADAPTERS = {
  biometrics,
  browser,
  camera,
  clock,
  crypto,
  dateTimePicker,
  display,
  encryptedStore,
  haptics,
  identityProviders: { apple: appleSignIn, google: googleSignIn },
  keyValueStore,
  links,
  localization,
  location,
  maps,
  network,
  secureStore,
};

/** Everything that the app takes from its environment. */
export type Services = typeof DEVICE_ADAPTERS & { apiBaseUrl: string };

export function createDeviceServices(apiBaseUrl: string): Services {
  return { ...DEVICE_ADAPTERS, apiBaseUrl };
}

/** Returns the value that `API_BASE_URL` had at build time. */
export function getConfiguredApiBaseUrl(): string | undefined {
  return Constants.expoConfig?.extra?.apiBaseUrl;
}
