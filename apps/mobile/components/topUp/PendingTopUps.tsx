import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { useGetPendingTopUpsQuery } from '../../store/topUpsApi';
import { PendingOrderLink } from '../orders/PendingOrderLink';

export function PendingTopUps(): ReactNode {
  const { t } = useTranslation();
  const { data: topUps } = useGetPendingTopUpsQuery();
  return topUps?.map(({ id, amountCop }) => (
    <PendingOrderLink
      key={id}
      title={t('topUp.pendingRow')}
      amountCop={amountCop}
      onPress={() => router.navigate(`/top-ups/${id}`)}
    />
  ));
}
