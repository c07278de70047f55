import {
  ApiError,
  calculateRemainingAllowanceCop,
  findReturnError,
  getReturnDeadline,
  type ReturnErrorCode,
  type ReturnPreview,
  type Ticket,
} from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import type { Dependencies } from '../../dependencies';
import { getUserRow } from '../accounts/users';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { tickets } from '../tickets/tables';
import { findTickets } from '../tickets/ticketQueries';
import { getWallet } from '../wallets/walletQueries';
import {
  getRefundableTicket,
  lockRefundableTicket,
  type OwnedTicketKey,
  type RefundableTicket,
} from './refundableTicket';
import { refundTicket } from './refundTicket';

function isGiftedTicket(ticket: RefundableTicket): boolean {
  return ticket.ownerId !== ticket.purchaserId;
}

async function findErrorCode(
  executor: Executor,
  ticket: RefundableTicket,
  now: Date,
): Promise<ReturnErrorCode | null> {
  const errorCode = findReturnError(ticket, now);
  if (errorCode) {
    return errorCode;
  }
  const purchaserWallet = await getWallet(executor, ticket.purchaserId);
  if (ticket.refund.balanceCop <= calculateRemainingAllowanceCop(purchaserWallet)) {
    return null;
  }
  return isGiftedTicket(ticket) ? 'purchaser_max_balance_exceeded' : 'max_balance_exceeded';
}

export async function previewReturn(
  { database, clock }: Dependencies,
  key: OwnedTicketKey,
): Promise<ReturnPreview> {
  const ticket = await getRefundableTicket(database, key);
  const { name } = await getUserRow(database, ticket.purchaserId);
  return {
    errorCode: await findErrorCode(database, ticket, clock.getNow()),
    deadline: getReturnDeadline(ticket)?.toISOString() ?? null,
    refund: ticket.refund,
    purchaser: isGiftedTicket(ticket) ? { name } : null,
  };
}

export function returnTicket(
  { database, clock }: Dependencies,
  request: IdempotentRequest,
  ticketId: string,
): Promise<Ticket> {
  const now = clock.getNow();

  async function getReturnedTicket(executor: Executor): Promise<Ticket> {
    const condition = eq(tickets.id, ticketId);
    return requireRow(await findTickets(executor, { condition, limit: 1 }, now));
  }

  return runIdempotently(database, request, {
    async execute(transaction) {
      const key = { id: ticketId, ownerId: request.actor.id };
      const ticket = await lockRefundableTicket(transaction, key);
      const errorCode = await findErrorCode(transaction, ticket, now);
      if (errorCode) {
        throw new ApiError(errorCode);
      }
      await refundTicket(transaction, ticket, now);
      return getReturnedTicket(transaction);
    },
    replay: getReturnedTicket,
  });
}
