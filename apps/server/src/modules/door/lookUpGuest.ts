import {
  type GuestLookupResult,
  ID_TYPES,
  MAX_PAGE_SIZE,
  MINUTE_MS,
  normalizeIdNumber,
  parseNit,
} from '@cocuyo/core';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import type { Actor } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { events, ticketTypes } from '../events/tables';
import { consumeRateLimit, type RateLimit } from '../rateLimits/consumeRateLimit';
import { tickets } from '../tickets/tables';
import { doorTicketColumns, toGuestTicket } from './doorTicket';
import { matchDoorEvents } from './matchDoorEvents';
import { createScanContext } from './scanRecords';

const LOOKUP_RATE_LIMIT: RateLimit = {
  name: 'door_lookup',
  maxAttempts: 60,
  windowMs: 10 * MINUTE_MS,
};

const ID_TYPE_PREFIX_PATTERN = new RegExp(`^(${ID_TYPES.join('|')})`);

/** Staff do not choose a document type, so `text` is read in each way that it could be stored. */
function listIdNumberCandidates(text: string): string[] {
  const idNumber = normalizeIdNumber(text);
  return [idNumber, idNumber.replace(ID_TYPE_PREFIX_PATTERN, ''), parseNit(text) ?? idNumber];
}

/** Finds tonight's tickets by their holder's ID number, which several accounts can share. */
export async function lookUpGuest(
  dependencies: Dependencies,
  actor: Actor,
  idNumberText: string,
): Promise<GuestLookupResult> {
  await consumeRateLimit(dependencies, LOOKUP_RATE_LIMIT, actor.id);
  const context = createScanContext(actor, dependencies.clock.getNow());

  const rows = await dependencies.database
    .select(doorTicketColumns)
    .from(users)
    .innerJoin(tickets, eq(tickets.ownerId, users.id))
    .innerJoin(ticketTypes, eq(ticketTypes.id, tickets.ticketTypeId))
    .innerJoin(events, eq(events.id, tickets.eventId))
    .where(
      and(inArray(users.idNumber, listIdNumberCandidates(idNumberText)), matchDoorEvents(context)),
    )
    .orderBy(ne(tickets.status, 'active'), users.id, tickets.id)
    .limit(MAX_PAGE_SIZE);
  return { tickets: rows.map((ticket) => toGuestTicket(ticket, context)) };
}
