import { act } from '@testing-library/react-native';

export function createTestLinks() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Delivers `url` to the running app, as the system does when the user taps a link. */
    openLink: (url) => act(async () => listeners.forEach((listener) => listener(url))),
  };
}
