import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@cocuyo/core';
import { describe, expect, it } from 'vitest';
import {
  createOfflineScan,
  createOpenDoor,
  getDoorConflicts,
  uploadOfflineScans,
} from '../../../test/fixtures/door';
import { postTicketGift } from '../../../test/fixtures/gifts';
import { getVenueFunds, getVoucher } from '../../../test/fixtures/payments';
import { buyTickets, getTickets, postScan } from '../../../test/fixtures/tickets';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { runTransaction } from '../../database/runTransaction';
import { ticketGiftHandler } from '../gifts/ticketGiftHandler';
import { auditLedger } from '../ledger/auditLedger';

const testContext = setUpTestServer();

/** 20:30 in Bogotá, half an hour before each test starts. */
const SCANNED_AT = '2027-01-09T01:30:00.000Z';

async function setUpQueuedScan(scannedAt = SCANNED_AT) {
  const door = await createOpenDoor(testContext, { startsAt: '2027-01-08T22:00:00-05:00' });
  return { ...door, scan: createOfflineScan(door.staff, door.ticket, scannedAt) };
}

function postLiveScan(staff, { payload, idempotencyKey }) {
  return staff.post('/door/scan', { payload }, { 'idempotency-key': idempotencyKey });
}

async function countLockWaits() {
  const { rowCount } = await testContext.database.$client.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}

it('admits the ticket at the time of the scan', async () => {
  const { staff, guest, scan } = await setUpQueuedScan();

  expect(await uploadOfflineScans(staff, [scan])).toEqual(['admitted']);
  expect(await getTickets(guest)).toMatchObject([{ status: 'used', usedAt: SCANNED_AT }]);
});

it('grants 30,000 of credit and one stamp for five simultaneous copies of an upload', async () => {
  const { staff, guest, venue, scan } = await setUpQueuedScan();

  const uploads = Array.from({ length: 5 }, () => uploadOfflineScans(staff, [scan]));

  expect((await Promise.all(uploads)).flat()).toEqual(Array(5).fill('admitted'));
  expect(await getVenueFunds(guest, venue)).toMatchObject({ creditCop: 30_000 });
  expect(await getVoucher(guest, venue)).toMatchObject({ stamps: 1 });
});

it('passes the ledger audit, with the credit lapsed, after an upload on the next day', async () => {
  const { staff, guest, scan } = await setUpQueuedScan();
  testContext.clock.advanceTime(DAY_MS);

  await uploadOfflineScans(staff, [scan]);
  expect(await auditLedger(testContext.database)).toEqual([]);

  await testContext.runJobs();
  expect(await auditLedger(testContext.database)).toEqual([]);
  expect(await getTickets(guest)).toMatchObject([{ status: 'used', creditRemainingCop: 0 }]);
});

describe('a scan whose live request timed out', () => {
  it.each(['staff', 'manager'])(
    'is no conflict if it committed and %s uploads it',
    async (role) => {
      const door = await setUpQueuedScan(testContext.clock.getNow());
      await postLiveScan(door.staff, door.scan);

      expect(await uploadOfflineScans(door[role], [door.scan])).toEqual(['admitted']);
    },
  );

  it('is no conflict if it committed and its staff member has left the team', async () => {
    const { venue, staff, manager, scan } = await setUpQueuedScan(testContext.clock.getNow());
    await postLiveScan(staff, scan);
    await manager.delete(`/manage/venues/${venue.id}/staff/${staff.id}`);

    expect(await uploadOfflineScans(manager, [scan])).toEqual(['admitted']);
  });

  it('answers ADMIT to a live request that arrives after the upload', async () => {
    const { staff, scan } = await setUpQueuedScan();
    await uploadOfflineScans(staff, [scan]);

    expect((await postLiveScan(staff, scan)).body.result).toBe('ADMIT');
  });

  it('is admitted although its live request arrived after the code expired', async () => {
    const { staff, guest, scan } = await setUpQueuedScan();
    expect((await postLiveScan(staff, scan)).body.code).toBe('code_expired');

    expect(await uploadOfflineScans(staff, [scan, scan])).toEqual(['admitted', 'admitted']);
    expect(await getTickets(guest)).toMatchObject([{ usedAt: SCANNED_AT }]);
  });

  it('is one conflict if its live request found the ticket used', async () => {
    const { staff, manager, event, ticket, scan } = await setUpQueuedScan();
    await postScan(testContext, manager, ticket);
    await postLiveScan(staff, scan);

    await Promise.all([uploadOfflineScans(staff, [scan]), uploadOfflineScans(staff, [scan])]);

    expect(await getDoorConflicts(manager, event)).toHaveLength(1);
  });
});

