import type { Instant } from '../common/bogotaTime';
import { formatCop } from '../common/money';
import { ApiError } from '../errors';
import type { EventStatus, TicketType } from '../events/schemas';
import { hasEventEnded } from '../tickets/ticketStatus';

export const MAX_TICKETS_PER_PURCHASE = 10;

interface SaleEvent {
  status: EventStatus;
  endsAt: Instant;
}

/** Throws unless `event` is scheduled and has not ended. */
export function assertEventOpen(event: SaleEvent, now: Date): void {
  if (event.status === 'cancelled') {
    throw new ApiError('event_cancelled');
  }
  if (hasEventEnded(event, now)) {
    throw new ApiError('event_ended');
  }
}

/** Throws unless `quantity` tickets of `ticketType` can be bought for `expectedTotalCop`. */
export function assertTicketsPurchasable(
  ticketType: Pick<TicketType, 'status' | 'priceCop' | 'available'>,
  { quantity, expectedTotalCop }: { quantity: number; expectedTotalCop: number },
): void {
  const { status, priceCop, available } = ticketType;
  if (status !== 'on_sale') {
    throw new ApiError('not_on_sale');
  }
  if (available < quantity) {
    throw new ApiError('sold_out', { details: { available } });
  }
  const totalCop = priceCop * quantity;
  if (totalCop !== expectedTotalCop) {
    throw new ApiError('price_changed', {
      message: `The price has changed. The new total is ${formatCop(totalCop, 'en')}.`,
      details: { totalCop },
    });
  }
}
