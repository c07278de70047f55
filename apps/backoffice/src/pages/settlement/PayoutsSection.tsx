import type { Payout } from '@cocuyo/core';
import { IconTransfer } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { apiClient } from '../../api/apiClient';
import { useIsAdmin, usePagedQuery } from '../../api/queries';
import { ConfirmButton } from '../../components/ConfirmButton';
import { PagedTable } from '../../components/PagedTable';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { useVenue } from '../../layout/VenueLayout';
import { useTranslator } from '../../locales/useTranslator';

export function PayoutsSection(): ReactNode {
  const { t, formatCop, formatTimestamp } = useTranslator();
  const venue = useVenue();
  const isAdmin = useIsAdmin();
  const payouts = usePagedQuery<Payout>(`/manage/venues/${venue.id}/payouts`);

  function renderReverseButton({ id, amountCop, reversedAt }: Payout): ReactNode {
    return (
      !reversedAt && (
        <ConfirmButton
          label={t('payouts.reverse')}
          title={t('payouts.reverseTitle')}
          message={t('payouts.reverseMessage', { amount: formatCop(amountCop) })}
          successMessage={t('payouts.reversed')}
          sendRequest={() => apiClient.post(`/admin/payouts/${id}/reverse`)}
        />
      )
    );
  }

  return (
    <Section title={t('payouts.title')}>
      <PagedTable
        query={payouts}
        empty={{
          icon: IconTransfer,
          title: t('payouts.emptyTitle'),
          description: t('payouts.empty'),
        }}
        columns={[
          {
            header: t('common.date'),
            kind: 'date',
            renderCell: (payout) => formatTimestamp(payout.createdAt),
          },
          { header: t('payouts.reference'), renderCell: (payout) => payout.reference },
          {
            header: t('common.status'),
            renderCell: (payout) =>
              payout.reversedAt ? (
                <StatusBadge tone="negative" label={t('payouts.reversedStatus')} />
              ) : (
                <StatusBadge tone="positive" label={t('payouts.paidStatus')} />
              ),
          },
          {
            header: t('common.amount'),
            kind: 'number',
            renderCell: (payout) => formatCop(payout.amountCop),
          },
        ]}
        renderActions={isAdmin ? renderReverseButton : undefined}
      />
    </Section>
  );
}
