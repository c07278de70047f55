import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { TenderSummary } from '../orders/TenderSummary';
import { Group, ListRow, Section, SwitchRow } from '../ui';
import type { VenueTenderSelection } from './useVenueTenderSelection';

interface VenueTenderSelectorProps {
  selection: VenueTenderSelection;
  totalCop: number;
}

/** How `totalCop` will be paid, and the guest's funds in the order in which they apply. */
export function VenueTenderSelector({ selection, totalCop }: VenueTenderSelectorProps): ReactNode {
  const { t, formatCop, formatCoins } = useTranslation();
  const { funds } = selection;

  return (
    <>
      <TenderSummary tenders={selection.allocateTenders(totalCop)} status="preview" />
      <Section title={t('checkout.payWith')}>
        <Group>
          {funds.creditCop > 0 && (
            <ListRow
              icon="glass-cocktail"
              title={t('wallet.coverCredit')}
              value={formatCop(funds.creditCop)}
            />
          )}
          {funds.voucherCop > 0 && (
            <SwitchRow
              icon="wallet-giftcard"
              title={t('payments.useVoucher')}
              subtitle={t('checkout.available', { amount: formatCop(funds.voucherCop) })}
              isOn={selection.isUsingVoucher}
              onChange={selection.setIsUsingVoucher}
            />
          )}
          {funds.coins > 0 && (
            <SwitchRow
              icon="star-four-points-outline"
              title={t('checkout.useCoins')}
              subtitle={t('checkout.available', { amount: formatCoins(funds.coins) })}
              isOn={selection.isUsingCoins}
              onChange={selection.setIsUsingCoins}
            />
          )}
          <ListRow
            icon="wallet-outline"
            title={t('payments.availableBalance')}
            value={formatCop(funds.balanceCop)}
          />
        </Group>
      </Section>
    </>
  );
}
