import { assertEventOpen, type CreateTicketTypeRequest, type TicketType } from '@cocuyo/core';
import { requireRow } from '../../database/requireRow';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import type { Actor } from '../accounts/sessions';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { toTicketType } from './eventQueries';
import { lockManagedEvent } from './lockManagedEvent';
import { ticketTypes } from './tables';

export function createTicketType(
  { database, clock }: Dependencies,
  actor: Actor,
  eventId: string,
  request: CreateTicketTypeRequest,
): Promise<TicketType> {
  const now = clock.getNow();

  return runTransaction(database, async (transaction) => {
    const event = await lockManagedEvent(transaction, actor, eventId);
    assertEventOpen(event, now);

    const ticketType = requireRow(
      await transaction
        .insert(ticketTypes)
        .values({ ...request, eventId })
        .returning(),
    );
    await recordAuditEntry(transaction, {
      actorId: actor.id,
      action: 'ticket_type_created',
      venueId: event.venueId,
      targetId: ticketType.id,
      details: request,
      createdAt: now,
    });
    return toTicketType(ticketType);
  });
}
