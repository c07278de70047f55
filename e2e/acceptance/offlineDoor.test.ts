import { HOUR_MS, MINUTE_MS } from '@cocuyo/core';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, setUpAcceptanceTest } from './harness';
import { createDoorActions } from './harness/doorActions';

const { server, phone, fixtures } = setUpAcceptanceTest();
const { openScanner, scanTicket, scanTicketsOffline, dismissResult, lookUpGuest, waitForTickets } =
  createDoorActions({ server, phone, fixtures });

let door;

beforeEach(async () => {
  await fixtures.resumeListening();
  door = await fixtures.createOpenDoor();
});

it('gives 600 used tickets for 600 scans with the server stopped and a restart halfway', async () => {
  const tickets = [door.ticket, ...(await fixtures.sellTickets(door.ticketType, 609))];
  await openScanner(door);
  await fixtures.stopListening();

  await scanTicket(tickets[0], 'ADMIT');
  await scanTicketsOffline(tickets.slice(1, 300));
  await phone.launchApp('/door');
  await screen.findByText('Offline');
  await scanTicketsOffline(tickets.slice(300, 600));
  await screen.findByText('600 scans queued');
  await dismissResult();
  await fixtures.resumeListening();

  await waitFor(() => expect(screen.queryByText(/queued/)).not.toBeOnTheScreen());
  const { body } = await server.sendRequest(door.manager, 'GET', `/manage/events/${door.event.id}`);
  expect(body).toMatchObject({ admitted: 600, sold: 610 });
  expect(await fixtures.getDoorConflicts(door.manager, door.event)).toEqual([]);
  expect(screen.getByText('600 of 610 admitted')).toBeOnTheScreen();
});

it('reports a ticket that two offline scanners admitted, and grants 30,000 of credit once', async () => {
  const { manager, ticket, guest, venue } = await openScanner(door);
  phone.network.setMode('unresponsive');
  await scanTicket(ticket, 'ADMIT');
  await dismissResult();
  await fixtures.uploadOfflineScans(manager, [
    await fixtures.createOfflineScan(manager, ticket, server.timeMs),
  ]);

  phone.network.setMode('online');
  await pressButton('1 conflict');

  expect(await screen.findByText('Admitted twice')).toBeOnTheScreen();
  expect(await fixtures.getVenueFunds(guest, venue)).toMatchObject({ creditCop: 30_000 });
});

it('reports no conflict for a scan that timed out but had committed', async () => {
  await openScanner(door);
  phone.network.stallNextResponse('POST /door/scan');
  await scanTicket(door.ticket, '1 scan queued');
  await waitForTickets(door.guest, [{ status: 'used' }]);

  phone.network.setMode('online');

  await waitFor(() => expect(screen.queryByText(/queued/)).not.toBeOnTheScreen());
  expect(phone.network.countRequests('POST /door/offline-scans')).toBe(1);
  expect(await fixtures.getDoorConflicts(door.manager, door.event)).toEqual([]);
});

it('stops waiting for the server after the first timeout', async () => {
  const [secondTicket] = await fixtures.sellTickets(door.ticketType, 1);
  await openScanner(door);
  phone.network.setMode('unresponsive');

  await scanTicket(door.ticket, '1 scan queued');
  await scanTicket(secondTicket, '2 scans queued');

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(phone.network.countRequests('POST /door/scan')).toBe(1);
});

it('rejects offline a ticket that it has just admitted online', async () => {
  await openScanner(door);
  phone.network.disconnectAfter('POST /door/scan');
  await scanTicket(door.ticket, 'ADMIT');
  await dismissResult();

  expect(await scanTicket(door.ticket, 'Already used at 20:00')).toBeOnTheScreen();
});

it('uploads a scan with its original time, although the phone is 95 seconds fast', async () => {
  phone.clockSkewMs = 95_000;
  await openScanner(door);
  phone.network.setMode('airplaneMode');
  await scanTicket(door.ticket, 'ADMIT');
  await server.advanceTime(HOUR_MS);

  phone.network.setMode('online');

  await waitForTickets(door.guest, [{ usedAt: '2030-01-12T01:00:00.000Z' }]);
});

it('removes the manifest of a staff member who was removed from the team', async () => {
  const { venue, staff, manager } = await openScanner(door);
  await server.sendRequest(manager, 'DELETE', `/manage/venues/${venue.id}/staff/${staff.id}`);

  phone.setAppState('active');

  await waitFor(() => expect(phone.services.encryptedStore.entries.size).toBe(0));
});

