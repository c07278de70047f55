import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { useGetPendingPurchasesQuery } from '../../store/purchasesApi';
import { PendingOrderLink } from '../orders/PendingOrderLink';

export function PendingPurchases(): ReactNode {
  const { t } = useTranslation();
  const { data: purchases } = useGetPendingPurchasesQuery();
  return purchases?.map(({ id, totalCop }) => (
    <PendingOrderLink
      key={id}
      title={t('orders.pendingRow')}
      amountCop={totalCop}
      onPress={() => router.navigate(`/purchases/${id}`)}
    />
  ));
}
