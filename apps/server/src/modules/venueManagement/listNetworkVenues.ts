import { type NetworkVenue, type NetworkVenueListQuery, type Page, parseNit } from '@cocuyo/core';
import { createTextSchema, idSchema } from '@cocuyo/core/schemas';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/connectDatabase';
import { createPage, decodeCursor } from '../../database/pagination';
import { getOwedAmounts } from '../settlement/statements';
import { venues } from '../venues/tables';
import { normalizeSearchText } from '../venues/venueFilter';
import { toManagedVenue } from '../venues/venueQueries';

const sortKeySchema = z.object({ name: createTextSchema(80), id: idSchema });

function matchesSearch(search: string): SQL | undefined {
  const taxId = parseNit(search);
  const searchedText = sql`${venues.normalizedName} || ' ' || ${venues.normalizedCity}`;
  return or(
    sql`strpos(${searchedText}, nullif(${normalizeSearchText(search)}, '')) > 0`,
    taxId ? eq(venues.taxId, taxId) : undefined,
  );
}

/** Lists active and suspended venues by name, with what each is owed. */
export async function listNetworkVenues(
  executor: Executor,
  { search, cursor, limit }: NetworkVenueListQuery,
  now: Date,
): Promise<Page<NetworkVenue>> {
  const lastKey = decodeCursor(cursor, sortKeySchema);
  const rows = await executor
    .select()
    .from(venues)
    .where(
      and(
        search ? matchesSearch(search) : undefined,
        lastKey && sql`(${venues.name}, ${venues.id}) > (${lastKey.name}, ${lastKey.id})`,
      ),
    )
    .orderBy(venues.name, venues.id)
    .limit(limit + 1);

  const venueIds = rows.map((row) => row.id);
  const owedAmounts = await getOwedAmounts(executor, venueIds, now);
  const items = rows.map((row) => ({
    ...toManagedVenue(row),
    owedCop: owedAmounts.get(row.id) ?? 0,
  }));
  return createPage(items, limit, ({ name, id }) => ({ name, id }));
}
