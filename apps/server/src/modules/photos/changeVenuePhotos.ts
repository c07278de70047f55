import { ApiError, type ManagedVenue, MAX_VENUE_PHOTO_COUNT } from '@cocuyo/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/connectDatabase';
import { runTransaction } from '../../database/runTransaction';
import type { Actor } from '../accounts/sessions';
import { assertManagesVenue } from '../accounts/venueAccess';
import { lockManagedVenue, updateVenueRow } from '../venueManagement/managedVenues';
import { getVenueRow, toManagedVenue } from '../venues/venueQueries';
import { convertPhoto } from './convertPhoto';
import { insertVenuePhoto } from './insertVenuePhoto';
import { photos } from './tables';

export async function addVenuePhoto(
  database: Database,
  actor: Actor,
  venueId: string,
  upload: Buffer,
): Promise<ManagedVenue> {
  assertManagesVenue(actor, venueId);
  const content = await convertPhoto(upload);

  return runTransaction(database, async (transaction) => {
    const { photoUrls } = await lockManagedVenue(transaction, actor, venueId);
    if (photoUrls.length >= MAX_VENUE_PHOTO_COUNT) {
      throw new ApiError('photo_limit_reached');
    }
    await insertVenuePhoto(transaction, venueId, content);
    return toManagedVenue(await getVenueRow(transaction, venueId));
  });
}

export function removeVenuePhoto(
  database: Database,
  actor: Actor,
  venueId: string,
  photoUrl: string,
): Promise<ManagedVenue> {
  return runTransaction(database, async (transaction) => {
    const venue = await lockManagedVenue(transaction, actor, venueId);
    await transaction
      .delete(photos)
      .where(and(eq(photos.venueId, venueId), sql`'/photos/' || ${photos.id} = ${photoUrl}`));
    const photoUrls = venue.photoUrls.filter((url) => url !== photoUrl);
    return toManagedVenue(await updateVenueRow(transaction, venueId, { photoUrls }));
  });
}

/** Moves `photoUrl` to the front, where the app's venue cards take it from. */
export function setCoverPhoto(
  database: Database,
  actor: Actor,
  venueId: string,
  photoUrl: string,
): Promise<ManagedVenue> {
  return runTransaction(database, async (transaction) => {
    const venue = await lockManagedVenue(transaction, actor, venueId);
    if (!venue.photoUrls.includes(photoUrl)) {
      throw new ApiError('not_found');
    }
    const photoUrls = [photoUrl, ...venue.photoUrls.filter((url) => url !== photoUrl)];
    return toManagedVenue(await updateVenueRow(transaction, venueId, { photoUrls }));
  });
}
