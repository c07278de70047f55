import { DAY_MS, getBusinessDate } from '@cocuyo/core';
import { signHmac } from '../../../src/adapters/hmac';
import {
  createPendingGift,
  getNotifications,
  insertAdvanceTicketType,
  postTicketGift,
} from '../../fixtures/gifts';
import { createBill, getVoucher, postPayment, postVoucherPurchase } from '../../fixtures/payments';
import { claimInvoice, createTestSale, postClaim } from '../../fixtures/receipts';
import { createDailyHours, insertReservation, insertRestaurant } from '../../fixtures/reservations';
import { postPurchase } from '../../fixtures/tickets';
import { createTestUser } from '../../fixtures/users';
import { postTopUp } from '../../fixtures/wallets';
import { createRequestBuilder, defineRequests } from '../requestBuilder';

const LOCATION = 'lat=4.65&lng=-74.06';

async function createTicketRecords(testContext) {
  const caller = await createTestUser(testContext, { balanceCop: 100_000 });
  const ticketType = await insertAdvanceTicketType(testContext);
  const { body: purchase } = await postPurchase(caller, ticketType, { paidBalance: 40_000 });
  return { caller, ticketType, purchase, ticket: purchase.tickets[0] };
}

async function createTopUpRecords(testContext) {
  const caller = await createTestUser(testContext);
  return { caller, topUp: (await postTopUp(caller, 50_000)).body };
}

async function createGiftRecords(testContext) {
  const records = await createPendingGift(testContext, await insertAdvanceTicketType(testContext));
  await testContext.runJobs();
  return { ...records, caller: records.recipient };
}

async function createPhoneGiftRecords(testContext) {
  const { caller: sender, ticket } = await createTicketRecords(testContext);
  const caller = await createTestUser(testContext, { phone: '+573105550101' });
  return { caller, gift: (await postTicketGift(sender, ticket, caller.phone)).body };
}

async function createSaleRecords(testContext) {
  const { guest: caller, venue, invoice } = await createTestSale(testContext);
  const { body: payment } = await postPayment(caller, venue, 50_000);
  await postVoucherPurchase(caller, venue, 50_000);
  const voucher = await getVoucher(caller, venue);
  return { caller, venue, invoice, voucher, payment };
}

async function createReceiptRecords(testContext) {
  const { guest: caller, invoice } = await createTestSale(testContext);
  return { caller, receipt: await claimInvoice(caller, invoice) };
}

async function createReservationRecords(testContext) {
  const caller = await createTestUser(testContext);
  const hours = createDailyHours('00:00', '00:00');
  const { id: venueId } = await insertRestaurant(testContext, { hours });
  return {
    caller,
    venueId,
    reservation: await insertReservation(testContext, caller, { venueId }),
  };
}

/** Requests that name a record of their caller. */
export const OWN_RECORD_REQUESTS = [
  ...defineRequests(createTicketRecords, {
    'GET /purchases/:id': (user, { purchase }) => user.get(`/purchases/${purchase.id}`),
    'POST /purchases/:id/cancel': async (user, { caller, ticketType }) =>
      user.post(`/purchases/${(await postPurchase(caller, ticketType)).body.id}/cancel`),
    'GET /tickets/:id/return-preview': (user, { ticket }) =>
      user.get(`/tickets/${ticket.id}/return-preview`),
    'POST /tickets/:id/return': (user, { ticket }) => user.post(`/tickets/${ticket.id}/return`),
    'POST /gifts': (user, { ticket }) => postTicketGift(user, ticket, 'mateo@example.com'),
  }),
  ...defineRequests(createTopUpRecords, {
    'GET /topups/:id': (user, { topUp }) => user.get(`/topups/${topUp.id}`),
    'POST /topups/:id/cancel': (user, { topUp }) => user.post(`/topups/${topUp.id}/cancel`),
  }),
  ...defineRequests(createGiftRecords, {
    'POST /gifts/:id/accept': (user, { gift }) => user.post(`/gifts/${gift.id}/accept`),
    'POST /gifts/:id/decline': (user, { gift }) => user.post(`/gifts/${gift.id}/decline`),
    'POST /gifts/:id/cancel': (_user, { sender, gift }) =>
      createRequestBuilder(sender).post(`/gifts/${gift.id}/cancel`),
  }),
  ...defineRequests(createSaleRecords, {
    'GET /payments/:id': (user, { payment }) => user.get(`/payments/${payment.id}`),
    'POST /gifts': (user, { voucher }) =>
      user.post('/gifts', { itemType: 'voucher', itemId: voucher.id, toContact: '310 555 0101' }),
  }),
  ...defineRequests(createReceiptRecords, {
    'GET /receipts/:id': (user, { receipt }) => user.get(`/receipts/${receipt.id}`),
  }),
  ...defineRequests(createReservationRecords, {
    'POST /reservations/:id/cancel': (user, { reservation }) =>
      user.post(`/reservations/${reservation.id}/cancel`),
  }),
];

