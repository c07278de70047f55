import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { ALWAYS_REFETCH } from '../../store/api';
import { useCreatePurchaseMutation } from '../../store/purchasesApi';
import { useGetEventQuery } from '../../store/venuesApi';
import { UnconfirmedPaymentScreen } from '../orders/UnconfirmedPaymentScreen';
import { DetailHeader, Notice, QueryFallback, RowSkeleton, ScrollScreen } from '../ui';
import { CheckoutForm } from './CheckoutForm';
import { usePurchase } from './usePurchase';

type CheckoutParams = { eventId: string; ticketTypeId: string; quantity?: string };

export function CheckoutScreen(): ReactNode {
  const { t } = useTranslation();
  const { eventId, ticketTypeId, quantity } = useLocalSearchParams<CheckoutParams>();
  const eventQuery = useGetEventQuery(eventId, ALWAYS_REFETCH);
  const [createPurchase] = useCreatePurchaseMutation();
  const { walletQuery, funds, mutation, submitPurchase } = usePurchase(
    'tickets',
    `purchase.${ticketTypeId}`,
    createPurchase,
  );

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
  if (!event || !ticketType || !funds) {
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

  return (
    <CheckoutForm
      event={event}
      ticketType={ticketType}
      funds={funds}
      initialQuantity={Math.trunc(Number(quantity)) || 1}
      mutation={mutation}
      onSubmit={submitPurchase}
    />
  );
}
