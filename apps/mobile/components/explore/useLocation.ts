import type { Coordinates } from '@cocuyo/core';
import { type Permission, useServices } from '../../hooks';
import { useGetLocationPermissionQuery, useGetPositionQuery } from '../../store/locationApi';

interface LocationState {
  permission: Permission;
  /** `undefined` without permission or without a position. */
  coordinates: Coordinates | undefined;
  isLocating: boolean;
  /** Call it only while the permission is granted. */
  refreshPosition: () => void;
}

export function useLocation(): LocationState {
  const { location } = useServices();
  const permissionQuery = useGetLocationPermissionQuery();
  const status = permissionQuery.data;
  const positionQuery = useGetPositionQuery(undefined, { skip: status !== 'granted' });
  const coordinates = positionQuery.currentData?.coordinates ?? undefined;

  async function requestPermission(): Promise<void> {
    await location.requestPermission();
    await permissionQuery.refetch();
  }

  return {
    permission: { status, requestPermission },
    coordinates,
    isLocating: permissionQuery.isLoading || positionQuery.isLoading,
    refreshPosition: positionQuery.refetch,
  };
}
