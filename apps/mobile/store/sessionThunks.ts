import type { Session, User } from '@cocuyo/core';
import { api } from './api';
import { offerLock } from './appLockThunks';
import type { AppThunk } from './createStore';
import { restoreOfflineQueries } from './offlineQueries';
import { sessionEnded, sessionStarted } from './sessionSlice';

const SESSION_NAMESPACE = 'session';

/** Signs in with a session that the API issued. */
export function startSession(session: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    await storage.secrets.write(SESSION_NAMESPACE, { token: session.token });
    await dispatch(offerLock(session.user));
    dispatch(sessionStarted(session));
  };
}

/** Resumes the stored session and its cache without a request. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    // After a reinstall on iOS the token exists and the user does not, so the secrets are cleared.
    const user = storage.installation.read('user') as User | null | undefined;
    const token = await storage.secrets.read(SESSION_NAMESPACE, 'token').catch(() => null);
    if (user && token) {
      dispatch(restoreOfflineQueries(user.id));
      dispatch(sessionStarted({ token, user }));
    } else {
      dispatch(sessionEnded('signedOut'));
    }
  };
}

/** Like `restoreSession`, but rejects instead of signing out if the secure store is unreadable. */
export function restoreSessionInBackground(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    await storage.secrets.read(SESSION_NAMESPACE, 'token');
    await dispatch(restoreSession());
  };
}

/** Signs out at once, also offline. Revoking the token on the server is best effort. */
export function signOut(): AppThunk {
  return (dispatch, getState, { apiClient }) => {
    void apiClient.sendRequest({ url: '/auth/logout', method: 'POST' }, getState().session.token);
    dispatch(sessionEnded('signedOut'));
  };
}

/** Runs whenever a session ends. */
export function clearSessionData(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { storage }) => {
    dispatch(api.util.resetApiState());
    storage.installation.remove('user');
    return storage.clearUserData();
  };
}
