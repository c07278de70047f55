import { convertCoinsToCop } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { Badge, Divider, Group, Panel, Row, Section, SummaryRow, SwitchRow } from '../ui';
import type { TenderSelection } from './useTenderSelection';

/** The balance and coin switches, and the resulting split. */
export function TenderSelector({ selection }: { selection: TenderSelection }): ReactNode {
  const { t, formatCop, formatCoins } = useTranslation();
  const { funds, tenders } = selection;

  return (
    <Section title={t('checkout.payWith')}>
      <Group>
        <SwitchRow
          icon="wallet-outline"
          title={t('checkout.useBalance')}
          subtitle={t('checkout.available', { amount: formatCop(funds.balanceCop) })}
          isOn={selection.isUsingBalance && funds.balanceCop > 0}
          isDisabled={funds.balanceCop === 0}
          onChange={selection.setIsUsingBalance}
        />
        <SwitchRow
          icon="star-four-points-outline"
          title={t('checkout.useCoins')}
          subtitle={t('checkout.available', { amount: formatCoins(funds.coins) })}
          isOn={selection.isUsingCoins && funds.coins > 0}
          isDisabled={funds.coins === 0}
          onChange={selection.setIsUsingCoins}
        />
      </Group>
      <Panel>
        {tenders.paidCoins > 0 && (
          <SummaryRow
            label={formatCoins(tenders.paidCoins)}
            value={formatCop(convertCoinsToCop(tenders.paidCoins))}
          />
        )}
        {tenders.paidBalance > 0 && (
          <SummaryRow label={t('wallet.balance')} value={formatCop(tenders.paidBalance)} />
        )}
        <SummaryRow label={t('checkout.card')} value={formatCop(tenders.paidCard)} />
        <Divider />
        <SummaryRow variant="total" label={t('common.total')} value={formatCop(tenders.totalCop)} />
        {tenders.coinsEarned > 0 && (
          <Row>
            <Badge
              tone="accent"
              icon="star-four-points"
              label={t('checkout.coinsToEarn', { coins: formatCoins(tenders.coinsEarned) })}
            />
          </Row>
        )}
      </Panel>
    </Section>
  );
}
