import {
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.useFakeTimers();

beforeEach(() => {
  jest.mocked(getLastKnownPositionAsync).mockResolvedValue(null);
  jest.mocked(getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));
});

it('uses a recent position without waiting for a new one', async () => {
  const coords = { latitude: 4.6, longitude: -74.1 };
  jest.mocked(getLastKnownPositionAsync).mockResolvedValue({ coords });

  expect(await location.getCoordinates()).toEqual({ lat: 4.6, lng: -74.1 });
});

it('resolves to null after 5 seconds without a position', async () => {
  const result = location.getCoordinates();

  await jest.advanceTimersByTimeAsync(5_000);

  expect(await result).toBeNull();
});

it('resolves to null when location services are off', async () => {
  jest.mocked(getCurrentPositionAsync).mockRejectedValue(new Error('Location is unavailable'));

  expect(await location.getCoordinates()).toBeNull();
});

it.each([
  ['denied', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
])('reports the permission as %s for %j', async (expectedStatus, response) => {
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue(response);

  expect(await location.requestPermission()).toBe(expectedStatus);
});
