import NetInfo from '@react-native-community/netinfo';

export interface Network {
  /** Reports whether the phone has a link, which does not imply that the API is reachable. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

// The app probes its own API, so NetInfo's request to a third-party host is unnecessary.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
