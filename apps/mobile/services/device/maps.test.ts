import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { maps } from './maps';

jest.mock('react-native-maps', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: {} }));

it('is available only on iOS without a Google Maps key', () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: false };

  expect(maps.isAvailable()).toBe(Platform.OS === 'ios');
});

it('is available with a Google Maps key', () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: true };

  expect(maps.isAvailable()).toBe(true);
});
