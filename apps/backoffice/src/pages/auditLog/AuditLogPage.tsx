import type { AuditEntry } from '@cocuyo/core';
import { IconHistory } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { usePagedQuery } from '../../api/queries';
import type { Column } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { TitledCell } from '../../components/TitledCell';
import { useTranslator } from '../../locales/useTranslator';

/** The keys of `details` that hold an action's main amount. */
const AMOUNT_KEYS = ['amountCop', 'totalCop', 'refundTotalCop', 'priceCop', 'stampRewardCop'];

/** Lists one venue's entries under /venues/:venueId, and the whole network's elsewhere. */
export function AuditLogPage(): ReactNode {
  const { t, formatCop, formatDateTime, formatPercentage, formatTimestamp } = useTranslator();
  const { venueId } = useParams();
  const entries = usePagedQuery<AuditEntry>(
    venueId ? `/manage/venues/${venueId}/audit-entries` : '/admin/audit-entries',
  );

  function formatAmount({ details }: AuditEntry): string | undefined {
    if ('commissionBasisPoints' in details) {
      return formatPercentage(Number(details.commissionBasisPoints));
    }
    const amountKey = AMOUNT_KEYS.find((key) => key in details);
    return amountKey && formatCop(Number(details[amountKey]));
  }

  // Weekly events share a title, so the date identifies them.
  function describeTarget({ targetName, event }: AuditEntry): string {
    const eventName = event && `${event.title} (${formatDateTime(event.startsAt)})`;
    return [targetName, eventName].filter(Boolean).join(' · ');
  }

  const venueColumn: Column<AuditEntry> = {
    header: t('common.venue'),
    renderCell: (entry) => entry.venueName,
  };

  return (
    <Page title={t('navigation.auditLog')} description={t('auditLog.description')}>
      <PagedTable
        query={entries}
        empty={{
          icon: IconHistory,
          title: t('auditLog.emptyTitle'),
          description: t('auditLog.empty'),
        }}
        columns={[
          {
            header: t('common.date'),
            kind: 'date',
            renderCell: (entry) => formatTimestamp(entry.createdAt),
          },
          {
            header: t('auditLog.action'),
            renderCell: (entry) => (
              <TitledCell
                title={t(`auditLog.actions.${entry.action}`)}
                caption={describeTarget(entry)}
              />
            ),
          },
          {
            header: t('auditLog.actor'),
            renderCell: (entry) => entry.actorName || t('common.erasedAccount'),
          },
          ...(venueId ? [] : [venueColumn]),
          { header: t('common.amount'), kind: 'number', renderCell: formatAmount },
        ]}
      />
    </Page>
  );
}
