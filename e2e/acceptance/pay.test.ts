import { screen } from '@testing-library/react-native';
import { createQrPayload } from '../../apps/server/test/fixtures/tickets';
import { fillField, pressButton, readQrCode, setUpAcceptanceTest, toggleSwitch } from './harness';

const { server, phone, fixtures } = setUpAcceptanceTest();
let venue;

beforeEach(async () => {
  venue = await fixtures.insertStaffedVenue();
});

/** Buys a 40,000 COP ticket with 30,000 of credit, for an event that ends at 02:00, and admits it. */
async function admitGuest(guest) {
  const event = await fixtures.insertEvent({ venueId: venue.id });
  const [ticket] = await fixtures.buyTickets(guest, await fixtures.insertTicketType({ event }));
  await server.sendRequest(venue.staff, 'POST', '/door/scan', {
    payload: createQrPayload(ticket, server.timeMs),
  });
  return ticket;
}

async function createBill(totalCop) {
  return (await server.sendRequest(venue.staff, 'POST', '/staff/bills', { totalCop })).body;
}

async function typeAmount(guest, text) {
  await phone.launchAppAs(guest, `/pay/${venue.id}`);
  await fillField('Amount to pay', text);
}

describe('a typed amount', () => {
  it('earns 85 coins for 85,500 COP from the balance, with an "earn" entry', async () => {
    await fixtures.insertVenue({ name: 'Azotea 85' });
    const guest = await fixtures.createTestUser({ balanceCop: 100_000, coins: 0 });
    await phone.launchAppAs(guest);

    await pressButton('Pay');
    await fillField('Search by name', 'azotea');
    await pressButton(/Azotea 85/);
    await fillField('Amount to pay', '$ 85.500');
    await pressButton('Pay 85,500 COP');
    await screen.findByText('You earned 85 coins');
    await pressButton('Back');

    expect(await screen.findByText('85 coins')).toBeOnTheScreen();
    await pressButton(/View activity/);
    expect(await screen.findByText('Coins earned')).toBeOnTheScreen();
    expect(screen.getByText('+85')).toBeOnTheScreen();
    const { body: ledger } = await server.sendRequest(guest, 'GET', '/wallet/ledger');
    expect(ledger.items[0]).toMatchObject({ type: 'earn', coins: 85 });
  });

  it('names the cause for the ambiguous 85.5 and sends nothing', async () => {
    await typeAmount(await fixtures.createTestUser({ balanceCop: 100_000 }), '85.5');

    await pressButton('Pay');

    expect(await screen.findByText('Enter whole pesos, such as 85,500.')).toBeOnTheScreen();
    expect(phone.network.countRequests('POST /payments')).toBe(0);
  });

  it('reopens its QR code after a restart, with no connection since the payment', async () => {
    const guest = await fixtures.createTestUser({ balanceCop: 100_000 });
    await typeAmount(guest, '30000');
    phone.network.disconnectAfter('POST /payments');
    await pressButton('Pay 30,000 COP');
    await screen.findByText('Paid. Show this code to the staff.');

    await phone.launchApp();
    await pressButton(/Show your payment code/);

    const { body } = await server.sendRequest(guest, 'GET', '/payments');
    expect(await readQrCode()).toBe(`cocuyo-payment:${body.items[0].id}`);
  });

  it('replaces its QR code with the time at which staff verify it', async () => {
    const guest = await fixtures.createTestUser({ balanceCop: 100_000 });
    const { body: payment } = await fixtures.postPayment(guest, venue, 30_000);
    await phone.launchAppAs(guest, `/payments/${payment.id}`);
    await screen.findByLabelText('QR code');

    await server.sendRequest(venue.staff, 'POST', `/staff/payments/${payment.id}/verify`, {});

    expect(await screen.findByText('Verified at 20:00')).toBeOnTheScreen();
  });

  it('tops up a shortfall of 25,000 and comes back to the payment', async () => {
    const guest = await fixtures.createTestUser({ balanceCop: 20_000 });
    await typeAmount(guest, '45000');
    await screen.findByText('Your balance is 25,000 COP short.');

    await pressButton('Top up');
    await pressButton('Top up 25,000 COP');
    await screen.findByText('Waiting for your payment');
    await phone.submitPaymentPage('approve');
    await pressButton('Continue');
    await pressButton('Pay 45,000 COP');
    await screen.findByText('Paid. Show this code to the staff.');

    expect(await fixtures.getWallet(guest)).toMatchObject({ balanceCop: 0 });
  });

  it('offers no top-up for 5,000,001, which no balance can hold', async () => {
    await typeAmount(await fixtures.createTestUser(), '5000001');

    expect(await screen.findByText(/Split this into smaller payments/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Top up' })).toBeNull();
  });

  it('keeps the voucher when it is switched off', async () => {
    const guest = await fixtures.createTestUser({ balanceCop: 100_000 });
    await fixtures.postVoucherPurchase(guest, venue, 50_000);
    await typeAmount(guest, '30000');

    await toggleSwitch('Use voucher');
    await pressButton('Pay 30,000 COP');
    await screen.findByText('You earned 30 coins');

    expect(await fixtures.getVoucher(guest, venue)).toMatchObject({ balanceCop: 50_000 });
  });

  it('cannot be paid offline', async () => {
    await typeAmount(await fixtures.createTestUser({ balanceCop: 100_000 }), '30000');

    phone.network.setMode('airplaneMode');

    expect(
      await screen.findByRole('button', { name: 'Pay 30,000 COP', disabled: true }),
    ).toBeOnTheScreen();
  });
});

describe('a bill', () => {
  it('of 200,000 previews and takes 30,000 credit, a 50,000 voucher, 6,000 coins and 60,000 balance', async () => {
    const guest = await fixtures.createTestUser({ balanceCop: 190_000, coins: 5_910 });
    await admitGuest(guest);
    await fixtures.postVoucherPurchase(guest, venue, 50_000);
    const bill = await createBill(200_000);
    await phone.launchAppAs(guest, '/pay');

    await pressButton('Scan the bill');
    await phone.scanCode(`cocuyo://bills/${bill.id}`);
    await toggleSwitch('Use coins');
    expect(await screen.findByText('You will earn 60 coins')).toBeOnTheScreen();
    await pressButton('Pay 200,000 COP');

    expect(await screen.findByText('You paid 200,000 COP')).toBeOnTheScreen();
    expect(await fixtures.getVenueFunds(guest, venue)).toMatchObject({
      creditCop: 0,
      voucherCop: 0,
      coins: 60,
      balanceCop: 40_000,
    });
  });

  it('says so when a friend paid it first', async () => {
    const bill = await createBill(60_000);
    await phone.launchAppAs(
      await fixtures.createTestUser({ balanceCop: 60_000 }),
      `/bills/${bill.id}`,
    );
    await screen.findByText('Pay 60,000 COP');
    await fixtures.postBillPayment(await fixtures.createTestUser({ balanceCop: 60_000 }), bill);

    await pressButton('Pay 60,000 COP');

    expect(await screen.findByText('There is nothing left to pay on it.')).toBeOnTheScreen();
  });

  it('is not opened by another kind of code', async () => {
    await phone.launchAppAs(await fixtures.createTestUser(), '/pay/scan');

    await phone.scanCode('WIFI:S:Tumbadora;;');

    expect(await screen.findByText(/That is not a Cocuyo bill/)).toBeOnTheScreen();
  });
});

describe('cover credit', () => {
  it("shows two tickets' 60,000 on Home with the time it lapses", async () => {
    const guest = await fixtures.createTestUser({ balanceCop: 80_000 });
    const event = await fixtures.insertEvent({ venueId: venue.id });
    for (const ticket of await fixtures.buyTickets(
      guest,
      await fixtures.insertTicketType({ event }),
      2,
    )) {
      await server.sendRequest(venue.staff, 'POST', '/door/scan', {
        payload: createQrPayload(ticket, server.timeMs),
      });
    }

    await phone.launchAppAs(guest);

    expect(await screen.findByText('60,000 COP of cover credit')).toBeOnTheScreen();
    expect(screen.getByText('At La Tumbadora until 02:00')).toBeOnTheScreen();
  });

  it('shows what is left on the ticket with the time it lapses', async () => {
    const guest = await fixtures.createTestUser({ balanceCop: 40_000 });
    const ticket = await admitGuest(guest);
    await fixtures.postPayment(guest, venue, 12_000, { paidBalance: 0 });

    await phone.launchAppAs(guest, `/tickets/${ticket.id}`);

    expect(await screen.findByText('Left to consume until 02:00')).toBeOnTheScreen();
    expect(screen.getByText('18,000 COP')).toBeOnTheScreen();
  });

  it('leaves Home at the end of the event, also offline', async () => {
    const guest = await fixtures.createTestUser({ balanceCop: 45_000 });
    const ticket = await admitGuest(guest);
    await phone.launchAppAs(guest);
    await screen.findByText('30,000 COP of cover credit');
    await screen.findByText('5,000 COP');
    phone.network.setMode('airplaneMode');

    await server.setTime(ticket.event.endsAt);
    await phone.launchApp();

    await screen.findByText('5,000 COP');
    expect(screen.queryByText('30,000 COP of cover credit')).toBeNull();
  });

  it('is shown again, with no charge, if it lapses while Pay is open', async () => {
    const guest = await fixtures.createTestUser({ balanceCop: 140_000 });
    const ticket = await admitGuest(guest);
    await typeAmount(guest, '50000');
    await screen.findByText('You will earn 20 coins');
    await server.setTime(ticket.event.endsAt);

    await pressButton('Pay 50,000 COP');

    expect(await screen.findByText(/Your credit or voucher has changed/)).toBeOnTheScreen();
    expect(await screen.findByText('You will earn 50 coins')).toBeOnTheScreen();
    expect(await fixtures.getWallet(guest)).toMatchObject({ balanceCop: 100_000 });
  });

  it('is not replaced by the voucher if it lapses while Pay is open', async () => {
    const guest = await fixtures.createTestUser({ balanceCop: 90_000 });
    const ticket = await admitGuest(guest);
    await fixtures.postVoucherPurchase(guest, venue, 50_000);
    await typeAmount(guest, '50000');
    await server.setTime(ticket.event.endsAt);

    await pressButton('Pay 50,000 COP');

    expect(await screen.findByText(/Your credit or voucher has changed/)).toBeOnTheScreen();
    expect(await fixtures.getVoucher(guest, venue)).toMatchObject({ balanceCop: 50_000 });
  });
});
