import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createAcceptedGift,
  createPendingGift,
  createTicketHolder,
  getGifts,
  getNotifications,
} from '../../../test/fixtures/gifts';
import { buyTickets, getTickets, postPurchase, postScan } from '../../../test/fixtures/tickets';
import { createTestAdmin, createTestManager, createTestUser } from '../../../test/fixtures/users';
import { getTicketType, insertTicketType, insertVenue } from '../../../test/fixtures/venues';
import { getWallet } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { auditEntries } from '../auditLog/tables';
import { ticketTypes } from '../events/tables';
import { auditLedger } from '../ledger/auditLedger';
import { refundCancelledEventJob } from './refundCancelledEvent';

const testContext = setUpTestServer();

/** Tickets at 40,000 that are not returnable, for Friday at 22:00. */
async function createSale() {
  const ticketType = await insertTicketType(testContext, { priceCop: 40_000, returnable: false });
  const manager = await createTestManager(testContext, ticketType.venueId);
  const postCancel = () => manager.post(`/manage/events/${ticketType.eventId}/cancel`);

  async function cancelAndRefund() {
    await postCancel();
    await testContext.runJobs();
  }
  return { ticketType, manager, postCancel, cancelAndRefund };
}

describe('cancelling an event', () => {
  it('stops sales before the refunds run', async () => {
    const { ticketType, postCancel } = await createSale();

    const response = await postCancel();

    expect(response.body).toMatchObject({
      status: 'cancelled',
      ticketTypes: [{ status: 'cancelled' }],
    });
    const guest = await createTestUser(testContext);
    expect((await postPurchase(guest, ticketType)).body.code).toBe('event_cancelled');
  });

  it('refunds each ticket at its own price, 40,000 and 55,000', async () => {
    const { ticketType, cancelAndRefund } = await createSale();
    const { guest: earlyGuest } = await createTicketHolder(testContext, ticketType);
    await testContext.database
      .update(ticketTypes)
      .set({ priceCop: 55_000 })
      .where(eq(ticketTypes.id, ticketType.id));
    const { guest: lateGuest } = await createTicketHolder(testContext, {
      ...ticketType,
      priceCop: 55_000,
    });

    await cancelAndRefund();

    expect(await getWallet(earlyGuest)).toMatchObject({ balanceCop: 40_000, coins: 0 });
    expect(await getWallet(lateGuest)).toMatchObject({ balanceCop: 55_000, coins: 0 });
  });

  it('credits 40,000 in full to a balance of 5,000,000', async () => {
    const { ticketType, cancelAndRefund } = await createSale();
    const { guest } = await createTicketHolder(testContext, ticketType, { balanceCop: 5_040_000 });

    await cancelAndRefund();

    expect(await getWallet(guest)).toMatchObject({ balanceCop: 5_040_000 });
  });

  it('ends a pending gift and refunds its sender', async () => {
    const { ticketType, cancelAndRefund } = await createSale();
    const { sender } = await createPendingGift(testContext, ticketType);

    await cancelAndRefund();

    expect(await getGifts(sender)).toMatchObject([{ status: 'cancelled' }]);
    expect(await getWallet(sender)).toMatchObject({ balanceCop: 40_000 });
  });

  it('stops a pending gift from being accepted before the refunds run', async () => {
    const { ticketType, postCancel } = await createSale();
    const { recipient, gift } = await createPendingGift(testContext, ticketType);

    await postCancel();

    expect((await recipient.post(`/gifts/${gift.id}/accept`)).body.code).toBe('gift_not_pending');
  });

  it('refunds the purchaser of a gifted ticket and notifies its holder', async () => {
    const { ticketType, cancelAndRefund } = await createSale();
    const { sender, recipient } = await createAcceptedGift(testContext, ticketType);

    await cancelAndRefund();

    expect(await getWallet(sender)).toMatchObject({ balanceCop: 40_000 });
    expect(await getNotifications(recipient)).toMatchObject([
      { content: { type: 'event_cancelled' } },
    ]);
  });

  it('releases the 10,000 that a pending card purchase holds', async () => {
    const { ticketType, cancelAndRefund } = await createSale();
    const guest = await createTestUser(testContext, { balanceCop: 10_000 });
    await postPurchase(guest, ticketType, { paidBalance: 10_000 });

    await cancelAndRefund();

    expect(await getWallet(guest)).toMatchObject({ balanceCop: 10_000, heldBalanceCop: 0 });
  });

  it('refunds a card payment that is approved afterwards through the gateway', async () => {
    const { ticketType, postCancel } = await createSale();
    const guest = await createTestUser(testContext);
    const { body: purchase } = await postPurchase(guest, ticketType);
    await postCancel();

    await testContext.cardProcessor.completePayment(purchase.id, 'approved');
    await testContext.runJobs();

    expect(testContext.cardProcessor.getPayment(purchase.id).status).toBe('refunded');
    expect(await getTickets(guest)).toEqual([]);
  });

  it('does not refund a used ticket', async () => {
    const { ticketType, manager, cancelAndRefund } = await createSale();
    const { guest, ticket } = await createTicketHolder(testContext, ticketType);
    await postScan(testContext, manager, ticket);

    await cancelAndRefund();

    expect(await getWallet(guest)).toMatchObject({ balanceCop: 0 });
  });

  it('leaves no ticket sold when 12 guests buy during the cancellation', async () => {
    const { ticketType, manager, postCancel } = await createSale();
    const guests = await Promise.all(
      Array.from({ length: 12 }, () => createTestUser(testContext, { balanceCop: 40_000 })),
    );

    const purchases = guests.map((guest) =>
      postPurchase(guest, ticketType, { paidBalance: 40_000 }),
    );
    await Promise.race(purchases);
    await Promise.all([postCancel(), ...purchases]);
    await testContext.runJobs();

    expect(await getTicketType(manager, ticketType)).toMatchObject({ sold: 0 });
    expect(await auditLedger(testContext.database)).toEqual([]);
  });

  it('refunds once when it is repeated and two jobs run at once', async () => {
    const { ticketType, postCancel } = await createSale();
    const { guest } = await createTicketHolder(testContext, ticketType);
    const runJob = () => refundCancelledEventJob.run(testContext.dependencies, ticketType);

    await Promise.all([postCancel(), postCancel()]);
    await Promise.all([runJob(), runJob()]);

    expect(await getWallet(guest)).toMatchObject({ balanceCop: 40_000 });
  });

  it('sends one mail, in Bogotá time, to a guest with three tickets', async () => {
    const { ticketType, cancelAndRefund } = await createSale();
    const guest = await createTestUser(testContext, { balanceCop: 120_000 });
    await buyTickets(guest, ticketType, 3);

    await cancelAndRefund();

    expect(testContext.mailer.getMailsTo(guest.email)).toMatchObject([
      {
        subject: 'Event cancelled · Cocuyo',
        text: expect.stringContaining('Friday, Jan 8 · 22:00'),
      },
    ]);
  });

  it('is recorded in the audit log with its refund total', async () => {
    const { ticketType, manager, postCancel } = await createSale();
    await createTicketHolder(testContext, ticketType);

    await postCancel();

    expect(
      await testContext.database
        .select()
        .from(auditEntries)
        .where(eq(auditEntries.actorId, manager.id)),
    ).toMatchObject([{ action: 'event_cancelled', details: { refundTotalCop: 40_000 } }]);
  });

  it("is refused for another venue's manager", async () => {
    const { ticketType } = await createSale();
    const otherManager = await createTestManager(testContext, (await insertVenue(testContext)).id);

    expect((await otherManager.post(`/manage/events/${ticketType.eventId}/cancel`)).status).toBe(
      403,
    );
  });

  it('is refused once the event has ended', async () => {
    const { postCancel } = await createSale();
    testContext.clock.setTime('2027-01-09T03:00:00-05:00');

    expect((await postCancel()).body.code).toBe('event_ended');
  });
});

