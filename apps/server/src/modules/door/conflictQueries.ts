import {
  type AdmissionContext,
  type ConflictReason,
  type DoorConflict,
  type Page,
  type PageQuery,
  RECENT_CONFLICT_HOURS,
} from '@cocuyo/core';
import { subHours } from 'date-fns/subHours';
import { and, desc, eq, gt, isNotNull, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/connectDatabase';
import { createPage, isBeforeIdCursor } from '../../database/pagination';
import type { Actor } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { getManagedEventRow } from '../events/eventQueries';
import { ticketTypes } from '../events/tables';
import { tickets } from '../tickets/tables';
import { offlineAdmissions } from './tables';

const IS_CONFLICT = isNotNull(offlineAdmissions.conflictReason);
const staff = alias(users, 'staff');

function matchRecentUploads({ staffVenueId, now }: AdmissionContext): SQL | undefined {
  return and(
    eq(offlineAdmissions.venueId, staffVenueId),
    gt(offlineAdmissions.uploadedAt, subHours(now, RECENT_CONFLICT_HOURS)),
  );
}

async function listConflicts(
  executor: Executor,
  condition: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<DoorConflict>> {
  const rows = await executor
    .select({
      id: offlineAdmissions.id,
      reason: sql<ConflictReason>`${offlineAdmissions.conflictReason}`,
      ticketId: tickets.id,
      ticketTypeName: ticketTypes.name,
      holderName: users.name,
      staffName: staff.name,
      scannedAt: offlineAdmissions.scannedAt,
      otherAdmissionAt: offlineAdmissions.otherAdmissionAt,
    })
    .from(offlineAdmissions)
    .innerJoin(tickets, eq(tickets.id, offlineAdmissions.ticketId))
    .innerJoin(ticketTypes, eq(ticketTypes.id, tickets.ticketTypeId))
    .innerJoin(users, eq(users.id, tickets.ownerId))
    .innerJoin(staff, eq(staff.id, offlineAdmissions.staffId))
    .where(and(IS_CONFLICT, condition, isBeforeIdCursor(offlineAdmissions.id, cursor)))
    .orderBy(desc(offlineAdmissions.id))
    .limit(limit + 1);

  const items = rows.map((row) => ({
    ...row,
    scannedAt: row.scannedAt.toISOString(),
    otherAdmissionAt: row.otherAdmissionAt?.toISOString() ?? null,
  }));
  return createPage(items, limit, (conflict) => conflict.id);
}

export function countRecentConflicts(
  executor: Executor,
  context: AdmissionContext,
): Promise<number> {
  return executor.$count(offlineAdmissions, and(IS_CONFLICT, matchRecentUploads(context)));
}

export function listRecentConflicts(
  executor: Executor,
  context: AdmissionContext,
  query: PageQuery,
): Promise<Page<DoorConflict>> {
  return listConflicts(executor, matchRecentUploads(context), query);
}

export async function listEventConflicts(
  executor: Executor,
  actor: Actor,
  eventId: string,
  query: PageQuery,
): Promise<Page<DoorConflict>> {
  await getManagedEventRow(executor, actor, eventId);
  return listConflicts(executor, eq(offlineAdmissions.eventId, eventId), query);
}
