import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';
import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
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
