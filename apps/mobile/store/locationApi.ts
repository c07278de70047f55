import { calculateDistanceMeters, type Coordinates } from '@cocuyo/core';
import type { PermissionStatus } from '../services/device/permission';
import { api } from './api';
import type { StoreDependencies } from './storeDependencies';

// A smaller change is GPS noise, which would reload every list that is sorted by distance.
const MIN_MOVEMENT_METERS = 100;

function isSamePosition(previous: Coordinates | null, next: Coordinates | null): boolean {
  return previous && next ? calculateDistanceMeters(previous, next) < MIN_MOVEMENT_METERS : false;
}

/** These read the device. As queries, screens share them and they refresh on foreground. */
export const locationApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLocationPermission: build.query<PermissionStatus, void>({
      queryFn: async (_argument, { extra }) => ({
        data: await (extra as StoreDependencies).services.location.getPermission(),
      }),
    }),
    getPosition: build.query<{ coordinates: Coordinates | null }, void>({
      queryFn: async (_argument, { extra }) => ({
        data: {
          coordinates: await (extra as StoreDependencies).services.location.getCoordinates(),
        },
      }),
      merge: (previous, next) =>
        isSamePosition(previous.coordinates, next.coordinates) ? previous : next,
    }),
  }),
});

export const { useGetLocationPermissionQuery, useGetPositionQuery } = locationApi;
