import { type DoorScanRequest, type DoorScanResult, parseRotatingCode } from '@cocuyo/core';
import { useRef, useState } from 'react';
import { useIdempotentMutation, usePolling, useServices } from '../../hooks';
import { useScanTicketMutation } from '../../store/doorApi';

/** A code must be out of view this long before reading it again counts as a new scan. */
const RESCAN_GAP_MS = 2_000;
/** ADMIT clears itself, so that it cannot be mistaken for the next guest's result. */
const ADMIT_VISIBLE_MS = 4_000;
const ADMIT_CHECK_INTERVAL_MS = 500;

export type DoorScan = { codeId: string } & (
  | { status: 'checking' }
  | { status: 'checked'; result: DoorScanResult }
  /** The request failed, which says nothing about the ticket. */
  | { status: 'failed'; request: DoorScanRequest }
);

interface DoorScanner {
  scan: DoorScan | undefined;
  error: unknown;
  handlePayload: (payload: string) => void;
  retryScan: () => void;
  dismissScan: () => void;
}

/** Every rotation of a ticket's code has the same id. */
function getCodeId(payload: string): string {
  return parseRotatingCode(payload)?.itemId ?? payload;
}

/** Turns the camera's continuous reads into one request for each code presented. */
export function useDoorScanner(): DoorScanner {
  const { clock, haptics } = useServices();
  const [scanTicket] = useScanTicketMutation();
  const mutation = useIdempotentMutation('doorScan', scanTicket);
  const [scan, setScan] = useState<DoorScan>();
  const lastSeenMsByCodeId = useRef(new Map<string, number>());
  // Two reads can arrive before `scan` has rendered.
  const isCheckingRef = useRef(false);
  const isAdmitted = scan?.status === 'checked' && scan.result.result === 'ADMIT';

  function wasSeenWithin(codeId: string, durationMs: number): boolean {
    return clock.getTimeMs() - (lastSeenMsByCodeId.current.get(codeId) ?? 0) < durationMs;
  }

  function markSeen(codeId: string): void {
    lastSeenMsByCodeId.current.set(codeId, clock.getTimeMs());
  }

  async function submitScan(request: DoorScanRequest): Promise<void> {
    if (isCheckingRef.current) return;
    isCheckingRef.current = true;
    const codeId = getCodeId(request.payload);
    markSeen(codeId);
    setScan({ codeId, status: 'checking' });

    const result = await mutation.submit(request);
    isCheckingRef.current = false;
    markSeen(codeId);
    if (result) {
      haptics.playResult(result.result === 'ADMIT' ? 'success' : 'error');
      setScan({ codeId, status: 'checked', result });
    } else {
      haptics.playResult('warning');
      setScan({ codeId, status: 'failed', request });
    }
  }

  function handlePayload(payload: string): void {
    const codeId = getCodeId(payload);
    if (codeId === scan?.codeId || wasSeenWithin(codeId, RESCAN_GAP_MS)) {
      markSeen(codeId);
      return;
    }
    // The next code replaces ADMIT, but staff must dismiss any other outcome.
    if (scan && !isAdmitted) return;

    // If the last request for this ticket was committed, a new one would say "Already used".
    const { unconfirmedBody } = mutation;
    const isRetry = unconfirmedBody && getCodeId(unconfirmedBody.payload) === codeId;
    void submitScan(isRetry ? unconfirmedBody : { payload });
  }

  usePolling(() => {
    if (isAdmitted && !wasSeenWithin(scan.codeId, ADMIT_VISIBLE_MS)) setScan(undefined);
  }, ADMIT_CHECK_INTERVAL_MS);

  return {
    scan,
    error: mutation.error,
    handlePayload,
    retryScan: () => scan?.status === 'failed' && submitScan(scan.request),
    dismissScan: () => setScan(undefined),
  };
}
