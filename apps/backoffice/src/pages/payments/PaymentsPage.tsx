import {
  convertCoinsToCop,
  formatBogotaTime,
  getBusinessDate,
  type VenuePayment,
} from '@cocuyo/core';
import { IconWallet } from '@tabler/icons-react';
import { type ReactNode, useState } from 'react';
import { apiClient } from '../../api/apiClient';
import { usePagedQuery } from '../../api/queries';
import { ConfirmButton } from '../../components/ConfirmButton';
import type { Column } from '../../components/DataTable';
import { NightPicker } from '../../components/NightPicker';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { TitledCell } from '../../components/TitledCell';
import { useVenue } from '../../layout/VenueLayout';
import { useTranslator } from '../../locales/useTranslator';

const STATUS_TONES = { paid: 'positive', voided: 'negative' } as const;

function Tenders({ payment }: { payment: VenuePayment }): ReactNode {
  const { t, formatCop } = useTranslator();
  const tenders = [
    ['cover_credit', payment.paidCredit],
    ['voucher', payment.paidVoucher],
    ['coins', convertCoinsToCop(payment.paidCoins)],
    ['balance', payment.paidBalance],
  ] as const;

  return tenders
    .filter(([, amountCop]) => amountCop > 0)
    .map(([account, amountCop]) => (
      <div key={account}>{`${t(`ledger.accounts.${account}`)}: ${formatCop(amountCop)}`}</div>
    ));
}

export function PaymentsPage(): ReactNode {
  const { t, formatCop, formatNight } = useTranslator();
  const venue = useVenue();
  const [businessDate, setBusinessDate] = useState(() => getBusinessDate(new Date()));
  const payments = usePagedQuery<VenuePayment>(`/manage/venues/${venue.id}/payments`, {
    businessDate,
  });

  const columns: Column<VenuePayment>[] = [
    {
      header: t('payments.time'),
      kind: 'date',
      renderCell: ({ createdAt }) => formatBogotaTime(createdAt),
    },
    {
      header: t('roles.guest'),
      renderCell: ({ payerName, kind }) => (
        <TitledCell
          title={payerName || t('common.erasedAccount')}
          caption={t(`payments.kinds.${kind}`)}
        />
      ),
    },
    { header: t('payments.tenders'), renderCell: (payment) => <Tenders payment={payment} /> },
    {
      header: t('common.status'),
      renderCell: ({ status }) => (
        <StatusBadge tone={STATUS_TONES[status]} label={t(`payments.statuses.${status}`)} />
      ),
    },
    {
      header: t('common.total'),
      kind: 'number',
      renderCell: ({ totalCop }) => <b>{formatCop(totalCop)}</b>,
    },
  ];

  function renderVoidButton({ id, status, totalCop, payerName }: VenuePayment): ReactNode {
    return (
      status === 'paid' && (
        <ConfirmButton
          label={t('payments.void')}
          title={t('payments.voidTitle', { amount: formatCop(totalCop) })}
          message={t('payments.voidMessage', { name: payerName || t('common.erasedAccount') })}
          successMessage={t('payments.voided')}
          sendRequest={() => apiClient.post(`/manage/payments/${id}/void`)}
        />
      )
    );
  }

  return (
    <Page title={t('navigation.payments')} description={t('payments.description')}>
      <NightPicker businessDate={businessDate} onChange={setBusinessDate} />
      <Section title={formatNight(businessDate)}>
        <PagedTable
          query={payments}
          columns={columns}
          renderActions={renderVoidButton}
          empty={{
            icon: IconWallet,
            title: t('payments.emptyTitle'),
            description: t('payments.empty'),
          }}
        />
      </Section>
    </Page>
  );
}
