import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { maps } from './maps';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));

it('is available only on iOS without a Google Maps key', () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: false };

  expect(maps.isAvailable()).toBe(Platform.OS === 'ios');
});

it('is available with a Google Maps key', () => {
  Constants.expoConfig.extra = { hasGoogleMapsKey: true };

  expect(maps.isAvailable()).toBe(true);
});

it("gives a pin its venue's name as the title", () => {
  const coordinates = { lat: 4.6, lng: -74.1 };

  render(
    <maps.MapView
      initialRegion={{ ...coordinates, spanDegrees: 0.1 }}
      markers={[{ ...coordinates, id: '1', name: 'La Tumbadora' }]}
      colorScheme="light"
    />,
  );

  expect(screen.UNSAFE_getByType('Marker').props.title).toBe('La Tumbadora');
});
