import { type ClaimStatus, formatBogotaDay, type ReceiptClaim } from '@cocuyo/core';
import { IconCoins } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries';
import type { Column } from '../../components/DataTable';
import { DialogButton } from '../../components/DialogButton';
import { PagedTable } from '../../components/PagedTable';
import { TitledCell } from '../../components/TitledCell';
import { useTranslator } from '../../locales/useTranslator';
import { ConfirmClaimForm, RejectClaimForm } from './claimForms';

interface ClaimsTableProps {
  path: string;
  status: ClaimStatus;
  firstColumn: Column<ReceiptClaim>;
}

export function ClaimsTable({ path, status, firstColumn }: ClaimsTableProps): ReactNode {
  const { t, language, formatCop, formatInteger, formatTimestamp } = useTranslator();
  const claims = usePagedQuery<ReceiptClaim>(path, { status });

  const columns: Column<ReceiptClaim>[] = [
    firstColumn,
    {
      header: t('roles.guest'),
      renderCell: ({ guestName, buyerId }) => (
        <TitledCell
          title={guestName || t('common.erasedAccount')}
          caption={buyerId && t('claims.buyerId', { buyerId })}
        />
      ),
    },
    {
      header: t('invoices.documentTypes.Invoice'),
      renderCell: ({ invoiceNumber, cufe, issuedAt, hasIssueTime }) => (
        <TitledCell
          title={invoiceNumber ?? `CUFE ${cufe.slice(0, 8)}…`}
          caption={hasIssueTime ? formatTimestamp(issuedAt) : formatBogotaDay(issuedAt, language)}
        />
      ),
    },
    {
      header: t('common.total'),
      kind: 'number',
      renderCell: ({ totalCop }) => formatCop(totalCop),
    },
    status === 'rejected'
      ? {
          header: t('claims.reason'),
          renderCell: ({ rejectionCode }) => rejectionCode && t(`claims.reasons.${rejectionCode}`),
        }
      : {
          header: t('ledger.accounts.coins'),
          kind: 'number',
          renderCell: ({ coinsAwarded }) => formatInteger(coinsAwarded),
        },
  ];

  function renderReviewButtons(claim: ReceiptClaim): ReactNode {
    return (
      <>
        <DialogButton label={t('common.reject')} title={t('claims.reject')}>
          {(closeDialog) => <RejectClaimForm claim={claim} onClose={closeDialog} />}
        </DialogButton>
        {/* The figures of an uploaded invoice cannot be corrected. */}
        {claim.taxStatus === 'unknown' && (
          <DialogButton
            label={t(status === 'pending' ? 'common.confirm' : 'common.edit')}
            title={t('claims.confirm')}
            variant={status === 'pending' ? 'primary' : 'secondary'}
          >
            {(closeDialog) => <ConfirmClaimForm claim={claim} onClose={closeDialog} />}
          </DialogButton>
        )}
      </>
    );
  }

  return (
    <PagedTable
      query={claims}
      columns={columns}
      renderActions={status === 'rejected' ? undefined : renderReviewButtons}
      empty={{
        icon: IconCoins,
        title: t(`claims.${status}.emptyTitle`),
        description: t('claims.empty'),
      }}
    />
  );
}
