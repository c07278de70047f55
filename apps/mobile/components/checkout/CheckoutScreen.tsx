import { getSpendableFunds, type PurchaseRequest } from '@cocuyo/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useIdempotentMutation, useTranslation } from '../../hooks';
import { ALWAYS_REFETCH } from '../../store/api';
import { useCreatePurchaseMutation, useGetPendingPurchasesQuery } from '../../store/purchasesApi';
import { useGetEventQuery } from '../../store/venuesApi';
import { useGetWalletQuery } from '../../store/walletApi';
import { UnconfirmedPaymentScreen } from '../orders/UnconfirmedPaymentScreen';
import { useOpenPaymentPage } from '../orders/useOpenPaymentPage';
import { DetailHeader, Notice, QueryFallback, RowSkeleton, ScrollScreen } from '../ui';
import { CheckoutForm } from './CheckoutForm';

type CheckoutParams = { eventId: string; ticketTypeId: string; quantity?: string };

export function CheckoutScreen(): ReactNode {
  const { t } = useTranslation();
  const { eventId, ticketTypeId, quantity } = useLocalSearchParams<CheckoutParams>();
  const eventQuery = useGetEventQuery(eventId, ALWAYS_REFETCH);
  const walletQuery = useGetWalletQuery(undefined, ALWAYS_REFETCH);
  const { data: pendingPurchases } = useGetPendingPurchasesQuery(undefined, ALWAYS_REFETCH);
  const [createPurchase] = useCreatePurchaseMutation();
  const mutation = useIdempotentMutation(`purchase.${ticketTypeId}`, createPurchase);
  const openPaymentPage = useOpenPaymentPage();

  async function submitPurchase(request: PurchaseRequest): Promise<void> {
    const purchase = await mutation.submit(request);
    if (!purchase) return;
    router.replace(`/purchases/${purchase.id}`);
    openPaymentPage(purchase);
  }

  const { unconfirmedBody } = mutation;
  if (unconfirmedBody) {
    return (
      <UnconfirmedPaymentScreen
        amountCop={unconfirmedBody.expectedTotalCop}
        mutation={mutation}
        onRetry={() => submitPurchase(unconfirmedBody)}
      />
    );
  }

  const event = eventQuery.currentData;
  const ticketType = event?.ticketTypes.find(({ id }) => id === ticketTypeId);
  if (!event || !ticketType || !walletQuery.data) {
    return (
      <ScrollScreen header={<DetailHeader title={t('checkout.title')} />}>
        {event && !ticketType ? (
          <Notice message={t('venues.notOnSale')} />
        ) : (
          <QueryFallback queries={[eventQuery, walletQuery]} skeleton={<RowSkeleton count={6} />} />
        )}
      </ScrollScreen>
    );
  }

  const replacedPurchase = pendingPurchases?.find(({ item }) => item.kind === 'tickets');
  return (
    <CheckoutForm
      event={event}
      ticketType={ticketType}
      funds={getSpendableFunds(walletQuery.data, replacedPurchase)}
      initialQuantity={Math.trunc(Number(quantity)) || 1}
      mutation={mutation}
      onSubmit={submitPurchase}
    />
  );
}
