import type { AuditEntry, Page, PageQuery } from '@cocuyo/core';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/connectDatabase';
import { createPage, isBeforeIdCursor } from '../../database/pagination';
import { users } from '../accounts/tables';
import { events } from '../events/tables';
import { venues } from '../venues/tables';
import { auditEntries } from './tables';

const targetUsers = alias(users, 'target_users');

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
      targetName: sql<string | null>`coalesce(${targetUsers.name}, ${events.title})`,
    })
    .from(auditEntries)
    .innerJoin(users, eq(users.id, auditEntries.actorId))
    .leftJoin(venues, eq(venues.id, auditEntries.venueId))
    .leftJoin(targetUsers, eq(targetUsers.id, auditEntries.targetId))
    .leftJoin(events, eq(events.id, auditEntries.targetId))
    .where(
      and(
        venueId ? eq(auditEntries.venueId, venueId) : undefined,
        isBeforeIdCursor(auditEntries.id, cursor),
      ),
    )
    .orderBy(desc(auditEntries.id))
    .limit(limit + 1);
  const entries = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return createPage(entries, limit, (entry) => entry.id);
}
