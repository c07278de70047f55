import { convertCoinsToCop, type Liabilities } from '@cocuyo/core';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { Page } from '../../components/Page';
import { QueryResult } from '../../components/QueryResult';
import { Section } from '../../components/Section';
import { StatGrid } from '../../components/StatGrid';
import { useTranslator } from '../../locales/useTranslator';

function LiabilityTotals({ liabilities }: { liabilities: Liabilities }): ReactNode {
  const { t, formatCop, formatDateTime, formatInteger } = useTranslator();

  function describeCoins(count: number): { value: string; caption: string } {
    return {
      value: formatCop(convertCoinsToCop(count)),
      caption: t('common.coins', { count, amount: formatInteger(count) }),
    };
  }

  return (
    <>
      <Text size="sm" c="dimmed">
        {t('liabilities.calculatedAt', { time: formatDateTime(liabilities.calculatedAt) })}
      </Text>
      <StatGrid
        stats={[
          {
            label: t('liabilities.total'),
            value: formatCop(liabilities.totalCop),
            caption: t('liabilities.erasedAccounts', {
              amount: formatCop(liabilities.erasedAccountsCop),
            }),
          },
        ]}
      />
      <StatGrid
        stats={[
          { label: t('liabilities.balances'), value: formatCop(liabilities.balancesCop) },
          {
            label: t('liabilities.purchasedVouchers'),
            value: formatCop(liabilities.purchasedVouchersCop),
            caption: t('liabilities.includesGifts'),
          },
          { label: t('ledger.accounts.coins'), ...describeCoins(liabilities.coins) },
        ]}
      />
      <Section title={t('liabilities.venueFunded')} description={t('liabilities.venueFundedHint')}>
        <StatGrid
          stats={[
            {
              label: t('liabilities.rewardVouchers'),
              value: formatCop(liabilities.rewardVouchersCop),
            },
            {
              label: t('ledger.accounts.pending_coins'),
              ...describeCoins(liabilities.pendingCoins),
            },
          ]}
        />
      </Section>
    </>
  );
}

export function LiabilitiesPage(): ReactNode {
  const { t } = useTranslator();
  const query = useApiQuery<Liabilities>('/admin/liabilities');

  return (
    <Page title={t('navigation.liabilities')} description={t('liabilities.description')}>
      <QueryResult query={query}>{(data) => <LiabilityTotals liabilities={data} />}</QueryResult>
    </Page>
  );
}
