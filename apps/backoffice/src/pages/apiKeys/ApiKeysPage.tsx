import type { VenueApiKey } from '@cocuyo/core';
import { Code } from '@mantine/core';
import { IconKey, IconPlus } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { apiClient } from '../../api/apiClient';
import { usePagedQuery } from '../../api/queries';
import { ConfirmButton } from '../../components/ConfirmButton';
import type { Column } from '../../components/DataTable';
import { DialogButton } from '../../components/DialogButton';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { Section } from '../../components/Section';
import { StatusBadge } from '../../components/StatusBadge';
import { TitledCell } from '../../components/TitledCell';
import { useVenue } from '../../layout/VenueLayout';
import { useTranslator } from '../../locales/useTranslator';
import { CreateApiKeyForm } from './CreateApiKeyForm';

const EXAMPLE_REQUEST = `curl ${location.origin}/pos/invoices -H "Authorization: Bearer $API_KEY" -F file=@invoice.xml`;

export function ApiKeysPage(): ReactNode {
  const { t, formatTimestamp } = useTranslator();
  const venue = useVenue();
  const apiKeys = usePagedQuery<VenueApiKey>(`/manage/venues/${venue.id}/api-keys`);

  const columns: Column<VenueApiKey>[] = [
    {
      header: t('common.name'),
      renderCell: ({ name, keySuffix }) => (
        <TitledCell title={name} caption={`•••• ${keySuffix}`} />
      ),
    },
    {
      header: t('common.status'),
      renderCell: ({ revokedAt }) =>
        revokedAt ? (
          <StatusBadge tone="neutral" label={t('apiKeys.revokedStatus')} />
        ) : (
          <StatusBadge tone="positive" label={t('apiKeys.activeStatus')} />
        ),
    },
    {
      header: t('apiKeys.createdAt'),
      kind: 'date',
      renderCell: ({ createdAt }) => formatTimestamp(createdAt),
    },
    {
      header: t('apiKeys.lastUsedAt'),
      kind: 'date',
      renderCell: ({ lastUsedAt }) =>
        lastUsedAt ? formatTimestamp(lastUsedAt) : t('apiKeys.neverUsed'),
    },
  ];

  function renderRevokeButton({ id, name, revokedAt }: VenueApiKey): ReactNode {
    return (
      !revokedAt && (
        <ConfirmButton
          label={t('apiKeys.revoke')}
          title={t('apiKeys.revokeTitle', { name })}
          message={t('apiKeys.revokeMessage')}
          successMessage={t('apiKeys.revoked')}
          sendRequest={() => apiClient.post(`/manage/api-keys/${id}/revoke`)}
        />
      )
    );
  }

  return (
    <Page
      title={t('navigation.apiKeys')}
      description={t('apiKeys.description')}
      actions={
        <DialogButton label={t('apiKeys.new')} icon={IconPlus} variant="primary">
          {(closeDialog) => <CreateApiKeyForm onClose={closeDialog} />}
        </DialogButton>
      }
    >
      <PagedTable
        query={apiKeys}
        columns={columns}
        renderActions={renderRevokeButton}
        empty={{ icon: IconKey, title: t('apiKeys.emptyTitle'), description: t('apiKeys.empty') }}
      />
      <Section title={t('apiKeys.example')}>
        <Code block>{EXAMPLE_REQUEST}</Code>
      </Section>
    </Page>
  );
}
