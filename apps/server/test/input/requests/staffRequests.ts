import { HOUR_MS } from '@cocuyo/core';
import {
  createOfflineScan,
  createOpenDoor,
  postAdmissionReversal,
  postManualAdmission,
} from '../../fixtures/door';
import {
  createBill,
  getVoucher,
  postPayment,
  postRedemption,
  postVoucherPurchase,
  postVoucherScan,
} from '../../fixtures/payments';
import { postScan } from '../../fixtures/tickets';
import { defineRequests } from '../requestBuilder';

async function createDoorRecords(testContext) {
  const startsAt = testContext.clock.getTimeAfter(-HOUR_MS);
  const door = await createOpenDoor(testContext, { startsAt });
  return { ...door, caller: door.staff };
}

async function buyVoucher({ guest, venue }) {
  await postVoucherPurchase(guest, venue, 50_000);
  return getVoucher(guest, venue);
}

export const STAFF_REQUESTS = defineRequests(createDoorRecords, {
  'GET /door/events/:id/tickets': (user, { event }) => user.get(`/door/events/${event.id}/tickets`),
  'POST /door/lookup': (user, { guest }) => user.post('/door/lookup', { idNumber: guest.idNumber }),
  'POST /door/offline-scans': (user, { venue, staff, ticket }, { clock }) =>
    user.post('/door/offline-scans', {
      venueId: venue.id,
      scans: [createOfflineScan(staff, ticket, clock.getNow())],
    }),
  'POST /door/scan': (user, { ticket }, testContext) => postScan(testContext, user, ticket),
  'POST /door/tickets/:id/admit': (user, { ticket }) => postManualAdmission(user, ticket),
  'POST /door/tickets/:id/reverse-admission': async (user, { staff, ticket }) => {
    await postManualAdmission(staff, ticket);
    return postAdmissionReversal(user, ticket);
  },
  'POST /staff/bills': (user) => user.post('/staff/bills', { totalCop: 50_000 }),
  'GET /staff/bills/:id': async (user, { venue }) =>
    user.get(`/staff/bills/${(await createBill(venue, 50_000)).id}`),
  'POST /staff/bills/:id/cancel': async (user, { venue }) =>
    user.post(`/staff/bills/${(await createBill(venue, 50_000)).id}/cancel`),
  'POST /staff/payments/:id/verify': async (user, { guest, venue }) =>
    user.post(`/staff/payments/${(await postPayment(guest, venue, 50_000)).body.id}/verify`),
  'POST /staff/voucher-scans': async (user, records, testContext) =>
    postVoucherScan(testContext, user, await buyVoucher(records)),
  'POST /staff/voucher-redemptions': async (user, records, testContext) => {
    const scan = await postVoucherScan(testContext, records.staff, await buyVoucher(records));
    return postRedemption(user, scan.body, 20_000);
  },
});
