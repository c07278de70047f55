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

function reopenCheckout({ item, venueId, totalCop }: PurchaseSummary): void {
  if (item.kind === 'tickets') {
    const { eventId, ticketTypeId, quantity } = item;
    router.replace({ pathname: '/checkout', params: { eventId, ticketTypeId, quantity } });
  } else {
    router.replace({ pathname: '/buy-voucher', params: { venueId, amountCop: totalCop } });
  }
}

function PaidPurchase({ purchase }: { purchase: PurchaseSummary }): ReactNode {
  const { t, formatCop } = useTranslation();
  const { item, totalCop, coinsEarned } = purchase;

  if (item.kind === 'voucher') {
    return (
      <SuccessScreen
        title={t('vouchers.paidTitle')}
        message={t('vouchers.paidMessage', { amount: formatCop(totalCop) })}
        coinsEarned={coinsEarned}
        action={{ label: t('vouchers.viewAll'), onPress: () => router.dismissTo('/vouchers') }}
      />
    );
  }
  return (
    <SuccessScreen
      title={t('checkout.paidTitle')}
      message={t('checkout.paidMessage', { count: item.quantity })}
      coinsEarned={coinsEarned}
      action={{
        label: t('checkout.viewTickets'),
        onPress: () => router.dismissTo('/tickets?period=upcoming'),
      }}
    />
  );
}

export function PurchaseScreen(): ReactNode {
  const { purchaseId } = useLocalSearchParams<{ purchaseId: string }>();
  const purchaseQuery = useGetPurchaseQuery(purchaseId);
  const [cancelPurchase] = useCancelPurchaseMutation();

  return (
    <CardOrderScreen<PurchaseSummary>
      query={purchaseQuery}
      onCancel={() => cancelPurchase(purchaseId).unwrap()}
      onTryAgain={reopenCheckout}
      renderPaid={(purchase) => <PaidPurchase purchase={purchase} />}
    />
  );
}
