import { type Coordinates, HOUR_MS, MINUTE_MS } from '@cocuyo/core';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { type PermissionAdapter, toPermissionStatus } from './permission';

const RECENT_POSITION_AGE_MS = 2 * MINUTE_MS;
const POSITION_TIMEOUT_MS = 5_000;

export interface Location extends PermissionAdapter {
  /** Resolves to `null` if location services are off or no position arrives in time. */
  getCoordinates(): Promise<Coordinates | null>;
}

// expo-location has no timeout, and a position can take minutes indoors.
function requestPosition(): Promise<LocationObject | null> {
  return Promise.race([
    // Closing Android's dialog returns the app to the foreground, which would request again.
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false }),
    new Promise<null>((resolve) => setTimeout(() => resolve(null), POSITION_TIMEOUT_MS)),
  ]);
}

async function readCoordinates(): Promise<Coordinates | null> {
  const position =
    (await getLastKnownPositionAsync({ maxAge: RECENT_POSITION_AGE_MS })) ??
    (await requestPosition()) ??
    (await getLastKnownPositionAsync({ maxAge: HOUR_MS }));
  return position && { lat: position.coords.latitude, lng: position.coords.longitude };
}

export const location: Location = {
  getPermission: () => getForegroundPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => requestForegroundPermissionsAsync().then(toPermissionStatus),
  getCoordinates: () => readCoordinates().catch(() => null),
};
