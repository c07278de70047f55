import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import {
  type PurchaseSummary,
  useCancelPurchaseMutation,
  useGetPurchaseQuery,
} from '../../store/purchasesApi';
import { CardOrderScreen } from '../orders/CardOrderScreen';
import { SuccessScreen } from '../orders/SuccessScreen';

function reopenCheckout({ item, venueId }: PurchaseSummary): void {
  if (item.kind === 'tickets') {
    const { eventId, ticketTypeId, quantity } = item;
    router.replace({ pathname: '/checkout', params: { eventId, ticketTypeId, quantity } });
  } else {
    router.replace(`/venues/${venueId}`);
  }
}

export function PurchaseScreen(): ReactNode {
  const { t } = useTranslation();
  const { purchaseId } = useLocalSearchParams<{ purchaseId: string }>();
  const purchaseQuery = useGetPurchaseQuery(purchaseId);
  const [cancelPurchase] = useCancelPurchaseMutation();

  return (
    <CardOrderScreen<PurchaseSummary>
      query={purchaseQuery}
      onCancel={() => cancelPurchase(purchaseId).unwrap()}
      onTryAgain={reopenCheckout}
      renderPaid={({ item, coinsEarned }) => (
        <SuccessScreen
          title={t('checkout.paidTitle')}
          message={
            item.kind === 'tickets'
              ? t('checkout.paidMessage', { count: item.quantity })
              : t('orders.paidMessage')
          }
          coinsEarned={coinsEarned}
          action={{
            label: t('checkout.viewTickets'),
            onPress: () => router.dismissTo('/tickets?period=upcoming'),
          }}
        />
      )}
    />
  );
}
