import {
  ApiError,
  calculateRemainingAllowanceCop,
  calculateTicketRefund,
  findReturnError,
  getEffectiveTicketStatus,
  getUsableCreditCop,
  isTicketUpcoming,
  type Ticket,
} from '@cocuyo/core';
import {
  createPageSchema,
  idParamsSchema,
  ticketListQuerySchema,
  ticketSchema,
} from '@cocuyo/core/schemas';
import type { FakeRoutePlugin } from '../dependencies';
import {
  type FakeStore,
  getRecord,
  selectPage,
  type TicketRecord,
  type UserRecord,
} from '../FakeStore';
import { runIdempotently } from '../runIdempotently';

export function toTicket(record: TicketRecord, now: Date): Ticket {
  const status = getEffectiveTicketStatus(record, now);
  return {
    ...record,
    status,
    qrSecret: status === 'active' ? record.qrSecret : undefined,
    creditRemainingCop: getUsableCreditCop(record, now),
  };
}

export function listOwnedTickets(store: FakeStore, user: UserRecord): TicketRecord[] {
  return store.tickets.filter(({ ownerId }) => ownerId === user.id);
}

export const ticketRoutes: FakeRoutePlugin = async (server, { store, clock }) => {
  // The fake cannot accept a gift, so a ticket's owner is always its purchaser.
  function returnTicket(user: UserRecord, ticketId: string): Ticket {
    const ticket = getRecord(listOwnedTickets(store, user), ticketId);
    const errorCode = findReturnError(ticket, clock.getNow());
    if (errorCode) {
      throw new ApiError(errorCode);
    }
    const remainingTickets = getRecord(store.purchases, ticket.purchaseId).tickets.filter(
      ({ id, status }) => id !== ticketId && status !== 'returned',
    );
    const refund = calculateTicketRefund(ticket, remainingTickets);
    if (refund.balanceCop > calculateRemainingAllowanceCop(user.wallet)) {
      throw new ApiError('max_balance_exceeded');
    }

    ticket.status = 'returned';
    user.wallet.balanceCop += refund.balanceCop;
    user.wallet.coins += refund.coins - refund.reversedCoins;
    const { ticketTypes } = getRecord(store.events, ticket.eventId);
    const ticketType = getRecord(ticketTypes, ticket.ticketTypeId);
    ticketType.sold -= 1;
    ticketType.available += 1;
    return toTicket(ticket, clock.getNow());
  }

  server.get(
    '/tickets',
    {
      schema: {
        querystring: ticketListQuerySchema,
        response: { 200: createPageSchema(ticketSchema) },
      },
    },
    ({ fakeUser, query }) => {
      const now = clock.getNow();
      const tickets = listOwnedTickets(store, fakeUser).map((ticket) => toTicket(ticket, now));
      const ticketsByPeriod = {
        upcoming: tickets.filter((ticket) => isTicketUpcoming(ticket, now)),
        past: tickets.filter((ticket) => !isTicketUpcoming(ticket, now)),
      };
      return selectPage(query.period ? ticketsByPeriod[query.period] : tickets, query);
    },
  );

  server.post(
    '/tickets/:id/return',
    { schema: { params: idParamsSchema, response: { 200: ticketSchema } } },
    (request) =>
      runIdempotently(store, request, () => returnTicket(request.fakeUser, request.params.id)),
  );
};
