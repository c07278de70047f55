import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';
import { display } from './display';

const mockScreen = { brightness: 0.3, keepAwakeTags: new Set() };

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(async () => mockScreen.brightness),
  setBrightnessAsync: jest.fn(async (brightness) => (mockScreen.brightness = brightness)),
  restoreSystemBrightnessAsync: async () => (mockScreen.brightness = 0.3),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockScreen.keepAwakeTags.add(tag),
  deactivateKeepAwake: async (tag) => mockScreen.keepAwakeTags.delete(tag),
}));

function waitForNativeCalls() {
  return new Promise((resolve) => setTimeout(resolve));
}

it('stays at full brightness while one of two holders remains', async () => {
  const releaseFirst = display.acquireFullBrightness();
  const releaseSecond = display.acquireFullBrightness();

  releaseFirst();
  await waitForNativeCalls();

  expect(mockScreen.brightness).toBe(1);
  releaseSecond();
});

it('restores a brightness of 0.3 after a quick release and a second acquisition', async () => {
  const releaseFirst = display.acquireFullBrightness();
  releaseFirst();
  const releaseSecond = display.acquireFullBrightness();
  releaseSecond();
  await waitForNativeCalls();

  expect(mockScreen.brightness).toBe(0.3);
});

it('reads the brightness only on iOS, because reading it can throw on Android', async () => {
  Brightness.getBrightnessAsync.mockClear();

  const release = display.acquireFullBrightness();
  await waitForNativeCalls();

  expect(Brightness.getBrightnessAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  release();
});

it('keeps the screen awake when the brightness cannot be set', async () => {
  await waitForNativeCalls();
  Brightness.setBrightnessAsync.mockRejectedValueOnce(new Error('Brightness is unavailable'));
  jest.spyOn(console, 'warn').mockImplementation();

  const release = display.acquireFullBrightness();
  await waitForNativeCalls();

  expect(mockScreen.keepAwakeTags.size).toBe(1);
  release();
});

it('keeps the screen awake while one of two wake locks remains', async () => {
  const releaseFirst = display.acquireWakeLock();
  const releaseSecond = display.acquireWakeLock();

  releaseFirst();
  await waitForNativeCalls();

  expect(mockScreen.keepAwakeTags.size).toBe(1);
  releaseSecond();
});
