import { assertEventOpen, type ManagedEvent, type UpdateEventRequest } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import type { Actor } from '../accounts/sessions';
import { lockManagedEvent } from '../events/lockManagedEvent';
import { events } from '../events/tables';
import { getManagedEvent } from './managedEventQueries';

export function updateEvent(
  { database, clock }: Dependencies,
  actor: Actor,
  eventId: string,
  changes: UpdateEventRequest,
): Promise<ManagedEvent> {
  return runTransaction(database, async (transaction) => {
    assertEventOpen(await lockManagedEvent(transaction, actor, eventId), clock.getNow());
    await transaction.update(events).set(changes).where(eq(events.id, eventId));
    return getManagedEvent(transaction, actor, eventId);
  });
}
