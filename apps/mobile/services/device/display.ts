import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, Platform } from 'react-native';
import type { ColorScheme } from '../../constants/theme';
import { createSerialQueue } from '../serialQueue';

export interface Display {
  /** Keeps the screen awake at full brightness until the returned function is called. */
  acquireFullBrightness(): () => void;
  /** Keeps the screen awake until the returned function is called. */
  acquireWakeLock(): () => void;
  /** Applies the app's theme to native views such as the keyboard and pickers. */
  setColorScheme(colorScheme: ColorScheme | 'system'): void;
}

const KEEP_AWAKE_TAG = 'full-brightness';
const WAKE_LOCK_TAG = 'wake-lock';

// Serialized, so that a quick release and acquire cannot record full brightness as the original.
const enqueueTask = createSerialQueue();
let holderCount = 0;
let originalBrightness = 1;

async function maximizeBrightness(): Promise<void> {
  originalBrightness = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
  await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
}

async function restoreBrightness(): Promise<void> {
  // Android overrides the activity's brightness only; iOS changes the system's value.
  await (Platform.OS === 'android'
    ? Brightness.restoreSystemBrightnessAsync()
    : Brightness.setBrightnessAsync(originalBrightness));
  await deactivateKeepAwake(KEEP_AWAKE_TAG);
}

export const display: Display = {
  acquireFullBrightness() {
    holderCount += 1;
    if (holderCount === 1) enqueueTask(maximizeBrightness).catch(console.warn);
    return () => {
      holderCount -= 1;
      if (holderCount === 0) enqueueTask(restoreBrightness).catch(console.warn);
    };
  },
  acquireWakeLock() {
    enqueueTask(() => activateKeepAwakeAsync(WAKE_LOCK_TAG)).catch(console.warn);
    return () => {
      enqueueTask(() => deactivateKeepAwake(WAKE_LOCK_TAG)).catch(console.warn);
    };
  },
  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
  },
};
