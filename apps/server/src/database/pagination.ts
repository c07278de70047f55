import { ApiError, type Page } from '@cocuyo/core';
import { idSchema } from '@cocuyo/core/schemas';
import { type Column, lt, type SQL } from 'drizzle-orm';
import type { z } from 'zod';

/**
 * Builds a page from a query that fetched `limit + 1` items; the extra one shows that more exist.
 * `getSortKey` returns what `decodeCursor` gives back for the next page.
 */
export function createPage<Item>(
  items: Item[],
  limit: number,
  getSortKey: (item: Item) => unknown,
): Page<Item> {
  const lastItem = items.length > limit ? items[limit - 1] : undefined;
  const nextCursor = lastItem
    ? Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url')
    : null;
  return { items: items.slice(0, limit), nextCursor };
}

export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_input', {
      message: 'cursor: must be the nextCursor of a previous page',
      details: { field: 'cursor' },
    });
  }
}

/** The condition for the next page of a list that is ordered by `idColumn` descending. */
export function isBeforeIdCursor(idColumn: Column, cursor: string | undefined): SQL | undefined {
  const lastId = decodeCursor(cursor, idSchema);
  return lastId ? lt(idColumn, lastId) : undefined;
}
