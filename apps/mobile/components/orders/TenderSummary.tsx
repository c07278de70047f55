import { convertCoinsToCop, type PurchaseTenders, type VenueTenders } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { useTranslation } from '../../hooks';
import { Badge, Divider, Panel, Row, SummaryRow } from '../ui';

const COIN_LABEL_KEYS = {
  preview: 'checkout.coinsToEarn',
  paid: 'checkout.coinsEarned',
  voided: 'payments.coinsReversed',
} as const;

interface TenderSummaryProps {
  tenders: PurchaseTenders | VenueTenders;
  status: keyof typeof COIN_LABEL_KEYS;
}

/** What each tender contributes to a total, in the order applied, and the coins that it earns. */
export function TenderSummary({ tenders, status }: TenderSummaryProps): ReactNode {
  const { t, formatCop, formatCoins } = useTranslation();
  const amounts = { paidCredit: 0, paidVoucher: 0, paidCard: 0, ...tenders };
  const lines = [
    { label: t('wallet.coverCredit'), amountCop: amounts.paidCredit },
    { label: t('vouchers.detailTitle'), amountCop: amounts.paidVoucher },
    { label: formatCoins(amounts.paidCoins), amountCop: convertCoinsToCop(amounts.paidCoins) },
    { label: t('wallet.balance'), amountCop: amounts.paidBalance },
    { label: t('checkout.card'), amountCop: amounts.paidCard },
  ].filter(({ amountCop }) => amountCop > 0);

  if (lines.length === 0) return null;
  return (
    <Panel>
      {lines.map(({ label, amountCop }) => (
        <SummaryRow key={label} label={label} value={formatCop(amountCop)} />
      ))}
      <Divider />
      <SummaryRow variant="total" label={t('common.total')} value={formatCop(tenders.totalCop)} />
      {tenders.coinsEarned > 0 && (
        <Row>
          <Badge
            tone="accent"
            icon="star-four-points"
            label={t(COIN_LABEL_KEYS[status], { coins: formatCoins(tenders.coinsEarned) })}
          />
        </Row>
      )}
    </Panel>
  );
}
