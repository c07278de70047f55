import { parseVenueCode, type VoucherScan } from '@cocuyo/core';
import { useRef, useState } from 'react';
import { useScanVoucherMutation } from '../../store/chargeApi';

type ChargeScan =
  | { status: 'checking' }
  | { status: 'payment'; paymentId: string }
  | { status: 'voucher'; voucherScan: VoucherScan }
  | { status: 'unsupported'; codeKind: 'bill' | 'ticket' | 'unknown' }
  | { status: 'failed'; error: unknown };

interface ChargeScanner {
  scan: ChargeScan | undefined;
  handlePayload: (payload: string) => void;
  dismissScan: () => void;
}

/** Checks the first code that the camera reads, and ignores the rest until `dismissScan`. */
export function useChargeScanner(): ChargeScanner {
  const [scanVoucher] = useScanVoucherMutation();
  const [scan, setScan] = useState<ChargeScan>();
  // Two reads can arrive before `scan` has rendered.
  const isPausedRef = useRef(false);

  async function checkPayload(payload: string): Promise<ChargeScan> {
    const code = parseVenueCode(payload);
    if (code?.kind === 'payment') return { status: 'payment', paymentId: code.id };
    if (code?.kind === 'voucher') {
      const { data: voucherScan, error } = await scanVoucher(payload);
      return voucherScan ? { status: 'voucher', voucherScan } : { status: 'failed', error };
    }
    return { status: 'unsupported', codeKind: code?.kind ?? 'unknown' };
  }

  function handlePayload(payload: string): void {
    if (isPausedRef.current) return;
    isPausedRef.current = true;
    setScan({ status: 'checking' });
    void checkPayload(payload).then(setScan);
  }

  function dismissScan(): void {
    isPausedRef.current = false;
    setScan(undefined);
  }

  return { scan, handlePayload, dismissScan };
}
