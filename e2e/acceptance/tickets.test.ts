import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createQrPayload } from '../../apps/server/test/fixtures/tickets';
import { openTab, pressButton, pressControl, readQrCode, setUpAcceptanceTest } from './harness';

const { server, phone, fixtures } = setUpAcceptanceTest();

const FRIDAY_NIGHT = { startsAt: '2030-01-11T22:00:00-05:00', endsAt: '2030-01-12T03:00:00-05:00' };

async function insertFridayTicketType() {
  return fixtures.insertTicketType({ event: await fixtures.insertEvent(FRIDAY_NIGHT) });
}

/** Launches the app and waits until it has synced the guest's tickets. */
async function launchWithTickets(quantity = 1) {
  const guest = await fixtures.createTestUser({ balanceCop: 400_000 });
  const ticketType = await insertFridayTicketType();
  const [ticket] = await fixtures.buyTickets(guest, ticketType, quantity);
  await phone.launchAppAs(guest);
  await screen.findByText('Viernes de salsa');
  return { guest, ticket, ticketType };
}

async function scanAtDoor(venueId, payload) {
  const staff = await fixtures.createTestStaff(venueId);
  return (await server.sendRequest(staff, 'POST', '/door/scan', { payload })).body.result;
}

function waitForCurrentCode(ticket) {
  return waitFor(async () =>
    expect(await readQrCode()).toBe(createQrPayload(ticket, server.timeMs)),
  );
}

it('shows the QR code in airplane mode and refreshes it every 30 seconds', async () => {
  const { ticket } = await launchWithTickets();
  phone.network.setMode('airplaneMode');

  await openTab('My Tickets');
  await pressButton('Viernes de salsa');
  await waitForCurrentCode(ticket);
  const firstPayload = await readQrCode();
  await server.advanceTime(30_000);

  await waitForCurrentCode(ticket);
  expect(await readQrCode()).not.toBe(firstPayload);
});

it('renders a QR code that an independent decoder reads in the dark theme', async () => {
  phone.storePreferences({ theme: 'dark' });
  const { ticket } = await launchWithTickets();

  await pressButton('Viernes de salsa');

  expect(await readQrCode()).toBe(createQrPayload(ticket, server.timeMs));
  expect(screen.getByRole('heading', { name: 'Viernes de salsa' })).toHaveStyle({
    color: '#FFFFFF',
  });
});

it('signs an accepted code offline on a phone whose clock is 95 seconds fast', async () => {
  phone.clockSkewMs = 95_000;
  const { ticket } = await launchWithTickets();
  phone.network.setMode('airplaneMode');

  await phone.launchApp(`/tickets/${ticket.id}`);

  expect(await scanAtDoor(ticket.venueId, await readQrCode())).toBe('ADMIT');
});

it.each(['airplaneMode', 'serviceUnavailable', 'captivePortal', 'unauthorizedPortal'])(
  'stays signed in, shows Offline and opens the ticket after a cold start with %s',
  async (mode) => {
    const { ticket } = await launchWithTickets();
    phone.network.setMode(mode);

    await phone.launchApp();
    await screen.findByText('Offline');
    await pressButton('Viernes de salsa');

    expect(await readQrCode()).toBe(createQrPayload(ticket, server.timeMs));
  },
);

it('syncs tickets on reconnect', async () => {
  const { guest, ticketType } = await launchWithTickets();
  phone.network.setMode('airplaneMode');
  await screen.findByText('Offline');
  await fixtures.buyTickets(guest, ticketType);

  phone.network.setMode('online');

  expect(await screen.findByText('2 tickets')).toBeOnTheScreen();
});

it('syncs tickets on foreground', async () => {
  const { ticket } = await launchWithTickets();
  phone.setAppState('background');
  await scanAtDoor(ticket.venueId, createQrPayload(ticket, server.timeMs));

  phone.setAppState('active');

  expect(await screen.findByText('Admitted at 20:00')).toBeOnTheScreen();
});

it('keeps the token and the ticket secret out of unencrypted storage', async () => {
  const { guest, ticket } = await launchWithTickets();

  const storedText = JSON.stringify([...phone.services.keyValueStore.entries]);

  expect(storedText).toContain(ticket.id);
  expect(storedText).not.toContain(ticket.qrSecret);
  expect(storedText).not.toContain(guest.token);
});

it('holds full brightness only while the code is on screen', async () => {
  const { display } = phone.services;
  await launchWithTickets();

  await pressButton('Viernes de salsa');
  await waitFor(() => expect(display.fullBrightnessHolderCount).toBe(1));
  await pressButton('Back');

  await waitFor(() => expect(display.fullBrightnessHolderCount).toBe(0));
});

it('shows the unused ticket on Home after an admission at an earlier event', async () => {
  const { guest, ticket } = await launchWithTickets();
  const event = await fixtures.insertEvent({
    ...FRIDAY_NIGHT,
    title: 'Remate',
    startsAt: '2030-01-12T01:00:00-05:00',
  });
  await fixtures.buyTickets(guest, await fixtures.insertTicketType({ event }));
  await scanAtDoor(ticket.venueId, createQrPayload(ticket, server.timeMs));
  await server.setTime('2030-01-12T01:00:00-05:00');

  await phone.launchApp();

  expect(await screen.findByText('Remate')).toBeOnTheScreen();
});

it('numbers the tickets of one event', async () => {
  await launchWithTickets(4);

  fireEvent.press(screen.getByText('4 tickets'));

  expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
});

it('shows Friday 22:00 on every screen of a phone in Madrid', async () => {
  const expectedText = 'Friday, Jan 11 · 22:00';
  expect(new Date(FRIDAY_NIGHT.startsAt).getHours()).toBe(4);
  const { ticket } = await launchWithTickets();

  for (const url of [
    '/',
    '/tickets',
    `/tickets/${ticket.id}`,
    `/venues/${ticket.venueId}`,
    `/checkout?eventId=${ticket.eventId}&ticketTypeId=${ticket.ticketTypeId}`,
  ]) {
    await phone.launchApp(url);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
});

it('sells, lists as Upcoming and admits at 00:45 for an event from 22:00 to 03:00', async () => {
  const { venueId } = await insertFridayTicketType();
  await server.setTime('2030-01-12T00:45:00-05:00');
  await phone.launchAppAs(
    await fixtures.createTestUser({ balanceCop: 40_000 }),
    `/venues/${venueId}`,
  );

  await pressButton('Buy ticket: General');
  await pressButton('Pay 40,000 COP');
  await pressButton('View my tickets');
  await pressButton('Happening now');

  expect(await scanAtDoor(venueId, await readQrCode())).toBe('ADMIT');
});

it('moves a ticket to Past offline once its event has ended', async () => {
  await launchWithTickets();
  await openTab('My Tickets');
  await pressControl('tab', 'Past');
  await screen.findByText('No past tickets');
  phone.network.setMode('airplaneMode');

  await server.setTime(FRIDAY_NIGHT.endsAt);

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});
