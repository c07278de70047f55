import { addWeeks } from 'date-fns';
import { createImage, postPhoto, TICKET_TYPE_REQUEST } from '../fixtures/backOffice';
import { postPayment } from '../fixtures/payments';
import { claimInvoice, createInvoiceXml, createTestSale, postFiles } from '../fixtures/receipts';
import { insertReservation } from '../fixtures/reservations';
import { insertEvent, insertTicketType } from '../fixtures/venues';

const PERIOD = 'from=2027-01-01&to=2027-01-31';
const PHOTO = await createImage(300, 300).jpeg().toBuffer();

function getNextWeekTimes({ startsAt, endsAt }) {
  return {
    startsAt: addWeeks(startsAt, 1).toISOString(),
    endsAt: addWeeks(endsAt, 1).toISOString(),
  };
}

/** Creates a venue with one record of each kind that a /manage route addresses. */
export async function createVenueRecords(testContext) {
  const { venue, guest, invoice } = await createTestSale(testContext);
  const venueId = venue.id;
  const venuePath = `/manage/venues/${venueId}`;
  const event = await insertEvent(testContext, { venueId });

  return {
    venue,
    venuePath,
    guest,
    invoice,
    event,
    ticketType: await insertTicketType(testContext, { event }),
    payment: (await postPayment(guest, venue, 50_000)).body,
    receipt: await claimInvoice(guest, invoice),
    apiKey: (await venue.manager.post(`${venuePath}/api-keys`, { name: 'POS' })).body,
    photoUrl: (await postPhoto(venue.manager, venue, PHOTO)).body.photoUrls[0],
    reservation: await insertReservation(testContext, guest, { venueId }),
    dueReservation: await insertReservation(testContext, guest, {
      venueId,
      status: 'confirmed',
      dateTime: testContext.clock.getNow(),
    }),
  };
}

/** For each /manage route, a valid request by `user` about the records of `createVenueRecords`. */
export const MANAGEMENT_REQUESTS = {
  'POST /manage/api-keys/:id/revoke': (user, { apiKey }) =>
    user.post(`/manage/api-keys/${apiKey.id}/revoke`),
  'POST /manage/events': (user, { venue, event }) =>
    user.post('/manage/events', { ...getNextWeekTimes(event), venueId: venue.id, title: 'Salsa' }),
  'GET /manage/events/:id': (user, { event }) => user.get(`/manage/events/${event.id}`),
  'PATCH /manage/events/:id': (user, { event }) =>
    user.patch(`/manage/events/${event.id}`, { title: 'Son', genre: 'son' }),
  'POST /manage/events/:id/cancel': (user, { event }) =>
    user.post(`/manage/events/${event.id}/cancel`),
  'GET /manage/events/:id/cancellation-preview': (user, { event }) =>
    user.get(`/manage/events/${event.id}/cancellation-preview`),
  'GET /manage/events/:id/door-conflicts': (user, { event }) =>
    user.get(`/manage/events/${event.id}/door-conflicts`),
  'POST /manage/events/:id/duplicate': (user, { event }) =>
    user.post(`/manage/events/${event.id}/duplicate`),
  'POST /manage/events/:id/reschedule': (user, { event }) =>
    user.post(`/manage/events/${event.id}/reschedule`, getNextWeekTimes(event)),
  'POST /manage/events/:id/ticket-types': (user, { event }) =>
    user.post(`/manage/events/${event.id}/ticket-types`, TICKET_TYPE_REQUEST),
  'POST /manage/payments/:id/void': (user, { payment }) =>
    user.post(`/manage/payments/${payment.id}/void`),
  'POST /manage/receipt-claims/:id/confirm': (user, { receipt }) =>
    user.post(`/manage/receipt-claims/${receipt.id}/confirm`, {}),
  'POST /manage/receipt-claims/:id/reject': (user, { receipt }) =>
    user.post(`/manage/receipt-claims/${receipt.id}/reject`, { reason: 'unknown_invoice' }),
  'GET /manage/reservations': (user, { venue }) =>
    user.get(`/manage/reservations?venueId=${venue.id}`),
  'POST /manage/reservations/:id/confirm': (user, { reservation }) =>
    user.post(`/manage/reservations/${reservation.id}/confirm`),
  'POST /manage/reservations/:id/decline': (user, { reservation }) =>
    user.post(`/manage/reservations/${reservation.id}/decline`),
  'POST /manage/reservations/:id/no-show': (user, { dueReservation }) =>
    user.post(`/manage/reservations/${dueReservation.id}/no-show`),
  'PATCH /manage/ticket-types/:id': (user, { ticketType }) =>
    user.patch(`/manage/ticket-types/${ticketType.id}`, TICKET_TYPE_REQUEST),
  'GET /manage/venues/:id': (user, { venuePath }) => user.get(venuePath),
  'PATCH /manage/venues/:id': (user, { venuePath }) => user.patch(venuePath, { name: 'El Timbal' }),
  'GET /manage/venues/:id/api-keys': (user, { venuePath }) => user.get(`${venuePath}/api-keys`),
  'POST /manage/venues/:id/api-keys': (user, { venuePath }) =>
    user.post(`${venuePath}/api-keys`, { name: 'Barra' }),
  'GET /manage/venues/:id/audit-entries': (user, { venuePath }) =>
    user.get(`${venuePath}/audit-entries`),
  'GET /manage/venues/:id/balance': (user, { venuePath }) => user.get(`${venuePath}/balance`),
  'GET /manage/venues/:id/events': (user, { venuePath }) => user.get(`${venuePath}/events`),
  'POST /manage/venues/:id/invoices': (user, { venuePath, invoice }) =>
    postFiles(user, `${venuePath}/invoices`, { 'invoice.xml': createInvoiceXml(invoice) }),
  'GET /manage/venues/:id/payments': (user, { venuePath }) => user.get(`${venuePath}/payments`),
  'GET /manage/venues/:id/payouts': (user, { venuePath }) => user.get(`${venuePath}/payouts`),
  'POST /manage/venues/:id/photos': (user, { venue }) => postPhoto(user, venue, PHOTO),
  'DELETE /manage/venues/:id/photos': (user, { venuePath, photoUrl }) =>
    user.delete(`${venuePath}/photos?photoUrl=${photoUrl}`),
  'POST /manage/venues/:id/photos/cover': (user, { venuePath, photoUrl }) =>
    user.post(`${venuePath}/photos/cover?photoUrl=${photoUrl}`),
  'GET /manage/venues/:id/receipt-claims': (user, { venuePath }) =>
    user.get(`${venuePath}/receipt-claims`),
  'GET /manage/venues/:id/sales': (user, { venuePath }) => user.get(`${venuePath}/sales?${PERIOD}`),
  'POST /manage/venues/:id/staff': (user, { venuePath, guest }) =>
    user.post(`${venuePath}/staff`, { email: guest.email }),
  'DELETE /manage/venues/:id/staff/:userId': (user, { venuePath, venue }) =>
    user.delete(`${venuePath}/staff/${venue.staff.id}`),
  'GET /manage/venues/:id/statement': (user, { venuePath }) =>
    user.get(`${venuePath}/statement?${PERIOD}`),
  'GET /manage/venues/:id/statement.csv': (user, { venuePath }) =>
    user.get(`${venuePath}/statement.csv?${PERIOD}`),
  'GET /manage/venues/:id/team': (user, { venuePath }) => user.get(`${venuePath}/team`),
};
