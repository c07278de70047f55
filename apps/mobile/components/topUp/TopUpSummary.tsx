import { MAX_BALANCE_COP, type Wallet } from '@cocuyo/core';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { Divider, Panel, SummaryRow, useAmountCop } from '../ui';

export function TopUpSummary({ wallet }: { wallet: Wallet }): ReactNode {
  const { t, formatCop } = useTranslation();
  const { isValid } = useFormikContext();
  const amountCop = useAmountCop();

  return (
    <Panel>
      <SummaryRow label={t('topUp.currentBalance')} value={formatCop(wallet.balanceCop)} />
      <SummaryRow label={t('topUp.maxBalance')} value={formatCop(MAX_BALANCE_COP)} />
      {isValid && amountCop > 0 && (
        <>
          <Divider />
          <SummaryRow
            variant="total"
            label={t('topUp.newBalance')}
            value={formatCop(wallet.balanceCop + amountCop)}
          />
        </>
      )}
    </Panel>
  );
}
