import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import type { CachedVoucher } from '../../store/vouchersApi';
import { Column, Panel, Text } from '../ui';
import { StampRow } from './StampRow';

export function StampCard({ voucher }: { voucher: CachedVoucher }): ReactNode {
  const { t, formatCop } = useTranslation();
  const { stamps, stampGoal, stampRewardCop, stampMinimumCop } = voucher;

  return (
    <Panel>
      <Text variant="heading" role="heading">
        {t('vouchers.stampCount', { stamps, goal: stampGoal })}
      </Text>
      <StampRow voucher={voucher} variant="panel" />
      <Column gap="tiny">
        {stampRewardCop > 0 && (
          <Text variant="label" color="accent">
            {t('vouchers.visitsToReward', {
              count: stampGoal - stamps,
              amount: formatCop(stampRewardCop),
            })}
          </Text>
        )}
        <Text variant="secondary" color="secondaryText">
          {t('vouchers.stampRule', { amount: formatCop(stampMinimumCop) })}
        </Text>
      </Column>
    </Panel>
  );
}
