import { eq, sql } from 'drizzle-orm';
import { generateId } from '../../database/columns';
import type { Transaction } from '../../database/runTransaction';
import { venues } from '../venues/tables';
import { photos } from './tables';

/** Stores the WebP image `content` and appends its path to the venue's `photoUrls`. */
export async function insertVenuePhoto(
  transaction: Transaction,
  venueId: string,
  content: Buffer,
): Promise<void> {
  const id = generateId();
  await transaction.insert(photos).values({ id, venueId, content });
  await transaction
    .update(venues)
    .set({ photoUrls: sql`array_append(${venues.photoUrls}, ${`/photos/${id}`})` })
    .where(eq(venues.id, venueId));
}
