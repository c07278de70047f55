import type {
  AdmissionContext,
  ManifestIndex,
  ManifestPage,
  ManifestPageQuery,
} from '@cocuyo/core';
import { idSchema, syncTokenSchema } from '@cocuyo/core/schemas';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/connectDatabase';
import { createPage, decodeCursor } from '../../database/pagination';
import { requireRow } from '../../database/requireRow';
import { users } from '../accounts/tables';
import { events, ticketTypes } from '../events/tables';
import { revokedTicketSecrets, tickets } from '../tickets/tables';
import { countRecentConflicts } from './conflictQueries';
import { matchDoorEvents } from './matchDoorEvents';

const cursorSchema = z.object({ lastId: idSchema, syncToken: syncTokenSchema });

// Bounds the signatures that a scanner computes for one code.
const MAX_REVOKED_SECRET_COUNT = 10;

const REVOKED_QR_SECRETS = sql<string[]>`array(
  select qr_secret from ${revokedTicketSecrets} revoked
  where revoked.ticket_id = ${tickets.id}
  order by revoked.id desc
  limit ${MAX_REVOKED_SECRET_COUNT}
)`;

/** Returns tonight's events in full, so that each refresh carries cancellations and new times. */
export async function getManifestIndex(
  executor: Executor,
  context: AdmissionContext,
): Promise<ManifestIndex> {
  const namesById = sql<
    Record<string, string>
  >`json_object_agg(${ticketTypes.id}, ${ticketTypes.name})`;
  const rows = await executor
    .select({ event: events, ticketTypeNames: namesById })
    .from(events)
    .innerJoin(ticketTypes, eq(ticketTypes.eventId, events.id))
    .where(matchDoorEvents(context))
    .groupBy(events.id)
    .orderBy(events.startsAt);

  return {
    venueId: context.staffVenueId,
    events: rows.map(({ event, ticketTypeNames }) => ({
      ...event,
      ticketTypeNames,
      startsAt: event.startsAt.toISOString(),
      endsAt: event.endsAt.toISOString(),
    })),
    conflictCount: await countRecentConflicts(executor, context),
  };
}

/**
 * Returns `<PostgreSQL's start time>.<id of the oldest running transaction>`. Any change that a later
 * statement cannot see has that id or a higher one, however late it commits. A timestamp or a
 * sequence value gives no such guarantee, because it is assigned before COMMIT.
 */
async function createSyncToken(executor: Executor): Promise<string> {
  const { rows } = await executor.execute<{ startTime: string; transactionId: string }>(sql`
    select extract(epoch from pg_postmaster_start_time())::bigint::text as "startTime",
      pg_snapshot_xmin(pg_current_snapshot())::text as "transactionId"`);
  const { startTime, transactionId } = requireRow(rows);
  return `${startTime}.${transactionId}`;
}

/**
 * The system column `xmin` is the transaction that last wrote a row, so writers keep no change log.
 * `age` orders its 32-bit values across wraparound. A restore or a failover reuses transaction ids,
 * so a token with another start time matches every row.
 */
function matchChangedSince(previousToken: string, currentToken: string): SQL | undefined {
  const [startTime, transactionId] = previousToken.split('.');
  if (!currentToken.startsWith(`${startTime}.`)) {
    return undefined;
  }
  return sql`least(age(${tickets}.xmin), age(${users}.xmin)) <= age(${transactionId}::xid8::xid)`;
}

/** Lists an event's tickets. With `since`, it lists every changed one and may repeat others. */
export async function listManifestTickets(
  executor: Executor,
  context: AdmissionContext,
  eventId: string,
  { since, cursor, limit }: ManifestPageQuery,
): Promise<ManifestPage> {
  requireRow(
    await executor
      .select({ id: events.id })
      .from(events)
      .where(and(eq(events.id, eventId), matchDoorEvents(context))),
  );
  // Every page repeats the first page's token, so a change behind the cursor is in the next refresh.
  const position = decodeCursor(cursor, cursorSchema);
  const syncToken = position?.syncToken ?? (await createSyncToken(executor));

  const rows = await executor
    .select({
      id: tickets.id,
      eventId: tickets.eventId,
      ticketTypeId: tickets.ticketTypeId,
      status: tickets.status,
      usedAt: tickets.usedAt,
      qrSecret: tickets.qrSecret,
      revokedQrSecrets: REVOKED_QR_SECRETS,
      holderName: users.name,
      creditCop: tickets.creditCop,
    })
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.ownerId))
    .where(
      and(
        eq(tickets.eventId, eventId),
        position && gt(tickets.id, position.lastId),
        since ? matchChangedSince(since, syncToken) : undefined,
      ),
    )
    .orderBy(tickets.id)
    .limit(limit + 1);

  const items = rows.map((row) => ({ ...row, usedAt: row.usedAt?.toISOString() ?? null }));
  return { ...createPage(items, limit, ({ id }) => ({ lastId: id, syncToken })), syncToken };
}