describe('in airplane mode', () => {
  beforeEach(async () => {
    await openScanner(door);
    phone.network.setMode('airplaneMode');
  });

  it("shows the manifest's age", async () => {
    await server.advanceTime(12 * MINUTE_MS);

    expect(await screen.findByText('List from 12 min ago')).toBeOnTheScreen();
  });

  it('does not reject a ticket that was bought after the last refresh', async () => {
    const [newTicket] = await fixtures.sellTickets(door.ticketType, 1);

    await scanTicket(newTicket, 'Cannot verify offline');

    expect(screen.queryByText('REJECT')).not.toBeOnTheScreen();
  });

  it('warns that signing out stops the scanner', async () => {
    await phone.launchApp('/profile');

    await pressButton('Sign out');

    expect(await screen.findByText(/this phone cannot scan/)).toBeOnTheScreen();
  });

  it("keeps a guest's name and secret out of unencrypted storage", async () => {
    await scanTicket(door.ticket, 'Sara Gil');

    const storedText = [...phone.services.keyValueStore.entries.values()].join();
    expect(storedText).not.toContain('Sara Gil');
    expect(storedText).not.toContain(door.ticket.qrSecret);
  });

  it('removes the manifest once the event has ended', async () => {
    await server.advanceTime(6 * HOUR_MS);

    phone.setAppState('active');

    await waitFor(() => expect(phone.services.encryptedStore.entries.size).toBe(0));
  });

  it('warns of a queued scan at sign-out, and removes the manifest', async () => {
    await scanTicket(door.ticket, 'ADMIT');
    await phone.launchApp('/profile');

    await pressButton('Sign out');
    await screen.findByText(/1 door scan is not uploaded yet/);
    await pressButton('Yes, sign out');

    await waitFor(() => expect(phone.services.encryptedStore.entries.size).toBe(0));
  });

  it('keeps a queued scan after a 401, and uploads it when a colleague signs in', async () => {
    await scanTicket(door.ticket, 'ADMIT');
    await server.sendRequest(door.staff, 'POST', '/auth/logout', {});
    phone.network.setMode('online');
    await screen.findByText(/1 door scan is not uploaded yet/);

    await phone.launchAppAs(door.manager);

    await waitForTickets(door.guest, [{ status: 'used' }]);
  });
});

describe('offline, a gifted ticket', () => {
  /** Gives the door's ticket to a new user, and returns it with the recipient's secret. */
  async function transferTicket() {
    const recipient = await fixtures.createTestUser();
    const { body: gift } = await fixtures.postTicketGift(door.guest, door.ticket, recipient.email);
    await server.sendRequest(recipient, 'POST', `/gifts/${gift.id}/accept`, {});
    return (await fixtures.getTickets(recipient))[0];
  }

  it("is rejected with the sender's code if the gift preceded the last refresh", async () => {
    await transferTicket();
    await openScanner(door);
    phone.network.setMode('airplaneMode');

    expect(await scanTicket(door.ticket, 'REJECT')).toBeOnTheScreen();
  });

  it("is not rejected with the recipient's code if the gift followed the last refresh", async () => {
    await openScanner(door);
    phone.network.setMode('airplaneMode');
    const giftedTicket = await transferTicket();

    expect(await scanTicket(giftedTicket, 'Cannot verify offline')).toBeOnTheScreen();
  });
});

describe('after staff admit the wrong guest from a lookup', () => {
  beforeEach(async () => {
    await openScanner(door);
    await lookUpGuest('1.020.304.050');
    await screen.findByText('Sara Gil');
    await pressButton('Admit');
    await pressButton('Yes, admit');
    await screen.findByText('Admitted at 20:00');
  });

  it('reverses the admission and records both actions', async () => {
    await pressButton('Reverse admission');
    await pressButton('Yes, reverse');

    await screen.findByText('Not used yet');
    const auditUrl = `/manage/venues/${door.venue.id}/audit-entries`;
    expect((await server.sendRequest(door.manager, 'GET', auditUrl)).body.items).toMatchObject([
      { action: 'admission_reversed', actorName: 'Andrés Mejía', details: { amountCop: 30_000 } },
      { action: 'ticket_admitted_manually', actorName: 'Andrés Mejía' },
    ]);
  });

  it('refuses the reversal once 5,000 of the credit was spent', async () => {
    await fixtures.postPayment(door.guest, door.venue, 5_000, { paidBalance: 0 });

    await pressButton('Reverse admission');
    await pressButton('Yes, reverse');

    expect(await screen.findByText(/cannot be reversed/)).toBeOnTheScreen();
    expect(await fixtures.getTickets(door.guest)).toMatchObject([{ status: 'used' }]);
  });

  it("rejects that ticket's code offline", async () => {
    phone.network.setMode('airplaneMode');
    await pressButton('Back');

    expect(await scanTicket(door.ticket, 'Already used at 20:00')).toBeOnTheScreen();
  });
});
