import {
  createTextSchema,
  idSchema,
  type ManagedVenue,
  type Page,
  type PageQuery,
  type Venue,
} from '@cocuyo/core';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/connectDatabase';
import { createPage, decodeCursor } from '../../database/pagination';
import { requireRow } from '../../database/requireRow';
import { type VenueRow, venues } from './tables';

const sortKeySchema = z.object({ name: createTextSchema(80), id: idSchema });

export function toManagedVenue(row: VenueRow): ManagedVenue {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function getVenueRow(executor: Executor, venueId: string): Promise<VenueRow> {
  return requireRow(await executor.select().from(venues).where(eq(venues.id, venueId)));
}

export async function listVenues(
  executor: Executor,
  { cursor, limit }: PageQuery,
): Promise<Page<Venue>> {
  const lastKey = decodeCursor(cursor, sortKeySchema);
  const rows = await executor
    .select()
    .from(venues)
    .where(
      and(
        eq(venues.status, 'active'),
        lastKey && sql`(${venues.name}, ${venues.id}) > (${lastKey.name}, ${lastKey.id})`,
      ),
    )
    .orderBy(venues.name, venues.id)
    .limit(limit + 1);
  return createPage(rows, limit, ({ name, id }) => ({ name, id }));
}
