import { setupListeners } from '@reduxjs/toolkit/query/react';
import { AppState } from 'react-native';
import type { Network } from '../services/device/network';
import { api } from './api';
import { connectivityChanged } from './connectivitySlice';
import type { AppStore } from './createStore';
import { observeState } from './observeState';
import { sendQueuedRevocations } from './sessionRevocation';

const OFFLINE_PROBE_INTERVAL_MS = 5_000;
// Keeps a flapping connection from refetching in a tight loop.
const RECONNECT_DEBOUNCE_MS = 1_000;

/** Goes offline when the link drops, and probes the API until it answers again. */
export function monitorConnectivity(store: AppStore, network: Network): () => void {
  function probeApi(): void {
    if (store.getState().connectivity.isOnline || AppState.currentState === 'background') return;
    void store.dispatch(
      api.endpoints.getHealth.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
  }

  const probeTimer = setInterval(probeApi, OFFLINE_PROBE_INTERVAL_MS);
  const unsubscribe = network.subscribe((isConnected) => {
    if (isConnected) probeApi();
    else store.dispatch(connectivityChanged('offline'));
  });

  return () => {
    clearInterval(probeTimer);
    unsubscribe();
  };
}

/** Refetches every subscribed query on foreground and on reconnect. */
export function registerSyncTriggers(store: AppStore): () => void {
  return setupListeners(
    store.dispatch,
    (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

      function handleReconnect(): void {
        dispatch(onOnline());
        void store.dispatch(sendQueuedRevocations());
      }

      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        dispatch(appState === 'active' ? onFocus() : onFocusLost());
      });
      const stopObserving = observeState(
        store,
        (state) => state.connectivity.isOnline,
        (isOnline) => {
          clearTimeout(reconnectTimer);
          if (isOnline) reconnectTimer = setTimeout(handleReconnect, RECONNECT_DEBOUNCE_MS);
          else dispatch(onOffline());
        },
      );

      return () => {
        clearTimeout(reconnectTimer);
        appStateSubscription.remove();
        stopObserving();
      };
    },
  );
}
