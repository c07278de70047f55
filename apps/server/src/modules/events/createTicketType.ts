import { assertEventOpen, type CreateTicketTypeRequest, type TicketType } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import { requireRow } from '../../database/requireRow';
import type { Dependencies } from '../../dependencies';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { toTicketType } from './eventQueries';
import { lockManagedEvent } from './lockManagedEvent';
import { ticketTypes } from './tables';

export function createTicketType(
  { database, clock }: Dependencies,
  request: IdempotentRequest<CreateTicketTypeRequest>,
  eventId: string,
): Promise<TicketType> {
  const { actor, body } = request;
  const now = clock.getNow();

  return runIdempotently(database, request, {
    async execute(transaction, id) {
      const event = await lockManagedEvent(transaction, actor, eventId);
      assertEventOpen(event, now);

      const ticketType = requireRow(
        await transaction
          .insert(ticketTypes)
          .values({ ...body, id, eventId })
          .returning(),
      );
      await recordAuditEntry(transaction, {
        actorId: actor.id,
        action: 'ticket_type_created',
        venueId: event.venueId,
        targetId: ticketType.id,
        details: body,
        createdAt: now,
      });
      return toTicketType(ticketType);
    },
    async replay(transaction, id) {
      const rows = await transaction.select().from(ticketTypes).where(eq(ticketTypes.id, id));
      return toTicketType(requireRow(rows));
    },
  });
}
