import type { ManagedEvent } from '@cocuyo/core';
import { SegmentedControl } from '@mantine/core';
import { IconPlus, IconTicket } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { usePagedQuery } from '../../api/queries';
import { DialogButton } from '../../components/DialogButton';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { TitledCell } from '../../components/TitledCell';
import { useVenue } from '../../layout/VenueLayout';
import { useTranslator } from '../../locales/useTranslator';
import { CreateEventForm } from './eventForms';
import { EventStatusBadge } from './EventStatusBadge';
import { SoldMeter } from './SoldMeter';

const PERIODS = ['upcoming', 'past'] as const;

export function EventsPage(): ReactNode {
  const { t, formatCop, formatDateTime, formatInteger } = useTranslator();
  const venue = useVenue();
  const [searchParams, setSearchParams] = useSearchParams();
  const period = searchParams.get('period') === 'past' ? 'past' : 'upcoming';
  const events = usePagedQuery<ManagedEvent>(`/manage/venues/${venue.id}/events`, { period });

  return (
    <Page
      title={t('navigation.events')}
      description={t('events.description')}
      actions={
        <DialogButton label={t('events.new')} icon={IconPlus} variant="primary">
          {() => <CreateEventForm />}
        </DialogButton>
      }
    >
      <SegmentedControl
        w={{ xs: 'fit-content' }}
        value={period}
        onChange={(value) => setSearchParams({ period: value }, { replace: true })}
        data={PERIODS.map((value) => ({ value, label: t(`events.${value}.label`) }))}
      />
      <PagedTable
        query={events}
        empty={{
          icon: IconTicket,
          title: t(`events.${period}.emptyTitle`),
          description: t(`events.${period}.empty`),
        }}
        columns={[
          {
            header: t('events.event'),
            renderCell: ({ id, title, startsAt }) => (
              <TitledCell to={id} title={title} caption={formatDateTime(startsAt)} />
            ),
          },
          { header: t('common.status'), renderCell: (event) => <EventStatusBadge event={event} /> },
          { header: t('events.sold'), renderCell: (event) => <SoldMeter {...event} /> },
          {
            header: t('events.admitted'),
            kind: 'number',
            renderCell: (event) => formatInteger(event.admitted),
          },
          {
            header: t('events.sales'),
            kind: 'number',
            renderCell: (event) => formatCop(event.salesCop),
          },
        ]}
      />
    </Page>
  );
}
