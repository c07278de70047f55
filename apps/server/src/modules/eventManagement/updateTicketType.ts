import {
  ApiError,
  assertEventOpen,
  type TicketType,
  type UpdateTicketTypeRequest,
} from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import type { Actor } from '../accounts/sessions';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { toTicketType } from '../events/eventQueries';
import { lockManagedEvent } from '../events/lockManagedEvent';
import { ticketTypes } from '../events/tables';

/** The changes apply to later purchases: a ticket keeps the terms on which it was bought. */
export function updateTicketType(
  { database, clock }: Dependencies,
  actor: Actor,
  ticketTypeId: string,
  changes: UpdateTicketTypeRequest,
): Promise<TicketType> {
  const now = clock.getNow();
  const isThisTicketType = eq(ticketTypes.id, ticketTypeId);

  return runTransaction(database, async (transaction) => {
    const { eventId } = requireRow(
      await transaction.select().from(ticketTypes).where(isThisTicketType),
    );
    const event = await lockManagedEvent(transaction, actor, eventId);
    assertEventOpen(event, now);

    const current = requireRow(
      await transaction.select().from(ticketTypes).where(isThisTicketType).for('no key update'),
    );
    const minCapacity = current.sold + current.held;
    if (changes.capacity < minCapacity) {
      throw new ApiError('capacity_below_sold', {
        message: `Capacity cannot be lower than the ${minCapacity} sold or being paid for`,
        details: { field: 'capacity', minCapacity },
      });
    }

    await transaction.update(ticketTypes).set(changes).where(isThisTicketType);
    await recordAuditEntry(transaction, {
      actorId: actor.id,
      action: 'ticket_type_updated',
      venueId: event.venueId,
      targetId: ticketTypeId,
      details: changes,
      createdAt: now,
    });
    return toTicketType({ ...current, ...changes });
  });
}
