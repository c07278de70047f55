import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressButton, readQrCode, setUpAcceptanceTest, toggleSwitch } from './harness';

const { phone, fixtures } = setUpAcceptanceTest();

/** Opens Checkout for a ticket of 40,000 COP. */
async function openCheckout(funds, ticketTypeOverrides = {}) {
  const guest = await fixtures.createTestUser(funds);
  const ticketType = await fixtures.insertTicketType({ priceCop: 40_000, ...ticketTypeOverrides });
  await phone.launchAppAs(guest, `/venues/${ticketType.venueId}`);
  await pressButton('Buy ticket: General');
  await screen.findByText('Pay 40,000 COP');
  return { guest, ticketType };
}

it('shows the credit of 30,000 COP before Pay', async () => {
  const venue = await fixtures.insertVenue({ name: 'Azotea 85' });
  const event = await fixtures.insertEvent({ venueId: venue.id });
  await fixtures.insertTicketType({ event, priceCop: 40_000, creditCop: 30_000 });
  await phone.launchAppAs(await fixtures.createTestUser());

  await openTab('Explore');
  await pressButton('Azotea 85');
  await pressButton('Buy ticket: General');

  expect(await screen.findByText('30,000 COP counts toward your consumption')).toBeOnTheScreen();
  expect(screen.getByText('You will earn 40 coins')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay 40,000 COP' })).toBeEnabled();
});

it('buys two tickets from the balance and leads to My Tickets', async () => {
  const { guest } = await openCheckout({ balanceCop: 100_000 });

  await pressButton('Increase');
  await pressButton('Pay 80,000 COP');
  await pressButton('View my tickets');

  expect(await screen.findByRole('tab', { name: 'Upcoming' })).toBeSelected();
  expect(screen.getByText('2 tickets')).toBeOnTheScreen();
  expect(await fixtures.getWallet(guest)).toMatchObject({ balanceCop: 20_000, coins: 80 });
});

it('stores the ticket from the purchase response, before any further request', async () => {
  const { guest } = await openCheckout({ balanceCop: 40_000 });
  phone.network.disconnectAfter('POST /purchases');

  await pressButton('Pay 40,000 COP');
  await screen.findByText('You are in');
  const [ticket] = await fixtures.getTickets(guest);
  await phone.launchApp(`/tickets/${ticket.id}`);

  expect(await readQrCode()).toContain(ticket.id);
});

it('sends one request for a double tap on Pay', async () => {
  await openCheckout({ balanceCop: 100_000 });
  const payButton = screen.getByRole('button', { name: 'Pay 40,000 COP' });

  fireEvent.press(payButton);
  fireEvent.press(payButton);

  await screen.findByText('You are in');
  expect(phone.network.countRequests('POST /purchases')).toBe(1);
});

it('disables Buy when the ticket type is sold out', async () => {
  const { venueId } = await fixtures.insertTicketType({ capacity: 10, sold: 10 });

  await phone.launchAppAs(await fixtures.createTestUser(), `/venues/${venueId}`);

  expect(await screen.findByRole('button', { name: 'Sold out: General' })).toBeDisabled();
});

describe('when the response to a purchase is lost', () => {
  let guest, ticketType;

  beforeEach(async () => {
    ({ guest, ticketType } = await openCheckout({ balanceCop: 100_000 }));
    phone.network.dropNextResponse('POST /purchases');
    await pressButton('Pay 40,000 COP');
    await screen.findByText('We could not confirm your payment');
  });

  it('charges once on Retry', async () => {
    await pressButton('Retry');

    await screen.findByText('You are in');
    expect(await fixtures.getWallet(guest)).toMatchObject({ balanceCop: 60_000 });
    expect(await fixtures.getTickets(guest)).toHaveLength(1);
  });

  it('delivers the ticket without Retry', async () => {
    await pressButton('Back');
    await pressButton('Back');

    expect(await screen.findByText('1 ticket')).toBeOnTheScreen();
  });

  it('charges once on Retry after a restart', async () => {
    await phone.launchApp(`/venues/${ticketType.venueId}`);
    await pressButton('Buy ticket: General');
    await pressButton('Retry');

    await screen.findByText('You are in');
    expect(await fixtures.getWallet(guest)).toMatchObject({ balanceCop: 60_000 });
  });
});

describe('paying by card', () => {
  it('completes a mix of balance, coins and card after a decline', async () => {
    const { guest } = await openCheckout({ balanceCop: 10_000, coins: 1_000 });
    await pressButton('Pay 40,000 COP');
    await screen.findByText('Waiting for your payment');
    await phone.submitPaymentPage('decline');
    await screen.findByText('Payment declined');

    await pressButton('Try again');
    await toggleSwitch('Use coins');
    await screen.findByText('20,000 COP');
    await pressButton('Pay 40,000 COP');
    await screen.findByText('Waiting for your payment');
    await phone.submitPaymentPage('approve');

    await screen.findByText('You earned 30 coins');
    expect(await fixtures.getWallet(guest)).toMatchObject({ balanceCop: 0, coins: 30 });
  });

  it('resumes a pending payment from Home after a restart', async () => {
    await openCheckout({ balanceCop: 0 });
    await pressButton('Pay 40,000 COP');
    await screen.findByText('Waiting for your payment');

    await phone.launchApp();
    await pressButton('Payment in progress');
    await phone.submitPaymentPage('approve');

    expect(await screen.findByText('You are in')).toBeOnTheScreen();
  });

  it('releases the held balance when the guest cancels', async () => {
    const { guest } = await openCheckout({ balanceCop: 10_000 });
    await pressButton('Pay 40,000 COP');

    await pressButton('Cancel payment');
    await pressButton('Yes, cancel it');

    await screen.findByText('This payment was cancelled.');
    expect(await fixtures.getWallet(guest)).toMatchObject({
      balanceCop: 10_000,
      heldBalanceCop: 0,
    });
  });
});
