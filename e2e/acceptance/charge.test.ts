import { DAY_MS, MINUTE_MS } from '@cocuyo/core';
import { screen } from '@testing-library/react-native';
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

  it("turns to Paid, with the payer's name, when a guest pays its code", async () => {
    const billId = (await readQrCode()).replace('cocuyo://bills/', '');

    await fixtures.postBillPayment(guest, { id: billId, totalCop: 85_500 });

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
    phone.network.dropNextResponse(`POST /staff/payments/${payment.id}/verify`, {});
    await scanCode(payload);
    await screen.findByText('Not checked');

    await pressButton('Scan again');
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
