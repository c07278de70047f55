import { calculateSha256 } from '../services/signing/hmac';
import { authApi } from './authApi';
import type { AppThunk } from './createStore';

/** Sends the queued revocations. Each stays queued until the API confirms it. */
export function sendQueuedRevocations(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage: { queuedRevocations } }) => {
    for (const request of [...queuedRevocations.entries.values()]) {
      const { error } = await dispatch(authApi.endpoints.revokeSession.initiate(request));
      if (!error) queuedRevocations.delete(request.tokenHash);
    }
  };
}

/** Revokes a session now or on reconnect. Only the token's hash is queued, which cannot sign in. */
export function revokeSession(token: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, storage }) => {
    const tokenHash = await calculateSha256(services.crypto, token);
    storage.queuedRevocations.set(tokenHash, { tokenHash });
    await dispatch(sendQueuedRevocations());
  };
}
