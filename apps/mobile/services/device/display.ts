import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Appearance, Platform, type View } from 'react-native';
import type { ColorScheme } from '../../constants/theme';
import { createSerialQueue } from '../serialQueue';

export interface Display {
  /** Keeps the screen awake at full brightness until the returned function is called. */
  acquireFullBrightness(): () => void;
  /** Keeps the screen awake until the returned function is called. */
  acquireWakeLock(): () => void;
  /** Applies the app's theme to native views such as the keyboard and pickers. */
  setColorScheme(colorScheme: ColorScheme | 'system'): void;
  moveScreenReaderFocus(view: View): void;
}

// Serialized, so that a quick release and acquire cannot record full brightness as the original.
const enqueueTask = createSerialQueue();
let holderCount = 0;
let originalBrightness = 1;
let wakeLockCount = 0;

async function maximizeBrightness(): Promise<void> {
  // Android needs no saved value, and reading it there throws on phones that lack a hidden setting.
  if (Platform.OS === 'ios') originalBrightness = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

async function restoreBrightness(): Promise<void> {
  // Android overrides the activity's brightness only; iOS changes the system's value.
  await (Platform.OS === 'android'
    ? Brightness.restoreSystemBrightnessAsync()
    : Brightness.setBrightnessAsync(originalBrightness));
}

function acquireWakeLock(): () => void {
  // The native side keeps a set of tags, so a shared tag would let one holder release them all.
  wakeLockCount += 1;
  const tag = `wake-lock-${wakeLockCount}`;
  enqueueTask(() => activateKeepAwakeAsync(tag)).catch(console.warn);
  return () => {
    enqueueTask(() => deactivateKeepAwake(tag)).catch(console.warn);
  };
}

export const display: Display = {
  acquireFullBrightness() {
    const releaseWakeLock = acquireWakeLock();
    holderCount += 1;
    if (holderCount === 1) enqueueTask(maximizeBrightness).catch(console.warn);
    return () => {
      holderCount -= 1;
      if (holderCount === 0) enqueueTask(restoreBrightness).catch(console.warn);
      releaseWakeLock();
    };
  },
  acquireWakeLock,
  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
  },
  moveScreenReaderFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
