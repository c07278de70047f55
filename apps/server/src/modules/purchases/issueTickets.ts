import { splitTenders } from '@cocuyo/core';
import type { Transaction } from '../../database/runTransaction';
import { createTenderTransfers } from '../ledger/createTenderTransfers';
import { postTransfers } from '../ledger/postTransfers';
import { generateQrSecret } from '../tickets/qrSecrets';
import { type TicketRow, tickets } from '../tickets/tables';
import type { PurchaseRow, TicketItem } from './tables';

/** Posts the tenders of `purchase` and inserts its tickets. The caller then takes the capacity. */
export async function issueTickets(
  transaction: Transaction,
  purchase: PurchaseRow & { item: TicketItem },
  now: Date,
): Promise<TicketRow[]> {
  const { id: purchaseId, userId, venueId } = purchase;
  const { eventId, ticketTypeId, quantity, terms } = purchase.item;

  await postTransfers(
    transaction,
    { userId, venueId, refType: 'ticket_purchase', refId: purchaseId, createdAt: now },
    createTenderTransfers(userId, { kind: 'event_sales', id: eventId }, purchase),
  );

  const newTickets = splitTenders(purchase, quantity).map((tenderShare) => ({
    ...terms,
    ...tenderShare,
    ticketTypeId,
    eventId,
    venueId,
    purchaseId,
    ownerId: userId,
    qrSecret: generateQrSecret(),
  }));
  return transaction.insert(tickets).values(newTickets).returning();
}
