import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { TenderSummary } from '../orders/TenderSummary';
import { Group, Section, SwitchRow } from '../ui';
import type { TenderSelection } from './useTenderSelection';

interface TenderSelectorProps {
  selection: TenderSelection;
  totalCop: number;
}

/** The balance and coin switches, and the resulting split. */
export function TenderSelector({ selection, totalCop }: TenderSelectorProps): ReactNode {
  const { t, formatCop, formatCoins } = useTranslation();
  const { funds } = selection;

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
      <TenderSummary tenders={selection.allocateTenders(totalCop)} status="preview" />
    </Section>
  );
}
