import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/runTransaction';
import { postTransfers } from '../ledger/postTransfers';
import { grantStamp } from '../stamps/grantStamp';
import { type TicketRow, tickets } from '../tickets/tables';

/** Marks a locked, admissible ticket as used and grants its owner the cover credit and a stamp. */
export async function admitTicket(
  transaction: Transaction,
  { id, ownerId, venueId, creditCop }: TicketRow,
  usedAt: Date,
): Promise<void> {
  await transaction.update(tickets).set({ status: 'used', usedAt }).where(eq(tickets.id, id));
  await postTransfers(
    transaction,
    { userId: ownerId, venueId, refType: 'ticket', refId: id, createdAt: usedAt },
    [
      {
        type: 'credit_grant',
        source: { kind: 'venue_promotions', id: venueId },
        destination: { kind: 'cover_credit', id },
        amount: creditCop,
      },
    ],
  );
  await grantStamp(transaction, { userId: ownerId, venueId, occurredAt: usedAt });
}
