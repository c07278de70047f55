import { type InboxNotification, toEpochMs } from '@cocuyo/core';

/** Returns the screen that shows what a notification reports. */
export function getNotificationRoute({ content, createdAt }: InboxNotification): string {
  switch (content.type) {
    case 'gift_received':
    case 'gift_accepted':
    case 'gift_declined':
    case 'gift_expired':
      return '/gifts';
    case 'gift_claimed':
      return content.item.type === 'ticket' ? '/tickets' : '/vouchers';
    case 'reservation_confirmed':
    case 'reservation_declined':
      return toEpochMs(createdAt) < toEpochMs(content.dateTime)
        ? '/reservations'
        : '/reservations?period=past';
    case 'event_cancelled':
      return '/tickets?period=past';
    case 'event_rescheduled':
      return '/tickets';
    case 'ticket_refunded':
      return '/activity';
    case 'card_refunded':
      return '/notifications';
  }
}
