import { type ReactNode, useState } from 'react';
import { useIsOnline, useTranslation } from '../../hooks';
import type { CachedTicket } from '../../store/ticketsApi';
import { type GiftableItem, GiftSheet } from '../gifts/GiftSheet';
import { ReturnSheet } from '../returns/ReturnSheet';
import { Button, ButtonRow } from '../ui';
import { useInactiveReason } from './useInactiveReason';

interface TicketActionsProps {
  ticket: CachedTicket;
  /** The user's tickets for the same event, including `ticket`. */
  eventTickets: CachedTicket[];
}

function toGiftableItem(ticket: CachedTicket): GiftableItem {
  const { id, venueId, venue, eventId, event, ticketTypeName, creditCop } = ticket;
  return {
    itemId: id,
    item: {
      type: 'ticket',
      venueId,
      venueName: venue.name,
      eventId,
      eventTitle: event.title,
      startsAt: event.startsAt,
      ticketTypeName,
      creditCop,
    },
  };
}

export function TicketActions({ ticket, eventTickets }: TicketActionsProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isActive = useInactiveReason(ticket) === null;
  const [isGiftOpen, setIsGiftOpen] = useState(false);
  // An id, so that a sync that changes the selection cannot change which ticket is returned.
  const [returnTicketId, setReturnTicketId] = useState<string>();

  const giftableItems = [ticket, ...eventTickets.filter(({ id }) => id !== ticket.id)]
    .filter(
      ({ status, ticketTypeId }) => status === 'active' && ticketTypeId === ticket.ticketTypeId,
    )
    .map(toGiftableItem);

  return (
    <>
      {isActive && (
        <ButtonRow>
          <Button
            label={t('gifts.gift')}
            icon="gift-outline"
            variant="secondary"
            isDisabled={!isOnline}
            onPress={() => setIsGiftOpen(true)}
          />
          <Button
            label={t('returns.return')}
            icon="cash-refund"
            variant="secondary"
            isDisabled={!isOnline}
            onPress={() => setReturnTicketId(ticket.id)}
          />
        </ButtonRow>
      )}
      <GiftSheet
        isOpen={isGiftOpen}
        onClose={() => setIsGiftOpen(false)}
        itemType="ticket"
        items={giftableItems}
      />
      {returnTicketId !== undefined && (
        <ReturnSheet ticketId={returnTicketId} onClose={() => setReturnTicketId(undefined)} />
      )}
    </>
  );
}
