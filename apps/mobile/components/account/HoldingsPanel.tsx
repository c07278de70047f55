import { type AccountHoldings, formatInteger } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { Notice, Panel, Section, SummaryRow } from '../ui';

export function HoldingsPanel({ holdings }: { holdings: AccountHoldings }): ReactNode {
  const { t, language, formatCop } = useTranslation();
  const { balanceCop, coins, voucherBalanceCop, upcomingTicketCount } = holdings;
  const hasValue = balanceCop > 0 || coins > 0 || voucherBalanceCop > 0;

  return (
    <Section title={t('account.deletion.holdings')}>
      <Panel>
        <SummaryRow label={t('account.deletion.balance')} value={formatCop(balanceCop)} />
        <SummaryRow label={t('account.deletion.coins')} value={formatInteger(coins, language)} />
        <SummaryRow label={t('account.deletion.vouchers')} value={formatCop(voucherBalanceCop)} />
        <SummaryRow label={t('account.deletion.tickets')} value={String(upcomingTicketCount)} />
      </Panel>
      {hasValue && (
        <Notice tone="accent" icon="alert-outline" message={t('account.deletion.valueWarning')} />
      )}
    </Section>
  );
}
