import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useAppDispatch, useTranslation } from '../../hooks';
import { api } from '../../store/api';
import { SentGifts } from '../gifts/SentGifts';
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
import { TicketActions } from './TicketActions';
import { TicketDetails } from './TicketDetails';
import { TicketQrPass } from './TicketQrPass';
import { useAdmissionPolling } from './useAdmissionPolling';
import { useTicketGroups } from './useTicketGroups';
import { useTicketSelection } from './useTicketSelection';

export function TicketScreen(): ReactNode {
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  // A notification can navigate to another ticket while this screen is open.
  return <TicketPages key={ticketId} ticketId={ticketId} />;
}

function TicketPages({ ticketId }: { ticketId: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { upcoming, past } = useTicketGroups();
  const { tickets, selectedTicket, selectTicket } = useTicketSelection(
    ticketId,
    upcoming.groups,
    past.groups,
  );

  useAdmissionPolling(tickets, upcoming.query.refetch);
  // The ticket may have been admitted since the last poll.
  useEffect(() => () => void dispatch(api.util.invalidateTags(['Tickets'])), [dispatch]);

  if (!selectedTicket) {
    return (
      <ScrollScreen header={<DetailHeader title={t('tickets.detailTitle')} />}>
        {upcoming.groups && !upcoming.query.isFetching && !past.query.isFetching ? (
          <EmptyState
            illustration="tickets"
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

  const selectedIndex = tickets.indexOf(selectedTicket);

  function handleRefresh(): PromiseLike<unknown> {
    dispatch(api.util.invalidateTags(['Gifts']));
    return upcoming.query.refetch();
  }

  return (
    <ScrollScreen
      header={<DetailHeader title={selectedTicket.event.title} />}
      onRefresh={handleRefresh}
    >
      <Column>
        <Pager
          // Remounted when the group changes size, so that the selected ticket stays in view.
          key={tickets.length}
          items={tickets}
          getKey={({ id }) => id}
          initialIndex={selectedIndex}
          onIndexChange={(index) => selectTicket((tickets[index] ?? selectedTicket).id)}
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
      <TicketActions ticket={selectedTicket} eventTickets={tickets} />
      <SentGifts
        isRelevant={({ item }) => item.type === 'ticket' && item.eventId === selectedTicket.eventId}
      />
      <TicketDetails ticket={selectedTicket} />
    </ScrollScreen>
  );
}
