import { act, screen } from '@testing-library/react-native';
import { createInvoiceQr, generateCufe } from '../../dev/server/receipts/sampleInvoice';
import { fillField, pressButton, readQrCode, setUpFakeApiTest } from './harness';

const { server, phone, fixtures } = setUpFakeApiTest();

/** Opens Checkout for the last ticket, of 40,000 COP, with a balance of 100,000 COP. */
async function openCheckout() {
  const guest = await fixtures.createTestUser({ balanceCop: 100_000 });
  const ticketType = await fixtures.insertTicketType({ priceCop: 40_000, capacity: 1 });
  await phone.launchAppAs(guest, `/venues/${ticketType.venueId}`);
  await pressButton('Buy ticket: General');
  await screen.findByText('Pay 40,000 COP');
  return { guest, ticketType };
}

async function getWallet(guest) {
  return (await server.sendRequest(guest, 'GET', '/wallet')).body;
}

describe('a slow API', () => {
  it('shows a spinner on Pay and disables it', async () => {
    await openCheckout();
    phone.network.setMode('unresponsive');

    await pressButton('Pay 40,000 COP');

    expect(await screen.findByRole('button', { busy: true })).toBeDisabled();
  });

  it('offers Retry after a purchase times out, and charges once', async () => {
    const { guest } = await openCheckout();
    phone.network.stallNextResponse('POST /purchases');
    await pressButton('Pay 40,000 COP');
    await screen.findByText('We could not confirm your payment');

    await pressButton('Retry');

    await screen.findByText('You are in');
    expect(await getWallet(guest)).toMatchObject({ balanceCop: 60_000 });
  });

  it('shows a list as loading, then a timeout from which Retry recovers', async () => {
    phone.network.stallNextResponse('GET /receipts');
    await phone.launchAppAs(await fixtures.createTestUser(), '/receipts');
    await screen.findByRole('progressbar', { name: 'Loading' });
    await screen.findByText('Cocuyo is taking too long to answer.');

    await pressButton('Retry');

    expect(await screen.findByText('No receipts yet')).toBeOnTheScreen();
  });
});

describe('an unreachable API', () => {
  it('shows the Offline banner and a cached ticket on a phone that has Wi-Fi', async () => {
    const guest = await fixtures.createTestUser({ balanceCop: 40_000 });
    const [ticket] = await fixtures.buyTickets(guest, await fixtures.insertTicketType());
    await phone.launchAppAs(guest, `/tickets/${ticket.id}`);
    await readQrCode();
    phone.network.setMode('captivePortal');

    await phone.launchApp(`/tickets/${ticket.id}`);

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(await readQrCode()).toContain(ticket.id);
  });

  it('disables Pay', async () => {
    await openCheckout();

    phone.network.setMode('airplaneMode');

    await screen.findByText('Offline');
    expect(screen.getByRole('button', { name: 'Pay 40,000 COP' })).toBeDisabled();
  });

  it('disables Top up', async () => {
    await phone.launchAppAs(await fixtures.createTestUser(), '/top-up');
    await screen.findByLabelText('Amount');
    phone.network.setMode('airplaneMode');

    await phone.launchApp('/top-up');

    expect(await screen.findByText('Top-ups need a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Top up' })).toBeDisabled();
  });

  it('disables receipt claims', async () => {
    const guest = await fixtures.createTestUser();
    await phone.launchAppAs(guest, '/scan-receipt');
    act(() => phone.network.setMode('airplaneMode'));
    await screen.findByText(/You need a connection to claim/);

    await phone.scanCode(
      createInvoiceQr({
        cufe: generateCufe(),
        invoiceNumber: 'FE1042',
        issuedAt: new Date(server.timeMs),
        issuerTaxId: '900123456',
        buyerId: guest.idNumber,
        totalCop: 100_000,
      }),
    );

    expect(screen.getByRole('button', { name: 'Enter the CUFE' })).toBeDisabled();
    expect(phone.network.countRequests('POST /receipts/claim')).toBe(0);
  });
});

describe('an error response', () => {
  it('signs out on a 401', async () => {
    const guest = await fixtures.createTestUser({ balanceCop: 50_000 });
    await phone.launchAppAs(guest);
    await screen.findByText('50,000 COP');
    phone.setAppState('background');
    await server.sendRequest(guest, 'POST', '/auth/logout', {});

    phone.setAppState('active');

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  });

  it('shows the reason of a 409 when the last ticket sells during Checkout', async () => {
    const { guest, ticketType } = await openCheckout();
    await fixtures.buyTickets(await fixtures.createTestUser({ balanceCop: 40_000 }), ticketType);

    await pressButton('Pay 40,000 COP');

    expect(await screen.findByRole('alert', { name: 'Sold out' })).toBeOnTheScreen();
    expect(await getWallet(guest)).toMatchObject({ balanceCop: 100_000 });
  });

  it('shows the reason of a 422 when another phone has used the top-up allowance', async () => {
    const guest = await fixtures.createTestUser({ balanceCop: 4_900_000 });
    await phone.launchAppAs(guest, '/top-up');
    await fillField('Amount', '50000');
    await server.sendRequest(guest, 'POST', '/topups', {
      amountCop: 100_000,
      paymentMethod: 'card',
    });

    await pressButton('Top up 50,000 COP');

    expect(await screen.findByText(/Your balance cannot exceed 5,000,000 COP/)).toBeOnTheScreen();
    expect(phone.network.countRequests('POST /topups')).toBe(1);
    expect(phone.services.browser.openPaymentPage).not.toHaveBeenCalled();
  });
});
