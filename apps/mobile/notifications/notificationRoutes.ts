import type { NotificationContent } from '@cocuyo/core';

/** Returns the screen that shows what a notification reports. */
export function getNotificationRoute(content: NotificationContent): string {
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
      return '/reservations';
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
