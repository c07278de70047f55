import { isAwaitingVerification, type VenuePayment, type VenuePaymentRequest } from '@cocuyo/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { type IdempotentMutation, useIdempotentMutation, useServices } from '../../hooks';
import { useCreatePaymentMutation, useResolvePaymentMutation } from '../../store/paymentsApi';

type BasePaymentMutation = IdempotentMutation<VenuePaymentRequest, VenuePayment>;

export interface PaymentMutation extends BasePaymentMutation {
  /** This screen's last request if it failed, from which the form restores the guest's choices. */
  failedRequest: VenuePaymentRequest | undefined;
  /** An unconfirmed payment that had succeeded, and is not the one that the guest is making now. */
  earlierPayment: VenuePayment | undefined;
}

/**
 * Pays the bill or venue `targetId`, and on success replaces the whole flow with the payment.
 * Submitting `unconfirmedBody` only asks for its outcome, because the guest may have paid another
 * way since. All targets share that request, so no payment starts while the last is unconfirmed.
 */
export function usePaymentMutation(targetId: string): PaymentMutation {
  const { haptics } = useServices();
  const [createPayment] = useCreatePaymentMutation();
  const [resolvePayment] = useResolvePaymentMutation();
  const [lastRequest, setLastRequest] = useState<VenuePaymentRequest>();
  const [earlierPayment, setEarlierPayment] = useState<VenuePayment>();
  const mutation: BasePaymentMutation = useIdempotentMutation('payment', (request) =>
    mutation.unconfirmedBody ? resolvePayment(request.idempotencyKey) : createPayment(request),
  );

  async function submitPayment(request: VenuePaymentRequest): Promise<VenuePayment | undefined> {
    const isForTarget = (request.billId ?? request.venueId) === targetId;
    if (isForTarget) setLastRequest(request);

    const payment = await mutation.submitRequest(request);
    if (!payment) return undefined;

    // A typed amount that staff already verified belongs to the guest's previous order.
    if (isForTarget && (payment.kind === 'bill' || isAwaitingVerification(payment))) {
      haptics.playResult('success');
      if (router.canDismiss()) router.dismissAll();
      router.push(`/payments/${payment.id}`);
    } else if (payment.status === 'paid') {
      setEarlierPayment(payment);
    }
    return payment;
  }

  const failedRequest = mutation.error === undefined ? undefined : lastRequest;
  return { ...mutation, submitRequest: submitPayment, failedRequest, earlierPayment };
}
