import type { User } from '@cocuyo/core';
import { AppState } from 'react-native';
import { accountApi } from './accountApi';
import {
  appBackgrounded,
  appForegrounded,
  appUnlocked,
  lockDeferred,
  lockOfferChanged,
} from './appLockSlice';
import type { AppThunk } from './createStore';
import { preferencesChanged } from './preferencesSlice';

/** Reports the app's time in the background until the returned function is called. */
export function monitorBackgroundTime(): AppThunk<() => void> {
  return (dispatch, _getState, { services }) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') dispatch(appBackgrounded(services.clock.getTimeMs()));
      if (appState === 'active') dispatch(appForegrounded(services.clock.getTimeMs()));
    });
    return () => subscription.remove();
  };
}

/** Dispatch it before the app sends the user to a page or another app for a lengthy task. */
export function deferLock(): AppThunk {
  return (dispatch, _getState, { services }) => {
    dispatch(lockDeferred(services.clock.getTimeMs()));
  };
}

/** Shows the system prompt, and resolves to whether the owner passed it. */
export function unlockApp(promptMessage: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const isOwner = await services.biometrics.confirmOwner(promptMessage).catch(() => false);
    if (isOwner) dispatch(appUnlocked());
    return isOwner;
  };
}

// The account's `biometricEnabled` only decides whether to offer the lock again, so the following
// two thunks do not wait for the API and work offline.
export function enableLock(promptMessage: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (!(await dispatch(unlockApp(promptMessage)))) return;
    dispatch(preferencesChanged({ isLockEnabled: true }));
    void dispatch(accountApi.endpoints.updateProfile.initiate({ biometricEnabled: true }));
  };
}

export function disableLock(): AppThunk {
  return (dispatch) => {
    dispatch(lockOfferChanged(null));
    dispatch(preferencesChanged({ isLockEnabled: false, hasDeclinedLock: true }));
    void dispatch(accountApi.endpoints.updateProfile.initiate({ biometricEnabled: false }));
  };
}

/** Offers the lock after a sign-in, unless it was declined here and the account does not use it. */
export function offerLock(user: User): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const isDeclined = getState().preferences.hasDeclinedLock && !user.biometricEnabled;
    if (user.profileComplete && !isDeclined) {
      dispatch(lockOfferChanged(await services.biometrics.getKind()));
    }
  };
}
