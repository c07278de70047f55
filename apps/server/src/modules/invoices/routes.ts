import { idParamsSchema, invoiceUploadResponseSchema } from '@cocuyo/core/schemas';
import multipart from '@fastify/multipart';
import type { RoutePlugin } from '../../dependencies';
import { MANAGEMENT_ROLES } from '../../plugins/accessControl';
import { assertManagesVenue } from '../accounts/venueAccess';
import { readUploadedFiles, UPLOAD_FORMAT_DESCRIPTION } from './readUploadedFiles';
import { uploadInvoices, uploadInvoicesAsUser } from './uploadInvoices';

export const invoiceRoutes: RoutePlugin = async (server, { dependencies }) => {
  await server.register(multipart);

  server.post(
    '/manage/venues/:id/invoices',
    {
      config: { access: MANAGEMENT_ROLES },
      schema: {
        summary: `Upload a venue's invoices as ${UPLOAD_FORMAT_DESCRIPTION}`,
        params: idParamsSchema,
        response: { 200: invoiceUploadResponseSchema },
      },
    },
    async (request) => {
      const { actor, params } = request;
      assertManagesVenue(actor, params.id);
      const files = await readUploadedFiles(request);
      const upload = { venueId: params.id, uploaderId: actor.id, files };
      return { results: await uploadInvoicesAsUser(dependencies, upload) };
    },
  );

  server.post(
    '/pos/invoices',
    {
      config: { access: 'venueApiKey' },
      schema: {
        summary: `Upload invoices from a point-of-sale system as ${UPLOAD_FORMAT_DESCRIPTION}`,
        response: { 200: invoiceUploadResponseSchema },
      },
    },
    async (request) => {
      const { id: uploaderId, venueId } = request.venueApiKey;
      const files = await readUploadedFiles(request);
      return { results: await uploadInvoices(dependencies, { venueId, uploaderId, files }) };
    },
  );
};
