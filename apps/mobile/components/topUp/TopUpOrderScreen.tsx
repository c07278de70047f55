import type { TopUp } from '@cocuyo/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { useCancelTopUpMutation, useGetTopUpQuery } from '../../store/topUpsApi';
import { CardOrderScreen } from '../orders/CardOrderScreen';
import { SuccessScreen } from '../orders/SuccessScreen';
import { navigateBack } from '../ui';

export function TopUpOrderScreen(): ReactNode {
  const { t, formatCop } = useTranslation();
  const { topUpId } = useLocalSearchParams<{ topUpId: string }>();
  const topUpQuery = useGetTopUpQuery(topUpId);
  const [cancelTopUp] = useCancelTopUpMutation();

  return (
    <CardOrderScreen<TopUp>
      query={topUpQuery}
      onCancel={() => cancelTopUp(topUpId).unwrap()}
      onTryAgain={({ amountCop }) => router.replace({ pathname: '/top-up', params: { amountCop } })}
      renderPaid={({ amountCop }) => (
        <SuccessScreen
          title={t('topUp.paidTitle')}
          message={t('topUp.paidMessage', { amount: formatCop(amountCop) })}
          // This screen replaced the form, so the previous one is Home or the payment that was short.
          action={{ label: t('common.continue'), onPress: navigateBack }}
        />
      )}
    />
  );
}
