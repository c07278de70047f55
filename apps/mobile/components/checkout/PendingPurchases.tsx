import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetPendingPurchasesQuery } from '../../store/purchasesApi';
import { PendingOrderLink } from '../orders/PendingOrderLink';

export function PendingPurchases(): ReactNode {
  const { data: purchases } = useGetPendingPurchasesQuery();
  return purchases?.map(({ id, totalCop }) => (
    <PendingOrderLink
      key={id}
      amountCop={totalCop}
      onPress={() => router.navigate(`/purchases/${id}`)}
    />
  ));
}
