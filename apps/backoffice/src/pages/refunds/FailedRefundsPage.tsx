import type { FailedCardRefund, FailedTicketRefund } from '@cocuyo/core';
import { IconCreditCardRefund, IconTicket } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { apiClient } from '../../api/apiClient';
import { LIVE_QUERY_OPTIONS, usePagedQuery } from '../../api/queries';
import { type Column, DataTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { PagedResult } from '../../components/PagedResult';
import { PagedTable } from '../../components/PagedTable';
import { RequestButton } from '../../components/RequestButton';
import { Section } from '../../components/Section';
import { TitledCell } from '../../components/TitledCell';
import { useTranslator } from '../../locales/useTranslator';

function CardRefundsSection(): ReactNode {
  const { t, formatCop, formatTimestamp } = useTranslator();
  const refunds = usePagedQuery<FailedCardRefund>(
    '/admin/failed-card-refunds',
    {},
    LIVE_QUERY_OPTIONS,
  );

  return (
    <Section title={t('refunds.cards')} description={t('refunds.cardsHint')}>
      <PagedTable
        query={refunds}
        empty={{
          icon: IconCreditCardRefund,
          title: t('refunds.emptyTitle'),
          description: t('refunds.cardsEmpty'),
        }}
        columns={[
          {
            header: t('roles.guest'),
            renderCell: ({ userId, userName, createdAt }) => (
              <TitledCell
                to={`/admin/users/${userId}`}
                title={userName || t('common.erasedAccount')}
                caption={formatTimestamp(createdAt)}
              />
            ),
          },
          {
            header: t('refunds.lastError'),
            renderCell: ({ id, errorMessage }) => (
              <TitledCell title={errorMessage} caption={t('refunds.reference', { id })} />
            ),
          },
          {
            header: t('common.amount'),
            kind: 'number',
            renderCell: ({ amountCop }) => formatCop(amountCop),
          },
        ]}
        renderActions={({ id }) => (
          <RequestButton
            variant="default"
            successMessage={t('refunds.retried')}
            sendRequest={() => apiClient.post(`/admin/failed-card-refunds/${id}/retry`)}
          >
            {t('common.retry')}
          </RequestButton>
        )}
      />
    </Section>
  );
}

function TicketRefundsSection(): ReactNode {
  const { t, formatCop, formatTimestamp } = useTranslator();
  const refunds = usePagedQuery<FailedTicketRefund>('/admin/failed-ticket-refunds');

  const columns: Column<FailedTicketRefund>[] = [
    {
      header: t('events.event'),
      renderCell: (refund) => <TitledCell title={refund.eventTitle} caption={refund.venueName} />,
    },
    {
      header: t('roles.guest'),
      renderCell: ({ purchaserId }) => (
        <TitledCell to={`/admin/users/${purchaserId}`} title={t('refunds.openPurchaser')} />
      ),
    },
    {
      header: t('refunds.lastError'),
      renderCell: ({ errorMessage, lastAttemptAt }) => (
        <TitledCell title={errorMessage} caption={formatTimestamp(lastAttemptAt)} />
      ),
    },
    {
      header: t('common.amount'),
      kind: 'number',
      renderCell: ({ priceCop }) => formatCop(priceCop),
    },
  ];

  return (
    <Section title={t('refunds.tickets')} description={t('refunds.ticketsHint')}>
      <PagedResult
        query={refunds}
        empty={{
          icon: IconTicket,
          title: t('refunds.emptyTitle'),
          description: t('refunds.ticketsEmpty'),
        }}
      >
        {(rows) => <DataTable rows={rows} columns={columns} getRowKey={(row) => row.ticketId} />}
      </PagedResult>
    </Section>
  );
}

export function FailedRefundsPage(): ReactNode {
  const { t } = useTranslator();
  return (
    <Page title={t('navigation.refunds')} description={t('refunds.description')}>
      <CardRefundsSection />
      <TicketRefundsSection />
    </Page>
  );
}
