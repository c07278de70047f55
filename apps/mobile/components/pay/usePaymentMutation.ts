import type { VenuePayment, VenuePaymentRequest } from '@cocuyo/core';
import { router } from 'expo-router';
import { type IdempotentMutation, useIdempotentMutation, useServices } from '../../hooks';
import { useCreatePaymentMutation } from '../../store/paymentsApi';

export type PaymentMutation = IdempotentMutation<VenuePaymentRequest, VenuePayment>;

/** Pays the bill or venue `targetId`, and on success replaces the whole flow with the payment. */
export function usePaymentMutation(targetId: string): PaymentMutation {
  const { haptics } = useServices();
  const [createPayment] = useCreatePaymentMutation();
  const mutation = useIdempotentMutation(`payment.${targetId}`, createPayment);

  async function submit(request: VenuePaymentRequest): Promise<VenuePayment | undefined> {
    const payment = await mutation.submit(request);
    if (payment) {
      haptics.playResult('success');
      if (router.canDismiss()) router.dismissAll();
      router.push(`/payments/${payment.id}`);
    }
    return payment;
  }

  return { ...mutation, submit };
}
