import { addEventListener, getInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

export interface Links {
  /** Reports the link that launched the app, if any, and then each later one. */
  subscribe(onLink: (url: string) => void): () => void;
}

// These are the sources that expo-router reads on each platform.
async function getLaunchUrl(): Promise<string | null> {
  return Platform.OS === 'ios' ? getLinkingURL() : getInitialURL();
}

export const links: Links = {
  subscribe(onLink) {
    void getLaunchUrl().then((url) => url && onLink(url));
    const subscription = addEventListener('url', ({ url }) => onLink(url));
    return () => subscription.remove();
  },
};