describe('conflicts', () => {
  it('reports a ticket admitted at two doors to staff, with both times', async () => {
    const { staff, manager, ticket, scan } = await setUpQueuedScan();
    await postScan(testContext, manager, ticket);

    expect(await uploadOfflineScans(staff, [scan])).toEqual(['conflict']);
    expect((await staff.get('/door/conflicts')).body.items).toMatchObject([
      {
        reason: 'admitted_twice',
        holderName: 'Sara Gil',
        staffName: 'Andrés Mejía',
        scannedAt: SCANNED_AT,
        otherAdmissionAt: '2027-01-09T02:00:00.000Z',
      },
    ]);
  });

  it.each([
    ['ticket_gifted', ({ guest, ticket }) => postTicketGift(guest, ticket, 'mateo@example.com')],
    ['ticket_returned', ({ guest, ticket }) => guest.post(`/tickets/${ticket.id}/return`)],
    ['event_cancelled', ({ manager, event }) => manager.post(`/manage/events/${event.id}/cancel`)],
  ])('records %s and grants no credit', async (reason, changeTicket) => {
    testContext.clock.advanceTime(-2 * DAY_MS);
    const door = await setUpQueuedScan();
    await changeTicket(door);
    testContext.clock.advanceTime(2 * DAY_MS);

    await uploadOfflineScans(door.staff, [door.scan]);

    expect(await getDoorConflicts(door.manager, door.event)).toMatchObject([{ reason }]);
    expect(await getVenueFunds(door.guest, door.venue)).toMatchObject({ creditCop: 0 });
  });

  it("records a gift that is accepted while the upload waits for the ticket's lock", async () => {
    const { staff, manager, ticket, scan } = await setUpQueuedScan();
    let upload;

    await runTransaction(testContext.database, async (transaction) => {
      await ticketGiftHandler.releaseItem(transaction, { itemId: ticket.id }, manager.id);
      upload = uploadOfflineScans(staff, [scan]);
      await expect.poll(countLockWaits, { timeout: 10_000 }).toBe(1);
    });

    expect(await upload).toEqual(['conflict']);
  });

  it.each([
    ['an hour in the future', '2027-01-08T22:00:00-05:00', 0],
    ['before the door opened', '2027-01-08T19:59:00-05:00', 0],
    ['eight days old', SCANNED_AT, 8 * DAY_MS],
  ])('does not admit a scan that is %s', async (_description, scannedAt, uploadDelayMs) => {
    const { staff, manager, event, scan } = await setUpQueuedScan(scannedAt);
    testContext.clock.advanceTime(uploadDelayMs);

    await uploadOfflineScans(staff, [scan]);

    expect(await getDoorConflicts(manager, event)).toMatchObject([{ reason: 'invalid_time' }]);
  });

  it("does not admit a scan whose time is ten minutes from its code's", async () => {
    const { staff, scan } = await setUpQueuedScan();

    const scannedAt = '2027-01-09T01:40:00.000Z';

    expect(await uploadOfflineScans(staff, [{ ...scan, scannedAt }])).toEqual(['conflict']);
  });

  it('stops counting a conflict for staff after 12 hours', async () => {
    const { staff, manager, ticket, scan } = await setUpQueuedScan();
    await postScan(testContext, manager, ticket);
    await uploadOfflineScans(staff, [scan]);
    expect((await staff.get('/door/manifest')).body.conflictCount).toBe(1);

    testContext.clock.advanceTime(12 * HOUR_MS);

    expect((await staff.get('/door/manifest')).body.conflictCount).toBe(0);
  });
});

it("applies a scan that follows malformed ones, a reused key and another venue's", async () => {
  const { staff, scan } = await setUpQueuedScan();
  const { scan: foreignScan } = await setUpQueuedScan();

  const outcomes = await uploadOfflineScans(staff, [
    { scannedAt: 'yesterday' },
    { ...scan, idempotencyKey: randomUUID(), payload: 'not a ticket' },
    foreignScan,
    { ...scan, idempotencyKey: foreignScan.idempotencyKey },
    scan,
  ]);

  expect(outcomes).toEqual(['invalid', 'invalid', 'invalid', 'invalid', 'admitted']);
});

it('applies a scan that follows one on which the database fails', async () => {
  const { staff, guest, ticket, ticketType, scan } = await setUpQueuedScan();
  const [nextTicket] = await buyTickets(guest, ticketType);
  await testContext.database.$client.query(
    `alter table offline_admissions add check (ticket_id <> '${ticket.id}')`,
  );

  const scans = [scan, createOfflineScan(staff, nextTicket, SCANNED_AT)];

  expect(await uploadOfflineScans(staff, scans)).toEqual(['failed', 'admitted']);
});

it("refuses another venue's queue, so that the phone keeps it", async () => {
  const { venue, scan } = await setUpQueuedScan();
  const { staff } = await createOpenDoor(testContext);

  const response = await staff.post('/door/offline-scans', { venueId: venue.id, scans: [scan] });

  expect(response.status).toBe(403);
});
