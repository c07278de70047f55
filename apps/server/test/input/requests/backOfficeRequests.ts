import { createFailedRefund, postPayout } from '../../fixtures/backOffice';
import { postPayment } from '../../fixtures/payments';
import { createInvoiceXml, createTestSale, postFiles } from '../../fixtures/receipts';
import { createTestAdmin } from '../../fixtures/users';
import { VENUE_REQUEST } from '../../fixtures/venues';
import { createVenueRecords, MANAGEMENT_REQUESTS } from '../../routeAccess/managementRequests';
import { createRequestBuilder, defineRequests } from '../requestBuilder';

async function createManagerRecords(testContext) {
  const records = await createVenueRecords(testContext);
  return { ...records, caller: records.venue.manager };
}

async function createAdminRecords(testContext) {
  const { venue, guest } = await createTestSale(testContext);
  await postPayment(guest, venue, 100_000);
  return { venue, guest, caller: await createTestAdmin(testContext) };
}

export const BACK_OFFICE_REQUESTS = [
  ...defineRequests(createManagerRecords, {
    ...MANAGEMENT_REQUESTS,
    'GET /photos/:id': (user, { photoUrl }) => user.get(photoUrl),
    'POST /pos/invoices': (_user, { apiKey, invoice }) =>
      postFiles(createRequestBuilder({ token: apiKey.key }), '/pos/invoices', {
        'invoice.xml': createInvoiceXml(invoice),
      }),
  }),

  ...defineRequests(createAdminRecords, {
    'POST /admin/failed-card-refunds/:id/retry': async (user, _records, testContext) =>
      user.post(`/admin/failed-card-refunds/${await createFailedRefund(testContext)}/retry`),
    'POST /admin/payouts/:id/reverse': async (user, { caller, venue }) =>
      user.post(`/admin/payouts/${(await postPayout(caller, venue, 30_000)).body.id}/reverse`),
    'GET /admin/users': (user, { guest }) => user.get(`/admin/users?search=${guest.idNumber}`),
    'GET /admin/users/:id': (user, { guest }) => user.get(`/admin/users/${guest.id}`),
    'PATCH /admin/users/:id': (user, { guest }) =>
      user.patch(`/admin/users/${guest.id}`, { idType: 'CC', idNumber: '1020304051' }),
    'GET /admin/users/:id/ledger': (user, { guest }) => user.get(`/admin/users/${guest.id}/ledger`),
    'POST /admin/venues': (user) => user.post('/admin/venues', VENUE_REQUEST),
    'PATCH /admin/venues/:id': (user, { venue }) =>
      user.patch(`/admin/venues/${venue.id}`, { commissionBasisPoints: 500 }),
    'POST /admin/venues/:id/managers': (user, { venue, guest }) =>
      user.post(`/admin/venues/${venue.id}/managers`, { email: guest.email }),
    'DELETE /admin/venues/:id/managers/:userId': (user, { venue }) =>
      user.delete(`/admin/venues/${venue.id}/managers/${venue.manager.id}`),
    'POST /admin/venues/:id/payouts': (user, { venue }) => postPayout(user, venue, 30_000),
    'PATCH /manage/venues/:id': (user, { venue }) =>
      user.patch(`/manage/venues/${venue.id}`, {
        hours: [{ day: 5, open: '20:00', close: '03:00' }],
      }),
  }),
];
