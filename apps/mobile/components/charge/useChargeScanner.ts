import { parseVenueCode, type PaymentVerification, type VoucherScan } from '@cocuyo/core';
import { useRef, useState } from 'react';
import { useIdempotentMutation } from '../../hooks';
import { useScanVoucherMutation, useVerifyPaymentMutation } from '../../store/chargeApi';

type ChargeScan =
  | { status: 'checking' }
  | { status: 'payment'; verification: PaymentVerification }
  | { status: 'voucher'; voucherScan: VoucherScan }
  | { status: 'unsupported'; codeKind: 'bill' | 'ticket' | 'unknown' }
  | { status: 'failed'; codeKind: 'payment' | 'voucher' };

interface ChargeScanner {
  scan: ChargeScan | undefined;
  /** The cause of a `failed` scan. */
  error: unknown;
  handlePayload: (payload: string) => void;
  dismissScan: () => void;
}

/** Checks the first code that the camera reads, and ignores the rest until `dismissScan`. */
export function useChargeScanner(): ChargeScanner {
  const [verifyPayment] = useVerifyPaymentMutation();
  const [scanVoucher, voucherMutation] = useScanVoucherMutation();
  const paymentMutation = useIdempotentMutation('paymentVerification', verifyPayment);
  const [scan, setScan] = useState<ChargeScan>();
  // Two reads can arrive before `scan` has rendered.
  const isPausedRef = useRef(false);

  async function checkPayload(payload: string): Promise<ChargeScan> {
    const code = parseVenueCode(payload);
    if (code?.kind === 'payment') {
      const verification = await paymentMutation.submit({ paymentId: code.id });
      return verification
        ? { status: 'payment', verification }
        : { status: 'failed', codeKind: 'payment' };
    }
    if (code?.kind === 'voucher') {
      const { data: voucherScan } = await scanVoucher(payload);
      return voucherScan
        ? { status: 'voucher', voucherScan }
        : { status: 'failed', codeKind: 'voucher' };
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

  const errors = { payment: paymentMutation.error, voucher: voucherMutation.error };
  const error = scan?.status === 'failed' ? errors[scan.codeKind] : undefined;
  return { scan, error, handlePayload, dismissScan };
}
