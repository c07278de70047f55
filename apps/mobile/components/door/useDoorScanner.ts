import { getCodeId } from '@cocuyo/core';
import { useRef, useState } from 'react';
import { useAppDispatch, useIsOnline, usePolling, useServices } from '../../hooks';
import { type ScanOutcome, type ScanSource, scanTicket } from '../../store/doorScanThunks';
import { RESCAN_GAP_MS } from '../ui';

/** ADMIT clears itself, so that it cannot be mistaken for the next guest's result. */
const ADMIT_VISIBLE_MS = 4_000;
const ADMIT_CHECK_INTERVAL_MS = 500;

export const RESULT_HAPTICS = { ADMIT: 'success', REJECT: 'error' } as const;

/** A failure says nothing about the ticket. */
type ScanFailure = { status: 'failed'; error: unknown };
type DoorScan = { codeId: string } & ({ status: 'checking' } | ScanOutcome | ScanFailure);

interface DoorScanner {
  scan: DoorScan | undefined;
  handlePayload: (payload: string) => void;
  /** Sends the last read of the current code to the server, even while offline. */
  retryScan: () => void;
  dismissScan: () => void;
}

/** Turns the camera's continuous reads into one decision for each code presented. */
export function useDoorScanner(): DoorScanner {
  const { clock, haptics } = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [scan, setScan] = useState<DoorScan>();
  const lastReadsByCodeId = useRef(new Map<string, { payload: string; seenAtMs: number }>());
  // Two reads can arrive before `scan` has rendered.
  const isCheckingRef = useRef(false);
  const isAdmitted = scan?.status === 'checked' && scan.result.result === 'ADMIT';

  function wasSeenWithin(codeId: string, durationMs: number): boolean {
    return clock.getTimeMs() - (lastReadsByCodeId.current.get(codeId)?.seenAtMs ?? 0) < durationMs;
  }

  function markSeen(payload: string): void {
    lastReadsByCodeId.current.set(getCodeId(payload), { payload, seenAtMs: clock.getTimeMs() });
  }

  async function submitScan(payload: string, preferredSource: ScanSource): Promise<void> {
    if (isCheckingRef.current) return;
    isCheckingRef.current = true;
    const codeId = getCodeId(payload);
    markSeen(payload);
    setScan({ codeId, status: 'checking' });

    const outcome = await dispatch(scanTicket(payload, preferredSource)).catch(
      (error: unknown): ScanFailure => ({ status: 'failed', error }),
    );
    isCheckingRef.current = false;
    markSeen(payload);
    haptics.playResult(
      outcome.status === 'checked' ? RESULT_HAPTICS[outcome.result.result] : 'warning',
    );
    setScan({ codeId, ...outcome });
  }

  function handlePayload(payload: string): void {
    const codeId = getCodeId(payload);
    if (codeId === scan?.codeId || wasSeenWithin(codeId, RESCAN_GAP_MS)) {
      markSeen(payload);
      return;
    }
    // The next code replaces ADMIT, but staff must dismiss any other outcome.
    if (scan && !isAdmitted) return;
    void submitScan(payload, isOnline ? 'server' : 'manifest');
  }

  function retryScan(): void {
    const lastRead = scan && lastReadsByCodeId.current.get(scan.codeId);
    if (lastRead) void submitScan(lastRead.payload, 'server');
  }

  usePolling(() => {
    if (isAdmitted && !wasSeenWithin(scan.codeId, ADMIT_VISIBLE_MS)) setScan(undefined);
  }, ADMIT_CHECK_INTERVAL_MS);

  return { scan, handlePayload, retryScan, dismissScan: () => setScan(undefined) };
}
