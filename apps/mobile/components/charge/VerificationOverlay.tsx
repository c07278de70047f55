import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useIdempotentMutation, useTranslation } from '../../hooks';
import type { IdempotentRequest } from '../../store/api';
import { useVerifyPaymentMutation } from '../../store/chargeApi';
import { ScanResultOverlay } from '../ui';
import { RequestFailureOverlay } from './FailureOverlay';
import { PaymentResultOverlay } from './PaymentResultOverlay';

interface VerificationOverlayProps {
  paymentId: string;
  onDismiss: () => void;
}

/**
 * Verifies a scanned payment. Each payment keeps its idempotency key until staff have seen the
 * result, so that a rescan after a lost response does not report a used code.
 */
export function VerificationOverlay({ paymentId, onDismiss }: VerificationOverlayProps): ReactNode {
  const { t } = useTranslation();
  const [verifyPayment, { data: verification }] = useVerifyPaymentMutation();
  const requestRef = useRef<ReturnType<typeof verifyPayment>>(null);
  const { submitRequest, error } = useIdempotentMutation(
    `paymentVerification.${paymentId}`,
    (request: IdempotentRequest<{ paymentId: string }>) => {
      requestRef.current = verifyPayment(request);
      return requestRef.current;
    },
  );

  const startVerification = useEffectEvent(() => void submitRequest({ paymentId }));
  useEffect(() => {
    startVerification();
    // An aborted request keeps its key, which covers staff who leave before the response arrives.
    return () => requestRef.current?.abort();
  }, []);

  if (verification) return <PaymentResultOverlay {...verification} />;
  if (error !== undefined) return <RequestFailureOverlay error={error} onDismiss={onDismiss} />;
  return <ScanResultOverlay tone="neutral" icon="timer-sand" title={t('charge.checking')} />;
}
