import { useMemo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { User } from '@cocuyo/core';
import type { AppStorage } from '../services/storage';
import type { JsonStorage } from '../services/storage/jsonStorage';
import type { AppDispatch, AppStore, RootState } from './createStore';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** `null` while signed out, including the last render of a screen that sign-out is closing. */
export function useCurrentUser(): User | null {
  return useAppSelector((state) => state.session.user);
}

/** Whether the user works at a venue, as staff or as its manager. */
export function useIsStaff(): boolean {
  return useAppSelector((state) => Boolean(state.session.user?.staffVenueId));
}

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connectivity.isOnline);
}

/** Returns the storage that the store's thunks use. */
export function useAppStorage(): AppStorage {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch((_dispatch, _getState, { storage }) => storage), [dispatch]);
}

/** Returns the signed-in user's storage, which sign-out clears. */
export function useUserCache(): JsonStorage {
  const userId = useCurrentUser()?.id ?? 'anonymous';
  return useAppStorage().getUserCache(userId);
}
