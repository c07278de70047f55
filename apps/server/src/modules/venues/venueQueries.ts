import type { ManagedVenue } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { requireRow } from '../../database/requireRow';
import { type VenueRow, venues } from './tables';

export function toManagedVenue(row: VenueRow): ManagedVenue {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function getVenueRow(executor: Executor, venueId: string): Promise<VenueRow> {
  return requireRow(await executor.select().from(venues).where(eq(venues.id, venueId)));
}
