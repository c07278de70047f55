import { getBusinessDate, type ManagedReservation } from '@cocuyo/core';
import { Alert, SegmentedControl, SimpleGrid } from '@mantine/core';
import { IconArmchair, IconInfoCircle } from '@tabler/icons-react';
import { type ReactNode, useState } from 'react';
import { NightPicker } from '../../components/NightPicker';
import { Page } from '../../components/Page';
import { PagedResult } from '../../components/PagedResult';
import { Section } from '../../components/Section';
import { useVenue } from '../../layout/VenueLayout';
import { useTranslator } from '../../locales/useTranslator';
import { ReservationCard } from './ReservationCard';
import { useReservations } from './useReservations';

function ReservationsByNight({ reservations }: { reservations: ManagedReservation[] }): ReactNode {
  const { formatNight } = useTranslator();
  const nights = new Set(reservations.map(({ dateTime }) => getBusinessDate(dateTime)));

  return [...nights].map((night) => (
    <Section key={night} title={formatNight(night)}>
      <SimpleGrid cols={{ base: 1, md: 2, xl: 3 }} spacing="sm">
        {reservations
          .filter(({ dateTime }) => getBusinessDate(dateTime) === night)
          .map((reservation) => (
            <ReservationCard key={reservation.id} reservation={reservation} />
          ))}
      </SimpleGrid>
    </Section>
  ));
}

export function ReservationsPage(): ReactNode {
  const { t } = useTranslator();
  const venue = useVenue();
  const [view, setView] = useState<'byNight' | 'requests'>('byNight');
  const [businessDate, setBusinessDate] = useState(() => getBusinessDate(new Date()));
  const queries = {
    byNight: useReservations({ venueId: venue.id, businessDate }),
    requests: useReservations({ venueId: venue.id, status: 'pending' }),
  };
  const requestCount = `${queries.requests.data?.length ?? 0}${queries.requests.hasNextPage ? '+' : ''}`;

  return (
    <Page title={t('navigation.reservations')} description={t('reservations.description')}>
      {!venue.acceptsReservations && (
        <Alert color="neutral" radius="lg" icon={<IconInfoCircle />}>
          {t('reservations.disabled')}
        </Alert>
      )}
      <SegmentedControl
        maw={420}
        value={view}
        onChange={setView}
        data={[
          { value: 'byNight', label: t('reservations.byNight.label') },
          { value: 'requests', label: t('reservations.requests.label', { requestCount }) },
        ]}
      />
      {view === 'byNight' && <NightPicker businessDate={businessDate} onChange={setBusinessDate} />}
      <PagedResult
        query={queries[view]}
        empty={{
          icon: IconArmchair,
          title: t(`reservations.${view}.emptyTitle`),
          description: t(`reservations.${view}.empty`),
        }}
      >
        {(reservations) => <ReservationsByNight reservations={reservations} />}
      </PagedResult>
    </Page>
  );
}
