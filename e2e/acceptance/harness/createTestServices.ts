import { createHash, randomUUID } from 'node:crypto';
import { FakePushService } from '../../../dev/mobile/FakePushService';
import {
  createMemoryEncryptedStore,
  createMemoryKeyValueStore,
  createMemorySecureStore,
} from './fakes/memoryStores';
import { createTestCamera } from './fakes/testCamera';
import {
  createTestLocation,
  createTestMaps,
  testDateTimePicker,
} from './fakes/testExploreServices';
import { createTestIdentityProvider } from './fakes/testIdentityProvider';
import { createTestLinks } from './fakes/testLinks';
import { createTestNotifier } from './fakes/testNotifier';

export const testCrypto = {
  createUuid: randomUUID,
  digestSha256: async (bytes) =>
    Uint8Array.from(createHash('sha256').update(bytes).digest()).buffer,
};

function createTestDisplay() {
  return {
    fullBrightnessHolderCount: 0,
    moveScreenReaderFocus: () => undefined,
    setColorScheme: jest.fn(),
    acquireWakeLock: jest.fn(() => jest.fn()),
    acquireFullBrightness() {
      this.fullBrightnessHolderCount += 1;
      return () => {
        this.fullBrightnessHolderCount -= 1;
      };
    },
  };
}

/** Returns a stand-in for each adapter of apps/mobile/services/device. */
export function createTestServices({ network, clock }) {
  return {
    apiBaseUrl: network.url,
    biometrics: {
      getKind: jest.fn().mockResolvedValue(null),
      confirmOwner: jest.fn().mockResolvedValue(false),
    },
    browser: {
      openPage: jest.fn().mockResolvedValue(undefined),
      openPaymentPage: jest.fn().mockResolvedValue(undefined),
    },
    camera: createTestCamera(),
    clock,
    crypto: testCrypto,
    dateTimePicker: testDateTimePicker,
    display: createTestDisplay(),
    encryptedStore: createMemoryEncryptedStore(),
    haptics: { playResult: jest.fn(), playSelection: jest.fn() },
    identityProviders: {
      apple: createTestIdentityProvider('Continue with Apple'),
      google: createTestIdentityProvider('Continue with Google'),
    },
    keyValueStore: createMemoryKeyValueStore(),
    links: createTestLinks(),
    localization: { languageCode: 'en' },
    location: createTestLocation(),
    maps: createTestMaps(),
    network,
    notifier: createTestNotifier(),
    push: new FakePushService(),
    secureStore: createMemorySecureStore(),
    share: { shareText: jest.fn().mockResolvedValue(undefined) },
  };
}
