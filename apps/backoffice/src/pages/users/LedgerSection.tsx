import type { LedgerEntry } from '@cocuyo/core';
import { Text } from '@mantine/core';
import { IconWallet } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries';
import { PagedTable } from '../../components/PagedTable';
import { Section } from '../../components/Section';
import { TitledCell } from '../../components/TitledCell';
import { useTranslator } from '../../locales/useTranslator';

function SignedAmount({ amountCop, coins }: Pick<LedgerEntry, 'amountCop' | 'coins'>): ReactNode {
  const { t, formatCop, formatInteger } = useTranslator();
  const amount =
    coins === 0
      ? formatCop(amountCop)
      : t('common.coins', { count: Math.abs(coins), amount: formatInteger(coins) });
  return amountCop > 0 || coins > 0 ? (
    <Text span inherit c="positive">{`+${amount}`}</Text>
  ) : (
    amount
  );
}

export function LedgerSection({ userId }: { userId: string }): ReactNode {
  const { t, formatTimestamp } = useTranslator();
  const entries = usePagedQuery<LedgerEntry>(`/admin/users/${userId}/ledger`);

  return (
    <Section title={t('ledger.title')}>
      <PagedTable
        query={entries}
        empty={{ icon: IconWallet, title: t('ledger.emptyTitle'), description: t('ledger.empty') }}
        columns={[
          {
            header: t('common.date'),
            kind: 'date',
            renderCell: ({ createdAt }) => formatTimestamp(createdAt),
          },
          {
            header: t('ledger.entry'),
            renderCell: ({ type, refId }) => (
              <TitledCell title={t(`ledger.types.${type}`)} caption={refId} />
            ),
          },
          { header: t('common.venue'), renderCell: ({ venueName }) => venueName },
          {
            header: t('ledger.account'),
            renderCell: ({ account }) => t(`ledger.accounts.${account}`),
          },
          {
            header: t('common.amount'),
            kind: 'number',
            renderCell: (entry) => <SignedAmount {...entry} />,
          },
        ]}
      />
    </Section>
  );
}
