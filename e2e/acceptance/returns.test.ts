import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, setUpAcceptanceTest } from './harness';

const { server, phone, fixtures } = setUpAcceptanceTest();

/** Spends the guest's whole balance on tickets at 40,000, for Monday, Jan 14 at 20:00. */
async function openTicket({ quantity = 1, ...terms } = {}) {
  const guest = await fixtures.createTestUser({ balanceCop: 40_000 * quantity });
  const ticketType = await fixtures.insertAdvanceTicketType({ priceCop: 40_000, ...terms });
  await fixtures.buyTickets(guest, ticketType, quantity);
  await phone.launchAppAs(guest);
  await pressButton('Viernes de salsa');
  return guest;
}

it('refunds 40,000 to the balance 3 days before the event, with a 24-hour deadline', async () => {
  await openTicket({ returnDeadlineHours: 24 });

  await pressButton('Return');
  await pressButton('Return ticket');

  expect(await screen.findByText('Returned')).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByText('40,000 COP')).toBeOnTheScreen();
});

it('shows the deadline, the 40,000 refunded and the 40 coins reversed before confirming', async () => {
  await openTicket({ returnDeadlineHours: 24 });

  await pressButton('Return');

  expect(await screen.findByText(/until Sunday, Jan 13 · 20:00/)).toBeOnTheScreen();
  expect(screen.getByText('40,000 COP')).toBeOnTheScreen();
  expect(screen.getByText('−40')).toBeOnTheScreen();
});

it('shows the remaining ticket after one of two is returned', async () => {
  await openTicket({ quantity: 2 });

  await pressButton('Return');
  await pressButton('Return ticket');

  await screen.findByText(/^Ticket returned/);
  expect(await screen.findByLabelText('QR code')).toBeOnTheScreen();
});

it("says that a gifted ticket's refund goes to its purchaser", async () => {
  const { recipient, ticket } = await fixtures.createAcceptedGift(
    await fixtures.insertAdvanceTicketType(),
  );
  await phone.launchAppAs(recipient, `/tickets/${ticket.id}`);

  await pressButton('Return');

  expect(await screen.findByText(/The refund goes to Valentina Rojas/)).toBeOnTheScreen();
});

it('says that a ticket was sold without returns', async () => {
  await openTicket({ returnable: false });

  await pressButton('Return');

  expect(await screen.findByText(/It was sold without returns/)).toBeOnTheScreen();
});

it('says when returns closed', async () => {
  await openTicket({ returnDeadlineHours: 24 });
  await server.setTime('2030-01-14T10:00:00-05:00');

  await pressButton('Return');

  expect(await screen.findByText(/Returns closed on Sunday, Jan 13 · 20:00/)).toBeOnTheScreen();
});

it('returns only one of two tickets when the response is lost and the guest retries', async () => {
  const guest = await openTicket({ quantity: 2 });
  await pressButton('Return');
  const ticket = (await fixtures.getTickets(guest)).at(-1);
  const requestLine = `POST /tickets/${ticket.id}/return`;
  phone.network.dropNextResponse(requestLine);

  await pressButton('Return ticket');
  await waitFor(() => expect(phone.network.countRequests(requestLine)).toBe(1));
  await pressButton('Return ticket');

  await screen.findByText('Ticket returned. 40,000 COP is back in your balance.');
  expect(await fixtures.getWallet(guest)).toMatchObject({ balanceCop: 40_000 });
});
