import { type DoorConflict, formatBogotaTime } from '@cocuyo/core';
import { IconDoorEnter } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { LIVE_QUERY_OPTIONS, usePagedQuery } from '../../api/queries';
import { PagedTable } from '../../components/PagedTable';
import { Section } from '../../components/Section';
import { TitledCell } from '../../components/TitledCell';
import { useTranslator } from '../../locales/useTranslator';

export function DoorConflictsSection({ eventId }: { eventId: string }): ReactNode {
  const { t, formatTimestamp } = useTranslator();
  const conflicts = usePagedQuery<DoorConflict>(
    `/manage/events/${eventId}/door-conflicts`,
    {},
    LIVE_QUERY_OPTIONS,
  );

  return (
    <Section title={t('doorConflicts.title')} description={t('doorConflicts.description')}>
      <PagedTable
        query={conflicts}
        empty={{
          icon: IconDoorEnter,
          title: t('doorConflicts.emptyTitle'),
          description: t('doorConflicts.empty'),
        }}
        columns={[
          {
            header: t('doorConflicts.scannedAt'),
            kind: 'date',
            renderCell: ({ scannedAt }) => formatTimestamp(scannedAt),
          },
          {
            header: t('doorConflicts.reason'),
            renderCell: ({ reason, otherAdmissionAt }) => (
              <TitledCell
                title={t(`doorConflicts.reasons.${reason}`)}
                caption={
                  otherAdmissionAt &&
                  t('doorConflicts.otherAdmission', { time: formatBogotaTime(otherAdmissionAt) })
                }
              />
            ),
          },
          {
            header: t('doorConflicts.holder'),
            renderCell: ({ holderName, ticketTypeName }) => (
              <TitledCell
                title={holderName || t('common.erasedAccount')}
                caption={ticketTypeName}
              />
            ),
          },
          {
            header: t('doorConflicts.staff'),
            renderCell: ({ staffName }) => staffName || t('common.erasedAccount'),
          },
        ]}
      />
    </Section>
  );
}
