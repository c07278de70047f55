import type { Session, User } from '@cocuyo/core';
import { api } from './api';
import { offerLock } from './appLockThunks';
import type { AppThunk } from './createStore';
import { restoreOfflineQueries } from './offlineQueries';
import { revokeSession } from './sessionRevocation';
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

/**
 * Resumes the stored session and its cache without a request. If the secure store is unreadable, it
 * rejects and deletes nothing, since Android's Keystore and a locked iOS keychain fail temporarily.
 */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    // After a reinstall on iOS the token exists and the user does not, so the secrets are cleared.
    const user = storage.installation.read('user') as User | null | undefined;
    const token = user && (await storage.secrets.read(SESSION_NAMESPACE, 'token'));
    if (user && token) {
      dispatch(restoreOfflineQueries(user.id));
      dispatch(sessionStarted({ token, user }));
    } else {
      dispatch(sessionEnded('signedOut'));
    }
  };
}

/** Signs out at once, also offline. */
export function signOut(): AppThunk {
  return (dispatch, getState) => {
    const { token } = getState().session;
    dispatch(sessionEnded('signedOut'));
    if (token) void dispatch(revokeSession(token));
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
