import { MAX_PHOTO_BYTES } from '@cocuyo/core';
import { idParamsSchema, managedVenueSchema, venuePhotoQuerySchema } from '@cocuyo/core/schemas';
import type { RoutePlugin } from '../../dependencies';
import { MANAGEMENT_ROLES } from '../../plugins/accessControl';
import { addVenuePhoto, removeVenuePhoto, setCoverPhoto } from './changeVenuePhotos';

export const photoManagementRoutes: RoutePlugin = async (server, { dependencies }) => {
  const { database } = dependencies;

  // A body of any Content-Type arrives as bytes. sharp would open a string as a file path.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  server.post(
    '/manage/venues/:id/photos',
    {
      config: { access: MANAGEMENT_ROLES },
      bodyLimit: MAX_PHOTO_BYTES,
      schema: {
        summary: 'Add a photo to a venue; the body is the JPEG, PNG or WebP file',
        params: idParamsSchema,
        response: { 201: managedVenueSchema },
      },
    },
    async ({ actor, params, body }, reply) => {
      const upload = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      return reply.status(201).send(await addVenuePhoto(database, actor, params.id, upload));
    },
  );

  server.delete(
    '/manage/venues/:id/photos',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: 'Remove a photo from a venue',
        params: idParamsSchema,
        querystring: venuePhotoQuerySchema,
        response: { 200: managedVenueSchema },
      },
    },
    ({ actor, params, query }) => removeVenuePhoto(database, actor, params.id, query.photoUrl),
  );

  server.post(
    '/manage/venues/:id/photos/cover',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: "Make a photo the venue's first",
        params: idParamsSchema,
        querystring: venuePhotoQuerySchema,
        response: { 200: managedVenueSchema },
      },
    },
    ({ actor, params, query }) => setCoverPhoto(database, actor, params.id, query.photoUrl),
  );
};
