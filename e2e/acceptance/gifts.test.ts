import { screen, waitFor } from '@testing-library/react-native';
import { fillField, openTab, pressButton, readQrCode, setUpAcceptanceTest } from './harness';

const { server, phone, fixtures } = setUpAcceptanceTest();

async function launchTicketScreen(quantity = 1) {
  const sender = await fixtures.createTestUser({ balanceCop: 160_000 });
  const [ticket] = await fixtures.buyTickets(sender, await fixtures.insertTicketType(), quantity);
  await phone.launchAppAs(sender, `/tickets/${ticket.id}`);
  return sender;
}

async function createPendingGift() {
  return fixtures.createPendingGift(await fixtures.insertTicketType());
}

async function enterContact(contact) {
  await fillField('Email or phone', contact);
  await pressButton('Continue');
}

async function sendGiftTo(contact) {
  await enterContact(contact);
  await pressButton('Send gift');
  await screen.findByText('Your gift is ready');
}

async function scanDisplayedCode(venueId) {
  const staff = await fixtures.createTestStaff(venueId);
  const payload = await readQrCode();
  return (await server.sendRequest(staff, 'POST', '/door/scan', { payload })).body.result;
}

it("moves a ticket from the sender's list to the recipient's once they accept", async () => {
  const recipient = await fixtures.createTestUser({ name: 'Mateo Gil' });
  const sender = await launchTicketScreen();
  await pressButton('Gift');
  await sendGiftTo(recipient.email);

  await phone.launchAppAs(recipient);
  await pressButton('A gift is waiting for you');
  await pressButton('Accept');
  await screen.findByText('Accepted');
  await pressButton('Back');
  await openTab('My Tickets');

  expect(await screen.findByText('Viernes de salsa')).toBeOnTheScreen();
  await phone.launchAppAs(sender, '/tickets');
  expect(await screen.findByText('No upcoming tickets')).toBeOnTheScreen();
});

it('hides the QR code of a sent ticket even if the signal then drops', async () => {
  await launchTicketScreen();
  await pressButton('Gift');
  phone.network.disconnectAfter('POST /gifts');

  await sendGiftTo('friend@example.com');
  await pressButton('Done');

  expect(await screen.findByText('Gift pending')).toBeOnTheScreen();
  expect(screen.queryByLabelText('QR code')).not.toBeOnTheScreen();
});

it('sends three of four tickets in a row and shows who has accepted', async () => {
  const recipient = await fixtures.createTestUser();
  await launchTicketScreen(4);
  await pressButton('Gift');
  await sendGiftTo(recipient.email);
  await pressButton('Gift another (3 left)');
  await sendGiftTo('ana@example.com');
  await pressButton('Gift another (2 left)');
  await sendGiftTo('310 555 0101');
  await pressButton('Done');
  await screen.findByText('To +57 310 5550101');

  const [gift] = await fixtures.getGifts(recipient);
  await server.sendRequest(recipient, 'POST', `/gifts/${gift.id}/accept`, {});
  phone.setAppState('active');

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  expect(screen.getAllByText('Pending')).toHaveLength(2);
  expect(await screen.findByLabelText('QR code')).toBeOnTheScreen();
});

it('sends only one of two tickets when the response is lost and the sender retries', async () => {
  const sender = await launchTicketScreen(2);
  await pressButton('Gift');
  await enterContact('friend@example.com');
  phone.network.dropNextResponse('POST /gifts');

  await pressButton('Send gift');
  await waitFor(() => expect(phone.network.countRequests('POST /gifts')).toBe(1));
  await pressButton('Send gift');

  await screen.findByText('Your gift is ready');
  expect(await fixtures.getGifts(sender)).toHaveLength(1);
});

it("opens the share sheet with a phone gift's link", async () => {
  const sender = await launchTicketScreen();
  await pressButton('Gift');

  await sendGiftTo('310 555 0101');

  const [{ claimUrl }] = await fixtures.getGifts(sender);
  expect(phone.services.share.shareText).toHaveBeenCalledWith(expect.stringContaining(claimUrl));
});

it('shares the code of a pending phone gift again', async () => {
  const { guest, ticket } = await fixtures.createTicketHolder(await fixtures.insertTicketType());
  const { body: gift } = await fixtures.postTicketGift(guest, ticket, '310 555 0101');
  await phone.launchAppAs(guest, '/gifts');

  await pressButton('Share link');

  expect(phone.services.share.shareText).toHaveBeenCalledWith(
    expect.stringContaining(gift.claimCode),
  );
});

it.each([
  ['friend@', 'Enter an email, or a phone like 300 123 4567'],
  ['300 123 4567', 'That is you. Enter someone else.'],
])('explains why %j cannot receive the gift', async (contact, expectedMessage) => {
  await launchTicketScreen();
  await pressButton('Gift');

  await enterContact(contact);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('shows a code that admits after the sender cancels the gift', async () => {
  const { sender, recipient, ticket } = await createPendingGift();
  await phone.launchAppAs(sender, `/tickets/${ticket.id}`);

  await pressButton(`Cancel gift to ${recipient.email}`);
  await pressButton('Yes, cancel it');

  expect(await scanDisplayedCode(ticket.venueId)).toBe('ADMIT');
});

it('gives a declined ticket back to its sender', async () => {
  const { sender, recipient } = await createPendingGift();
  await phone.launchAppAs(recipient, '/gifts');

  await pressButton('Decline');
  await pressButton('Yes, decline it');

  await screen.findByText('Declined');
  expect(await fixtures.getTickets(sender)).toMatchObject([{ status: 'active' }]);
});

it('explains that a gift was cancelled just before it was accepted', async () => {
  const { sender, recipient, gift } = await createPendingGift();
  await phone.launchAppAs(recipient, '/gifts');
  await screen.findByText('From Valentina Rojas');
  await server.sendRequest(sender, 'POST', `/gifts/${gift.id}/cancel`, {});

  await pressButton('Accept');

  expect(await screen.findByText('This gift is no longer pending')).toBeOnTheScreen();
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it("sends a voucher's whole balance of 50,000", async () => {
  const sender = await fixtures.createTestUser({ balanceCop: 50_000 });
  const venue = await fixtures.insertVenue();
  await fixtures.postVoucherPurchase(sender, venue, 50_000);
  await phone.launchAppAs(sender, `/vouchers/${(await fixtures.getVoucher(sender, venue)).id}`);

  await pressButton('Gift');
  await sendGiftTo('friend@example.com');

  expect(await fixtures.getGifts(sender)).toMatchObject([{ item: { amountCop: 50_000 } }]);
});
