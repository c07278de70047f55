import { DAY_MS, MINUTE_MS } from '@cocuyo/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createQrPayload } from '../../apps/server/test/fixtures/tickets';
import { fillField, pressButton, readQrCode, setUpAcceptanceTest } from './harness';

const { server, phone, fixtures } = setUpAcceptanceTest();
let venue;
let guest;

beforeEach(async () => {
  venue = await fixtures.insertStaffedVenue();
  guest = await fixtures.createTestUser({ balanceCop: 100_000 });
});

async function scanCode(payload) {
  await phone.launchAppAs(venue.staff, '/charge/scan');
  await phone.scanCode(payload);
}

describe('a bill of 85,500', () => {
  beforeEach(async () => {
    await phone.launchAppAs(venue.staff);
    await pressButton(/Bills, payment codes and vouchers/);
    await fillField('Bill total', '85,500');
    await pressButton('Charge 85,500 COP');
    await screen.findByText('Waiting for payment');
  });

  async function readBillId() {
    return (await readQrCode()).replace('cocuyo://bills/', '');
  }

  it("turns to Paid, with the payer's name, when a guest pays its code", async () => {
    await fixtures.postBillPayment(guest, { id: await readBillId(), totalCop: 85_500 });

    expect(await screen.findByRole('heading', { name: 'Paid' })).toBeOnTheScreen();
    expect(screen.getByText('Valentina Rojas')).toBeOnTheScreen();
  });

  it('expires after 15 minutes', async () => {
    await server.advanceTime(15 * MINUTE_MS);

    expect(await screen.findByText('This bill has expired')).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    await pressButton('Cancel bill');

    expect(await screen.findByText('This bill was cancelled')).toBeOnTheScreen();
  });

  it('is shown as cancelled when the connection drops right after the cancellation', async () => {
    phone.network.disconnectAfter(`POST /staff/bills/${await readBillId()}/cancel`);

    await pressButton('Cancel bill');

    expect(await screen.findByText('This bill was cancelled')).toBeOnTheScreen();
  });

  it('can be reopened from Charge after a restart', async () => {
    const billId = await readBillId();

    await phone.launchApp('/charge');
    await pressButton(/Open bill/);

    expect(await readBillId()).toBe(billId);
  });

  it("moves to tonight's payments when it is paid after staff left it", async () => {
    const billId = await readBillId();
    await pressButton('Back');
    await screen.findByText('Open bill');

    await fixtures.postBillPayment(guest, { id: billId, totalCop: 85_500 });

    expect(await screen.findByText('Valentina Rojas')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Open bill')).not.toBeOnTheScreen());
  });

  it('says that its status is unknown while offline', async () => {
    phone.network.setMode('airplaneMode');

    expect(await screen.findByText(/cannot tell whether the bill was paid/)).toBeOnTheScreen();
  });
});

describe('a payment code for 30,000', () => {
  let payment;
  let payload;

  beforeEach(async () => {
    payment = (await fixtures.postPayment(guest, venue, 30_000)).body;
    payload = `cocuyo-payment:${payment.id}`;
  });

  it('is verified with one request while it stays in view', async () => {
    await scanCode(payload);
    await phone.scanCode(payload);

    expect(await screen.findByText('Verified')).toBeOnTheScreen();
    expect(screen.getByText('30,000 COP')).toBeOnTheScreen();
    expect(phone.network.countRequests(`POST /staff/payments/${payment.id}/verify`)).toBe(1);
  });

  it('says when it was verified on a second scan', async () => {
    await server.sendRequest(venue.manager, 'POST', `/staff/payments/${payment.id}/verify`, {});
    await server.advanceTime(10 * MINUTE_MS);

    await scanCode(payload);

    expect(await screen.findByText('Already verified at 20:00')).toBeOnTheScreen();
  });

  it('is still Verified when scanned again after a lost response', async () => {
    phone.network.dropNextResponse(`POST /staff/payments/${payment.id}/verify`);
    await scanCode(payload);
    await screen.findByText('Not checked');

    await pressButton('Scan again');
    await phone.scanCode(payload);

    expect(await screen.findByText('Verified')).toBeOnTheScreen();
  });

  it("is still Verified after a lost response and another guest's scan", async () => {
    const otherGuest = await fixtures.createTestUser({ balanceCop: 12_000 });
    const { body: otherPayment } = await fixtures.postPayment(otherGuest, venue, 12_000);
    phone.network.dropNextResponse(`POST /staff/payments/${payment.id}/verify`);
    await scanCode(payload);
    await pressButton('Scan again');
    await phone.scanCode(`cocuyo-payment:${otherPayment.id}`);
    await screen.findByText('12,000 COP');

    await phone.launchApp('/charge/scan');
    await phone.scanCode(payload);

    expect(await screen.findByText('Verified')).toBeOnTheScreen();
  });

  it('is still Verified after staff left the scanner before a slow response', async () => {
    const releaseResponses = phone.network.holdResponses(
      `POST /staff/payments/${payment.id}/verify`,
    );
    await phone.launchAppAs(venue.staff, '/charge');
    await pressButton(/Scan a guest's code/);
    await phone.scanCode(payload);
    await screen.findByText('Checking');
    act(() => router.back());
    releaseResponses();
    await screen.findByText('Paid');

    await pressButton(/Scan a guest's code/);
    await phone.scanCode(payload);

    expect(await screen.findByText('Verified')).toBeOnTheScreen();
  });

  it('warns when it is from an earlier night', async () => {
    await server.advanceTime(DAY_MS);

    await scanCode(payload);

    expect(await screen.findByText('This payment was made on an earlier night.')).toBeOnTheScreen();
  });

  it("is listed in tonight's payments before it is scanned", async () => {
    await phone.launchAppAs(venue.staff, '/charge');

    expect(await screen.findByText('30,000 COP')).toBeOnTheScreen();
    expect(screen.getByText('Not scanned yet')).toBeOnTheScreen();
  });
});

describe('a voucher code with 50,000', () => {
  beforeEach(async () => {
    await fixtures.postVoucherPurchase(guest, venue, 50_000);
    const voucher = await fixtures.getVoucher(guest, venue);
    await scanCode(`cocuyo-voucher:${createQrPayload(voucher, server.timeMs)}`);
    await screen.findByText('50,000 COP on the voucher');
  });

  it('redeems 32,000 typed two minutes after the scan', async () => {
    await server.advanceTime(2 * MINUTE_MS);

    await fillField('Amount to redeem', '32000');
    await pressButton('Redeem 32,000 COP');

    expect(await screen.findByText('Redeemed')).toBeOnTheScreen();
    expect(await fixtures.getVoucher(guest, venue)).toMatchObject({ balanceCop: 18_000 });
  });

  it('refuses 50,001', async () => {
    await fillField('Amount to redeem', '50001');
    await pressButton('Redeem 50,001 COP');

    expect(await screen.findByText('The voucher has only 50,000 COP.')).toBeOnTheScreen();
  });

  it('confirms one redemption when the response is lost and the app restarts', async () => {
    phone.network.dropNextResponse('POST /staff/voucher-redemptions');
    await fillField('Amount to redeem', '20000');
    await pressButton('Redeem 20,000 COP');
    await screen.findByText('We could not confirm the redemption');

    await phone.launchApp('/charge/scan');
    await pressButton('Retry');

    expect(await screen.findByText('Redeemed')).toBeOnTheScreen();
    expect(await fixtures.getVoucher(guest, venue)).toMatchObject({ balanceCop: 30_000 });
  });
});

it('does not take a door code as payment', async () => {
  const event = await fixtures.insertEvent({ venueId: venue.id });
  const [ticket] = await fixtures.buyTickets(guest, await fixtures.insertTicketType({ event }));

  await scanCode(createQrPayload(ticket, server.timeMs));

  expect(await screen.findByText('This is a door code. It cannot pay.')).toBeOnTheScreen();
});
