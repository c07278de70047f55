import { runTransaction } from '@cocuyo/server/database/runTransaction';
import { insertVenuePhoto } from '@cocuyo/server/modules/photos/insertVenuePhoto';
import { photos } from '@cocuyo/server/modules/photos/tables';
import { renderVenueArtwork } from './artwork/renderVenueArtwork';
import { CATALOG_VENUES } from './catalog';
import type { SeedContext } from './seedContext';
import { getVenueId } from './seedIds';

/** Draws artwork for each catalog venue that has no photo. */
export async function seedVenuePhotos({ dependencies: { database } }: SeedContext): Promise<void> {
  const rows = await database.selectDistinct({ venueId: photos.venueId }).from(photos);
  const venueIdsWithPhotos = new Set(rows.map(({ venueId }) => venueId));
  const venuesWithoutPhotos = CATALOG_VENUES.filter(
    ({ name }) => !venueIdsWithPhotos.has(getVenueId(name)),
  );

  await Promise.all(
    venuesWithoutPhotos.map(async (venue) => {
      const images = await renderVenueArtwork(venue);
      await runTransaction(database, async (transaction) => {
        for (const image of images) {
          await insertVenuePhoto(transaction, getVenueId(venue.name), image);
        }
      });
    }),
  );
}
