import { splitTenders } from '@cocuyo/core';
import { generateId } from '../../database/columns';
import { prepareInsert } from '../../database/prepareInsert';
import { runPipeline } from '../../database/runPipeline';
import type { Transaction } from '../../database/runTransaction';
import { createTenderTransfers } from '../ledger/createTenderTransfers';
import { postTransfers } from '../ledger/postTransfers';
import { generateQrSecret } from '../tickets/qrSecrets';
import { type TicketRow, tickets } from '../tickets/tables';
import type { PurchaseRow, TicketItem } from './tables';

const insertTickets = prepareInsert(tickets);

/** Posts the tenders of `purchase` and inserts its tickets. The caller then takes the capacity. */
export async function issueTickets(
  transaction: Transaction,
  purchase: PurchaseRow & { item: TicketItem },
  now: Date,
): Promise<TicketRow[]> {
  const { id: purchaseId, userId, venueId } = purchase;
  const { eventId, ticketTypeId, quantity, terms } = purchase.item;

  const ticketRows = splitTenders(purchase, quantity).map((tenderShare): TicketRow => ({
    id: generateId(),
    ticketTypeId,
    eventId,
    venueId,
    purchaseId,
    ownerId: userId,
    status: 'active',
    qrSecret: generateQrSecret(),
    usedAt: null,
    creditRemainingCop: 0,
    ...terms,
    ...tenderShare,
  }));

  await runPipeline(transaction, () => [
    postTransfers(
      transaction,
      { userId, venueId, refType: 'ticket_purchase', refId: purchaseId, createdAt: now },
      createTenderTransfers(userId, { kind: 'event_sales', id: eventId }, purchase),
    ),
    insertTickets(transaction, ticketRows),
  ]);
  return ticketRows;
}
