import { formatNit, type NetworkVenue } from '@cocuyo/core';
import { Avatar, Group, TextInput } from '@mantine/core';
import { useDebouncedState } from '@mantine/hooks';
import { IconBuildingStore, IconPlus, IconSearch } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries';
import type { Column } from '../../components/DataTable';
import { DialogButton } from '../../components/DialogButton';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { StatusBadge } from '../../components/StatusBadge';
import { TitledCell } from '../../components/TitledCell';
import { useTranslator } from '../../locales/useTranslator';
import { CreateVenueForm } from './CreateVenueForm';

const SEARCH_DEBOUNCE_MS = 300;
const PAGE_SIZE = 20;
const STATUS_TONES = { active: 'positive', suspended: 'negative' } as const;

export function VenuesPage(): ReactNode {
  const { t, formatCop, formatPercentage } = useTranslator();
  const [search, setSearch] = useDebouncedState('', SEARCH_DEBOUNCE_MS);
  const venues = usePagedQuery<NetworkVenue>('/admin/venues', { search, limit: PAGE_SIZE });

  const columns: Column<NetworkVenue>[] = [
    {
      header: t('common.venue'),
      renderCell: ({ id, name, category, city, photoUrls }) => (
        <Group gap="sm" wrap="nowrap">
          <Avatar src={photoUrls[0]} alt="" name={name} color="neutral" radius="md" size={44} />
          <TitledCell
            to={`/venues/${id}`}
            title={name}
            caption={`${t(`profile.categories.${category}`)} · ${city}`}
          />
        </Group>
      ),
    },
    { header: 'NIT', renderCell: ({ taxId }) => formatNit(taxId) },
    {
      header: t('common.status'),
      renderCell: ({ status }) => (
        <StatusBadge tone={STATUS_TONES[status]} label={t(`venues.statuses.${status}`)} />
      ),
    },
    {
      header: t('contract.commission'),
      kind: 'number',
      renderCell: (venue) => formatPercentage(venue.commissionBasisPoints),
    },
    {
      header: t('settlement.owed'),
      kind: 'number',
      renderCell: (venue) => formatCop(venue.owedCop),
    },
  ];

  return (
    <Page
      title={t('navigation.venues')}
      description={t('venues.description')}
      actions={
        <DialogButton label={t('venues.new')} icon={IconPlus} variant="primary" size="lg">
          {() => <CreateVenueForm />}
        </DialogButton>
      }
    >
      <TextInput
        type="search"
        maw={420}
        maxLength={80}
        aria-label={t('venues.search')}
        placeholder={t('venues.search')}
        leftSection={<IconSearch size={18} />}
        onChange={({ target }) => setSearch(target.value)}
      />
      <PagedTable
        query={venues}
        columns={columns}
        empty={{
          icon: IconBuildingStore,
          title: t(search ? 'venues.noMatchTitle' : 'venues.emptyTitle'),
          description: t(search ? 'venues.noMatch' : 'venues.empty'),
        }}
      />
    </Page>
  );
}
