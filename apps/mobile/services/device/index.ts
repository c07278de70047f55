import Constants from 'expo-constants';
import { createPollingPushService } from '../push/pollingPushService';
import { appleSignIn } from './appleSignIn';
import { backgroundTask } from './backgroundTask';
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
import { notifier } from './notifier';
import { secureStore } from './secureStore';
import { share } from './share';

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
  notifier,
  push: createPollingPushService(backgroundTask),
  secureStore,
  share,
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
