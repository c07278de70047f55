import { eq } from 'drizzle-orm';
import { type Placeholders, prepareStatement } from '../../database/prepareStatement';
import { runPipeline } from '../../database/runPipeline';
import type { Transaction } from '../../database/runTransaction';
import { postTransfers } from '../ledger/postTransfers';
import { grantStamp } from '../stamps/grantStamp';
import { type TicketRow, tickets } from '../tickets/tables';

const markTicketUsed = prepareStatement(
  'mark_ticket_used',
  (executor, { id, usedAt }: Placeholders<{ id: string; usedAt: Date }>) =>
    executor.update(tickets).set({ status: 'used', usedAt }).where(eq(tickets.id, id)),
);

/** Marks a locked, admissible ticket as used and grants its owner the cover credit and a stamp. */
export async function admitTicket(
  transaction: Transaction,
  { id, ownerId, venueId, creditCop }: Pick<TicketRow, 'id' | 'ownerId' | 'venueId' | 'creditCop'>,
  usedAt: Date,
): Promise<void> {
  await runPipeline(transaction, () => [
    markTicketUsed(transaction, { id, usedAt }),
    postTransfers(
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
    ),
    grantStamp(transaction, { userId: ownerId, venueId, occurredAt: usedAt }),
  ]);
}