/** Requests for a list in which their caller has a record. */
export const OWN_LIST_REQUESTS = Object.entries({
  '/gifts': createGiftRecords,
  '/notifications': createGiftRecords,
  '/payments': createSaleRecords,
  '/purchases': createTicketRecords,
  '/receipts': createReceiptRecords,
  '/reservations': createReservationRecords,
  '/tickets': createTicketRecords,
  '/topups': createTopUpRecords,
  '/vouchers': createSaleRecords,
  '/wallet/ledger': createTicketRecords,
}).flatMap(([path, createRecords]) =>
  defineRequests(createRecords, { [`GET ${path}`]: (user) => user.get(path) }),
);

export const GUEST_REQUESTS = [
  ...OWN_RECORD_REQUESTS,
  ...OWN_LIST_REQUESTS,
  ...defineRequests(createTicketRecords, {
    'POST /ask': (user) => user.post('/ask', { text: 'salsa tonight', lat: 4.65, lng: -74.06 }),
    'GET /events': (user) => user.get(`/events?nearby=true&${LOCATION}`),
    'GET /events/:id': (user, { ticketType }) => user.get(`/events/${ticketType.eventId}`),
    'GET /venues': (user) => user.get('/venues'),
    'POST /purchases': (user, { ticketType }) =>
      postPurchase(user, ticketType, { paidBalance: 40_000 }),
  }),
  ...defineRequests(createTopUpRecords, {
    'POST /topups': (user) => postTopUp(user, 50_000),
    'GET /card-payments/:id/return': (user, { topUp }) =>
      user.get(`/card-payments/${topUp.id}/return`),
    'POST /card-payments/webhook': (user, { topUp }, { cardProcessor }) => {
      const body = JSON.stringify({ reference: topUp.id });
      return user.post('/card-payments/webhook', body, {
        'content-type': 'application/json',
        'x-signature': signHmac(cardProcessor.webhookSecret, body),
      });
    },
  }),
  ...defineRequests(createGiftRecords, {
    'POST /notifications/read': async (user, { caller }) =>
      user.post('/notifications/read', { newestId: (await getNotifications(caller))[0].id }),
  }),
  ...defineRequests(createPhoneGiftRecords, {
    'GET /g/:claimCode': (user, { gift }) => user.get(`/g/${gift.claimCode}`),
    'POST /gifts/redeem-code': (user, { gift }) =>
      user.post('/gifts/redeem-code', { claimCode: gift.claimCode }),
  }),
  ...defineRequests(createSaleRecords, {
    'GET /bills/:id': async (user, { venue }) =>
      user.get(`/bills/${(await createBill(venue, 50_000)).id}`),
    'GET /venues': (user) => user.get(`/venues?nearby=true&${LOCATION}`),
    'GET /venues/:id': (user, { venue }) => user.get(`/venues/${venue.id}`),
    'GET /venues/:id/directions': (user, { venue }) => user.get(`/venues/${venue.id}/directions`),
    'GET /venues/:id/funds': (user, { venue }) => user.get(`/venues/${venue.id}/funds`),
    'POST /payments': (user, { venue }) => postPayment(user, venue, 50_000, { useVoucher: false }),
    'POST /payments/resolve': async (user, { caller, venue }) => {
      const headers = { 'idempotency-key': 'timed-out' };
      await postPayment(caller, venue, 50_000, { useVoucher: false }, headers);
      return user.post('/payments/resolve', undefined, headers);
    },
    'POST /receipts/claim': (user, { invoice }) => postClaim(user, invoice),
    'POST /voucher-purchases': (user, { venue }) => postVoucherPurchase(user, venue, 50_000),
  }),
  ...defineRequests(createSaleRecords, {
    'POST /receipts/claim': (user, { venue, invoice: { cufe, issuedAt, buyerId, totalCop } }) =>
      user.post('/receipts/claim', {
        cufe,
        invoiceDetails: {
          venueId: venue.id,
          issueDate: getBusinessDate(issuedAt),
          buyerId,
          totalCop,
        },
      }),
  }),
  ...defineRequests(createReservationRecords, {
    'POST /reservations': (user, { venueId }, { clock }) =>
      user.post('/reservations', {
        venueId,
        dateTime: clock.getTimeAfter(DAY_MS).toISOString(),
        partySize: 4,
      }),
  }),
];
