import type { Display } from '@cocuyo/mobile/services/device/display';
import { publishDisplayedQrCode } from './displayedQrCode';

const PUBLISH_INTERVAL_MS = 1_000;

export const fakeDisplay: Display = {
  // The app asks for full brightness exactly while it shows a QR code.
  acquireFullBrightness() {
    const timer = setInterval(publishDisplayedQrCode, PUBLISH_INTERVAL_MS);
    return () => clearInterval(timer);
  },
  acquireWakeLock: () => () => undefined,
  moveScreenReaderFocus: () => undefined,
  setColorScheme(colorScheme) {
    document.documentElement.style.colorScheme =
      colorScheme === 'system' ? 'light dark' : colorScheme;
  },
};
