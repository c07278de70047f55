import type { VenuePayment, VoucherRedemptionRequest } from '@cocuyo/core';
import { type ReactNode, useState } from 'react';
import { useIdempotentMutation, useTranslation } from '../../hooks';
import { useRedeemVoucherMutation } from '../../store/chargeApi';
import { UnconfirmedPaymentScreen } from '../orders/UnconfirmedPaymentScreen';
import { ScannerScreen, ScanResultOverlay } from '../ui';
import { FailureOverlay, RequestFailureOverlay } from './FailureOverlay';
import { PaymentResultOverlay } from './PaymentResultOverlay';
import { RedemptionForm } from './RedemptionForm';
import { useChargeScanner } from './useChargeScanner';
import { VerificationOverlay } from './VerificationOverlay';

/** One scanner for both codes that a guest can show: a payment's and a voucher's. */
export function ChargeScannerScreen(): ReactNode {
  const { t, translateError } = useTranslation();
  const { scan, handlePayload, dismissScan } = useChargeScanner();
  const [redeemVoucher] = useRedeemVoucherMutation();
  const mutation = useIdempotentMutation('voucherRedemption', redeemVoucher);
  const [redemption, setRedemption] = useState<VenuePayment>();

  async function submitRedemption(request: VoucherRedemptionRequest): Promise<void> {
    setRedemption(await mutation.submitRequest(request));
  }

  function returnToScanner(): void {
    mutation.resetState();
    dismissScan();
  }

  const { unconfirmedBody } = mutation;
  if (redemption) {
    return (
      <PaymentResultOverlay
        result={redemption.status === 'paid' ? 'redeemed' : 'voided'}
        payment={redemption}
      />
    );
  }
  if (unconfirmedBody) {
    return (
      <UnconfirmedPaymentScreen
        audience="staff"
        amountCop={unconfirmedBody.amountCop}
        mutation={mutation}
        onRetry={() => submitRedemption(unconfirmedBody)}
      />
    );
  }
  if (scan?.status === 'voucher') {
    return (
      <RedemptionForm
        scan={scan.voucherScan}
        mutation={mutation}
        onSubmit={submitRedemption}
        onScanAgain={returnToScanner}
      />
    );
  }
  // A redemption that is retried after a restart has no form on which to show its refusal.
  if (mutation.error !== undefined) {
    return (
      <FailureOverlay
        failure="refused"
        message={translateError(mutation.error)}
        onDismiss={returnToScanner}
      />
    );
  }

  return (
    <ScannerScreen
      title={t('charge.scan')}
      instruction={t('charge.scanInstruction')}
      permissionReason={t('charge.cameraReason')}
      onScan={handlePayload}
    >
      {scan?.status === 'checking' && (
        <ScanResultOverlay tone="neutral" icon="timer-sand" title={t('charge.checking')} />
      )}
      {scan?.status === 'payment' && (
        <VerificationOverlay paymentId={scan.paymentId} onDismiss={dismissScan} />
      )}
      {scan?.status === 'unsupported' && (
        <FailureOverlay
          failure="refused"
          message={t(`charge.unsupported.${scan.codeKind}`)}
          onDismiss={dismissScan}
        />
      )}
      {scan?.status === 'failed' && (
        <RequestFailureOverlay error={scan.error} onDismiss={dismissScan} />
      )}
    </ScannerScreen>
  );
}
