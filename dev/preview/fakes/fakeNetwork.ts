import type { Network } from '@cocuyo/mobile/services/device/network';

/** Follows the Offline setting of the browser's developer tools. */
export const fakeNetwork: Network = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },
};
