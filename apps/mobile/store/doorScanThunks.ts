import { type DoorScanResult, getCodeId, parseRotatingCode } from '@cocuyo/core';
import { isClientError, isRequestError } from '../services/api/requestError';
import { decideOffline } from '../services/door/decideOffline';
import type { DoorData } from '../services/door/doorStorage';
import type { AppThunk } from './createStore';
import { doorApi } from './doorApi';
import { type DoorContext, runDoorOperation } from './doorSlice';

export type ScanSource = 'server' | 'manifest';

export type ScanOutcome =
  | { status: 'checked'; result: DoorScanResult; source: ScanSource }
  /** The server did not answer, and the manifest cannot decide. */
  | { status: 'unverifiable' };

function isServerUnavailable(error: unknown): boolean {
  return isRequestError(error) && error.kind !== 'discarded' && !isClientError(error);
}

/** Resolves to `undefined` if the server is unavailable, and keeps the key for the next attempt. */
function scanOnServer(
  door: DoorData,
  payload: string,
): AppThunk<Promise<DoorScanResult | undefined>> {
  return async (dispatch, _getState, { services }) => {
    const ticketId = getCodeId(payload);
    // If the last request for this ticket was committed, a new key would give "Already used".
    const previousKey = door.unconfirmedKeys.entries.get(ticketId);
    const idempotencyKey = previousKey ?? services.crypto.createUuid();
    door.unconfirmedKeys.set(ticketId, idempotencyKey);

    const request = { body: { payload }, idempotencyKey };
    const { data: result, error } = await dispatch(
      doorApi.endpoints.scanTicket.initiate(request, { track: false }),
    );
    if (isServerUnavailable(error)) return undefined;
    if (!result) throw error;

    door.unconfirmedKeys.delete(ticketId);
    // A replayed result can be outdated: a code that expired in transit, or a reversed admission.
    const isAdmitted = result.result === 'ADMIT' && Boolean(result.ticket?.usedAt);
    if (previousKey && !isAdmitted) return dispatch(scanOnServer(door, payload));
    if (result.ticket?.usedAt) door.manifest.markUsed(ticketId, result.ticket.usedAt);
    return result;
  };
}

function scanInManifest(
  { door, staffId, now }: DoorContext,
  payload: string,
): AppThunk<Promise<DoorScanResult | null>> {
  return (_dispatch, _getState, { services: { crypto } }) => {
    const unconfirmedKey = door.unconfirmedKeys.entries.get(getCodeId(payload));
    return decideOffline(crypto, door, {
      payload,
      staffId,
      idempotencyKey: unconfirmedKey ?? crypto.createUuid(),
      scannedAt: now.toISOString(),
    });
  };
}

/** Decides a scan at `preferredSource`. The manifest decides whenever the server cannot. */
export function scanTicket(
  payload: string,
  preferredSource: ScanSource,
): AppThunk<Promise<ScanOutcome>> {
  return (dispatch) =>
    dispatch(
      runDoorOperation<ScanOutcome>(async (context) => {
        const { door } = context;
        const codeId = getCodeId(payload);
        const hasUnconfirmedScan = door.unconfirmedKeys.entries.has(codeId);
        // The server would admit a ticket whose admission is still queued.
        const canServerDecide = parseRotatingCode(payload) && !door.queuedScans.entries.has(codeId);
        if (preferredSource === 'server' && canServerDecide) {
          const result = await dispatch(scanOnServer(door, payload));
          if (result) return { status: 'checked', result, source: 'server' };
        }

        const result = await dispatch(scanInManifest(context, payload));
        if (!result) return { status: 'unverifiable' };
        if (result.code === 'already_used') {
          // That use may be this phone's earlier request, whose ADMIT staff never saw.
          if (hasUnconfirmedScan) return { status: 'unverifiable' };
          door.unconfirmedKeys.delete(codeId);
        }
        return { status: 'checked', result, source: 'manifest' };
      }),
    );
}
