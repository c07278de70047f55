import { screen, waitFor } from '@testing-library/react-native';
import { createQrPayload } from '../../apps/server/test/fixtures/tickets';
import { pressButton, setUpAcceptanceTest } from './harness';
import { VIEWFINDER_TEST_ID } from './harness/fakes/testCamera';

const { server, phone, fixtures } = setUpAcceptanceTest();

/** Opens the scanner as staff, and returns two active tickets of the venue. */
async function openDoorScanner() {
  const ticketType = await fixtures.insertTicketType();
  const guest = await fixtures.createTestUser({ balanceCop: 80_000 });
  const tickets = await fixtures.buyTickets(guest, ticketType, 2);
  await phone.launchAppAs(await fixtures.createTestStaff(ticketType.venueId));
  await pressButton('Door scanner');
  return tickets;
}

function scanTicket(ticket) {
  return phone.scanCode(createQrPayload(ticket, server.timeMs));
}

it('admits a ticket once and rejects a rescan as already used', async () => {
  const [ticket] = await openDoorScanner();
  await scanTicket(ticket);
  await screen.findByText('ADMIT');
  await pressButton('Scan next');
  await server.advanceTime(5_000);

  await scanTicket(ticket);

  expect(await screen.findByText('REJECT')).toBeOnTheScreen();
  expect(screen.getByText('Already used at 20:00')).toBeOnTheScreen();
  expect(phone.services.haptics.playResult.mock.calls).toEqual([['success'], ['error']]);
});

it('sends one request for a code that stays in view for 3 seconds and rotates', async () => {
  await server.advanceTime(28_000);
  const [ticket] = await openDoorScanner();
  await scanTicket(ticket);
  await screen.findByText('ADMIT');

  for (let readCount = 0; readCount < 6; readCount += 1) {
    await server.advanceTime(500);
    await scanTicket(ticket);
  }

  expect(screen.getByText('ADMIT')).toBeOnTheScreen();
  expect(phone.network.countRequests('POST /door/scan')).toBe(1);
});

it('scans the next guest without a tap', async () => {
  const [firstTicket, secondTicket] = await openDoorScanner();
  await scanTicket(firstTicket);
  await screen.findByText('ADMIT');

  await scanTicket(secondTicket);

  await screen.findByText('ADMIT');
  expect(phone.network.countRequests('POST /door/scan')).toBe(2);
});

it('clears ADMIT 4 seconds after the code leaves the view', async () => {
  const [ticket] = await openDoorScanner();
  await scanTicket(ticket);
  await screen.findByText('ADMIT');

  await server.advanceTime(4_000);

  await waitFor(() => expect(screen.queryByText('ADMIT')).not.toBeOnTheScreen());
});

it('counts the tickets admitted and sold', async () => {
  const [ticket] = await openDoorScanner();
  await screen.findByText('0 of 2 admitted');

  await scanTicket(ticket);
  await pressButton('Scan next');

  expect(await screen.findByText('1 of 2 admitted')).toBeOnTheScreen();
});

it('rejects a QR code that is not a ticket', async () => {
  await openDoorScanner();

  await phone.scanCode('WIFI:S:La Tumbadora;T:WPA;P:salsa;;');

  expect(await screen.findByText('Not a Cocuyo ticket')).toBeOnTheScreen();
});

describe('when the response for a ticket outside the manifest is lost and the code expires', () => {
  let ticket;

  beforeEach(async () => {
    const { staff, ticketType } = await fixtures.createOpenDoor();
    await phone.launchAppAs(staff, '/door');
    await screen.findByText('0 of 1 admitted');
    [ticket] = await fixtures.sellTickets(ticketType, 1);
    phone.network.dropNextResponse('POST /door/scan');
    await scanTicket(ticket);
    await screen.findByText('Not checked');
    await server.advanceTime(120_000);
  });

  it('admits on Retry', async () => {
    await pressButton('Retry');

    expect(await screen.findByText('ADMIT')).toBeOnTheScreen();
  });

  it('admits on a rescan of the same ticket', async () => {
    await pressButton('Scan next');
    phone.network.setMode('online');
    await waitFor(() => expect(screen.queryByText('Offline')).not.toBeOnTheScreen());

    await scanTicket(ticket);

    expect(await screen.findByText('ADMIT')).toBeOnTheScreen();
  });
});

it('releases the camera in the background', async () => {
  await openDoorScanner();
  await screen.findByTestId(VIEWFINDER_TEST_ID);

  phone.setAppState('background');

  expect(screen.queryByTestId(VIEWFINDER_TEST_ID)).not.toBeOnTheScreen();
});

it('offers Settings once the camera permission is blocked', async () => {
  Object.assign(phone.services.camera, { status: 'undetermined', statusAfterRequest: 'blocked' });
  await openDoorScanner();

  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('sends a guest who opens the scanner link to Home', async () => {
  await phone.launchAppAs(await fixtures.createTestUser(), '/door');

  expect(await screen.findByText('Hi, Valentina')).toBeOnTheScreen();
  expect(screen.queryByText('Door scanner')).not.toBeOnTheScreen();
});