it('previews a refund of 80,000 for a guest with two unused tickets and a used one', async () => {
  const { ticketType, manager } = await createSale();
  const guest = await createTestUser(testContext, { balanceCop: 120_000 });
  const [usedTicket] = await buyTickets(guest, ticketType, 3);
  await postScan(testContext, manager, usedTicket);

  const { body } = await manager.get(`/manage/events/${ticketType.eventId}/cancellation-preview`);

  expect(body).toEqual({ ticketCount: 2, holderCount: 1, refundTotalCop: 80_000 });
});

describe('a refund that fails', () => {
  /** Runs a cancellation while a constraint makes the first of two refunds fail. */
  async function cancelWithFailingRefund() {
    const { ticketType, cancelAndRefund } = await createSale();
    const { guest, ticket } = await createTicketHolder(testContext, ticketType);
    const { guest: otherGuest } = await createTicketHolder(testContext, ticketType);
    const pool = testContext.database.$client;

    await pool.query(
      `alter table tickets add constraint simulated_fault check (id <> '${ticket.id}' or status <> 'returned')`,
    );
    await cancelAndRefund();
    await pool.query('alter table tickets drop constraint simulated_fault');
    return { guest, otherGuest, ticket };
  }

  async function getFailures(ticket) {
    const admin = await createTestAdmin(testContext);
    const { body } = await admin.get('/admin/failed-ticket-refunds');
    return body.items.filter(({ ticketId }) => ticketId === ticket.id);
  }

  it('does not stop the other refunds', async () => {
    const { otherGuest } = await cancelWithFailingRefund();

    expect(await getWallet(otherGuest)).toMatchObject({ balanceCop: 40_000 });
  });

  it('is listed for the admin', async () => {
    const { ticket } = await cancelWithFailingRefund();

    expect(await getFailures(ticket)).toMatchObject([
      { priceCop: 40_000, errorMessage: expect.stringContaining('simulated_fault') },
    ]);
  });

  it('is retried, and then leaves the list', async () => {
    const { guest, ticket } = await cancelWithFailingRefund();

    await testContext.runJobs();

    expect(await getWallet(guest)).toMatchObject({ balanceCop: 40_000 });
    expect(await getFailures(ticket)).toEqual([]);
  });
});
