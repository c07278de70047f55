import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useAppDispatch, useTranslation } from '../../hooks';
import { api } from '../../store/api';
import {
  CardSkeleton,
  Column,
  DetailHeader,
  EmptyState,
  PageIndicator,
  Pager,
  QueryFallback,
  ScrollScreen,
} from '../ui';
import { TicketDetails } from './TicketDetails';
import { TicketQrPass } from './TicketQrPass';
import { useTicketGroups } from './useTicketGroups';

export function TicketScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  const [selectedId, setSelectedId] = useState(ticketId);
  const { upcoming, past } = useTicketGroups();

  // The ticket may have been admitted while its code was on screen.
  useEffect(() => () => void dispatch(api.util.invalidateTags(['Tickets'])), [dispatch]);

  const groups = [...(upcoming.groups ?? []), ...(past.groups ?? [])];
  const tickets =
    groups.find((group) => group.tickets.some(({ id }) => id === selectedId))?.tickets ?? [];
  const selectedIndex = tickets.findIndex(({ id }) => id === selectedId);
  const selectedTicket = tickets[selectedIndex];

  if (!selectedTicket) {
    return (
      <ScrollScreen header={<DetailHeader title={t('tickets.detailTitle')} />}>
        {upcoming.groups && !upcoming.query.isFetching && !past.query.isFetching ? (
          <EmptyState
            icon="ticket-outline"
            title={t('tickets.notFoundTitle')}
            message={t('tickets.notFoundMessage')}
            action={{
              label: t('checkout.viewTickets'),
              onPress: () => router.dismissTo('/tickets'),
            }}
          />
        ) : (
          <QueryFallback queries={[upcoming.query]} skeleton={<CardSkeleton />} />
        )}
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={<DetailHeader title={selectedTicket.event.title} />}
      onRefresh={upcoming.query.refetch}
    >
      <Column>
        <Pager
          // Remounted when the group changes size, so that the selected ticket stays in view.
          key={tickets.length}
          items={tickets}
          getKey={({ id }) => id}
          initialIndex={selectedIndex}
          onIndexChange={(index) => setSelectedId(tickets[index]?.id ?? selectedId)}
          renderPage={(ticket, index) => (
            <TicketQrPass
              ticket={ticket}
              positionLabel={
                tickets.length > 1
                  ? t('common.pageOf', { number: index + 1, total: tickets.length })
                  : undefined
              }
              onRetry={upcoming.query.refetch}
            />
          )}
        />
        <PageIndicator pageCount={tickets.length} selectedIndex={selectedIndex} />
      </Column>
      <TicketDetails ticket={selectedTicket} />
    </ScrollScreen>
  );
}
