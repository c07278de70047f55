import { formatBogotaDateTime, formatBogotaTime } from '../common/bogotaTime';
import { formatCop } from '../common/money';
import type { GiftItem } from '../gifts/schemas';
import type { NotificationSource, NotificationText } from './formatNotification';

function formatEvent(event: { eventTitle: string; venueName: string; startsAt: string }): string {
  return `${event.eventTitle} at ${event.venueName} (${formatBogotaDateTime(event.startsAt, 'en')})`;
}

function formatItem(item: GiftItem): string {
  return item.type === 'ticket'
    ? `ticket for ${formatEvent(item)}`
    : `voucher of ${formatCop(item.amountCop, 'en')} for ${item.venueName}`;
}

function formatTable(table: { partySize: number; venueName: string; dateTime: string }): string {
  return `table for ${table.partySize} at ${table.venueName} (${formatBogotaDateTime(table.dateTime, 'en')})`;
}

export function formatEnglishNotification({
  content,
  actorName,
}: NotificationSource): NotificationText {
  const name = actorName || 'Someone';

  switch (content.type) {
    case 'gift_received':
      return { title: 'You have a gift', body: `${name} sent you a ${formatItem(content.item)}.` };
    case 'gift_claimed':
      return {
        title: 'A gift was waiting for you',
        body: `${name} sent you a ${formatItem(content.item)}. It is now yours.`,
      };
    case 'gift_accepted':
      return { title: 'Gift accepted', body: `${name} accepted your ${formatItem(content.item)}.` };
    case 'gift_declined':
      return { title: 'Gift declined', body: `Your ${formatItem(content.item)} is back with you.` };
    case 'gift_expired':
      return {
        title: 'Your gift was not accepted in time',
        body: `Your ${formatItem(content.item)} is back with you.`,
      };
    case 'reservation_confirmed':
      return { title: 'Reservation confirmed', body: `Your ${formatTable(content)} is confirmed.` };
    case 'reservation_declined':
      return {
        title: 'Reservation declined',
        body: `Your ${formatTable(content)} could not be confirmed.`,
      };
    case 'event_cancelled':
      return {
        title: 'Event cancelled',
        body: `${formatEvent(content)} was cancelled. Unused tickets are refunded to the Cocuyo balance of whoever bought them.`,
      };
    case 'event_rescheduled': {
      const returnOffer = content.returnDeadline
        ? ` If you cannot go, you can return your ticket until ${formatBogotaDateTime(content.returnDeadline, 'en')}.`
        : '';
      return {
        title: 'Event rescheduled',
        body: `${content.eventTitle} at ${content.venueName} is now on ${formatBogotaDateTime(content.startsAt, 'en')}, until ${formatBogotaTime(content.endsAt)}.${returnOffer}`,
      };
    }
    case 'ticket_refunded':
      return {
        title: 'A ticket you gave was refunded',
        body: `${formatCop(content.balanceCop, 'en')} for ${content.eventTitle} is back in your balance.`,
      };
    case 'card_refunded':
      return {
        title: 'Payment refunded',
        body: `We could not complete your order, so we refunded ${formatCop(content.amountCop, 'en')} to the card or wallet you paid with. Your bank may take a few days to show it.`,
      };
  }
}
