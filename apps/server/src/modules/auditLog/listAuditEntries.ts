import type { AuditEntry, Page, PageQuery } from '@cocuyo/core';
import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/connectDatabase';
import { createPage, isBeforeIdCursor } from '../../database/pagination';
import { users } from '../accounts/tables';
import { events, ticketTypes } from '../events/tables';
import { venueApiKeys } from '../venueApiKeys/tables';
import { venues } from '../venues/tables';
import { auditEntries } from './tables';

const targetUsers = alias(users, 'target_users');
const TARGET_NAME: SQL<string | null> =
  sql`coalesce(${targetUsers.name}, ${ticketTypes.name}, ${venueApiKeys.name})`;
const TARGET_EVENT_ID = sql`coalesce(${ticketTypes.eventId}, ${auditEntries.targetId})`;

/** Lists the entries of `venueId`, or of the whole network without it, newest first. */
export async function listAuditEntries(
  executor: Executor,
  { venueId, cursor, limit }: PageQuery & { venueId?: string },
): Promise<Page<AuditEntry>> {
  const rows = await executor
    .select({
      ...getTableColumns(auditEntries),
      actorName: users.name,
      venueName: venues.name,
      targetName: TARGET_NAME,
      event: { title: events.title, startsAt: events.startsAt },
    })
    .from(auditEntries)
    .innerJoin(users, eq(users.id, auditEntries.actorId))
    .leftJoin(venues, eq(venues.id, auditEntries.venueId))
    .leftJoin(targetUsers, eq(targetUsers.id, auditEntries.targetId))
    .leftJoin(venueApiKeys, eq(venueApiKeys.id, auditEntries.targetId))
    .leftJoin(ticketTypes, eq(ticketTypes.id, auditEntries.targetId))
    .leftJoin(events, eq(events.id, TARGET_EVENT_ID))
    .where(
      and(
        venueId ? eq(auditEntries.venueId, venueId) : undefined,
        isBeforeIdCursor(auditEntries.id, cursor),
      ),
    )
    .orderBy(desc(auditEntries.id))
    .limit(limit + 1);
  const entries = rows.map(({ event, ...row }) => ({
    ...row,
    event: event && { title: event.title, startsAt: event.startsAt.toISOString() },
    createdAt: row.createdAt.toISOString(),
  }));
  return createPage(entries, limit, (entry) => entry.id);
}
