import { act, screen, waitFor } from '@testing-library/react-native';
import { createPollingPushService } from '../../apps/mobile/services/push/pollingPushService';
import { openTab, pressButton, readQrCode, setUpAcceptanceTest } from './harness';

const { server, phone, fixtures } = setUpAcceptanceTest();

const NEXT_FRIDAY = { startsAt: '2030-01-18T22:00:00-05:00', endsAt: '2030-01-19T03:00:00-05:00' };

/** Gives the phone the production push service, and returns a function that runs its task. */
function installPollingPushService(intervalMs = undefined) {
  let registeredTask;
  const backgroundTask = {
    register(task) {
      registeredTask = task;
      return () => undefined;
    },
  };
  phone.services.push = createPollingPushService(backgroundTask, intervalMs);
  return () => registeredTask();
}

function waitForCachedInbox() {
  return waitFor(() =>
    expect(phone.services.keyValueStore.getAllKeys()).toContainEqual(
      expect.stringContaining('getNotifications'),
    ),
  );
}

/** The guest has a ticket for Monday, Jan 14 at 20:00, and its reminder is scheduled. */
async function launchWithTicket() {
  const ticketType = await fixtures.insertAdvanceTicketType();
  const { guest, ticket } = await fixtures.createTicketHolder(ticketType);
  const manager = await fixtures.createTestManager(ticket.venueId);
  await phone.launchAppAs(guest);
  await waitForCachedInbox();
  await waitFor(() => expect(phone.services.notifier.scheduled).toHaveLength(1));

  async function changeEvent(action, body = {}) {
    await server.sendRequest(manager, 'POST', `/manage/events/${ticket.eventId}/${action}`, body);
    await server.callContext('runJobs');
  }
  return { ticket, changeEvent };
}

describe('the inbox', () => {
  async function openInboxWithGift() {
    const { recipient } = await fixtures.createPendingGift(await fixtures.insertTicketType());
    await server.callContext('runJobs');
    await phone.launchAppAs(recipient);
    await pressButton('Notifications, 1 unread');
  }

  it('opens the gift that a notification reports', async () => {
    await openInboxWithGift();

    await pressButton(/Valentina Rojas sent you a ticket/);

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  it("clears the bell's count once it has been opened", async () => {
    await openInboxWithGift();
    await screen.findByText('New');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  });

  it('explains the permission before the system asks for it', async () => {
    phone.services.notifier.status = 'undetermined';
    await openInboxWithGift();

    await pressButton(/Turn on notifications/);
    await screen.findByText('Do not miss your night');
    expect(phone.services.notifier.status).toBe('undetermined');
    await pressButton('Continue');

    expect(phone.services.notifier.status).toBe('granted');
  });
});

describe('a message', () => {
  it('from the fake service opens Reservations when it is pressed', async () => {
    const { push, notifier } = phone.services;
    await launchWithTicket();
    await push.emitReservationConfirmed();

    act(() => notifier.pressNotification(notifier.displayed[0]));

    expect(await screen.findByRole('heading', { name: 'Reservations' })).toBeOnTheScreen();
  });

  it('opens Gifts when its press starts the app', async () => {
    const { push, notifier } = phone.services;
    await launchWithTicket();
    await push.emitGiftReceived();
    phone.closeApp();

    notifier.pressNotification(notifier.displayed[0]);
    await phone.launchApp();

    expect(await screen.findByRole('heading', { name: 'Gifts' })).toBeOnTheScreen();
  });

  it('is found by polling in the foreground, and updates the ticket on screen', async () => {
    installPollingPushService(500);
    const { changeEvent } = await launchWithTicket();

    await changeEvent('reschedule', NEXT_FRIDAY);

    expect(await screen.findByText('Friday, Jan 18 · 22:00')).toBeOnTheScreen();
  });

  it('is displayed once by two background tasks', async () => {
    const runBackgroundTask = installPollingPushService();
    const { changeEvent } = await launchWithTicket();
    phone.launchInBackground();
    await changeEvent('cancel');

    await runBackgroundTask();
    phone.launchInBackground();
    await runBackgroundTask();

    expect(phone.services.notifier.displayed).toMatchObject([{ title: 'Event cancelled' }]);
  });

  it('that a background task handled leaves Home complete when the app opens offline', async () => {
    const runBackgroundTask = installPollingPushService();
    const { changeEvent } = await launchWithTicket();
    await screen.findByText('0 COP');
    phone.launchInBackground();
    await changeEvent('reschedule', NEXT_FRIDAY);
    await runBackgroundTask();
    phone.network.setMode('airplaneMode');

    await phone.renderApp();

    expect(await screen.findByText('Friday, Jan 18 · 22:00')).toBeOnTheScreen();
    expect(await screen.findByText('0 COP')).toBeOnTheScreen();
  });
});

it('keeps the session when a background task cannot read the secure store', async () => {
  const runBackgroundTask = installPollingPushService();
  await launchWithTicket();
  phone.launchInBackground();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(phone.services.secureStore, 'getItem').mockRejectedValueOnce(new Error('Locked'));

  await runBackgroundTask();
  await phone.launchApp();

  expect(await screen.findByText('Hi, Valentina')).toBeOnTheScreen();
});

describe('a reminder', () => {
  it('moves when a background task learns that the event was rescheduled', async () => {
    const runBackgroundTask = installPollingPushService();
    const { changeEvent } = await launchWithTicket();
    phone.launchInBackground();
    await changeEvent('reschedule', NEXT_FRIDAY);

    await runBackgroundTask();

    expect(phone.services.notifier.scheduled).toMatchObject([
      { timeMs: Date.parse('2030-01-18T19:00:00-05:00') },
    ]);
  });

  it('opens the QR code when its press starts the app offline', async () => {
    await launchWithTicket();
    phone.closeApp();
    phone.network.setMode('airplaneMode');

    phone.services.notifier.pressNotification(phone.services.notifier.scheduled[0]);
    await phone.launchApp();

    expect(await screen.findByLabelText('QR code')).toBeOnTheScreen();
  });

  it('is scheduled for 30,000 of cover credit when the door admits the open ticket', async () => {
    const ticketType = await fixtures.insertTicketType({ creditCop: 30_000 });
    const { guest, ticket } = await fixtures.createTicketHolder(ticketType);
    const staff = await fixtures.createTestStaff(ticket.venueId);
    await phone.launchAppAs(guest, `/tickets/${ticket.id}`);

    await server.sendRequest(staff, 'POST', '/door/scan', { payload: await readQrCode() });

    expect(await screen.findByText('Admitted at 20:00')).toBeOnTheScreen();
    await waitFor(() =>
      expect(phone.services.notifier.scheduled).toMatchObject([
        { title: expect.stringContaining('30,000') },
      ]),
    );
  });

  it('is removed when the ticket is returned', async () => {
    await launchWithTicket();
    await pressButton('Viernes de salsa');

    await pressButton('Return');
    await pressButton('Return ticket');

    await waitFor(() => expect(phone.services.notifier.scheduled).toEqual([]));
  });

  it('is removed on sign-out', async () => {
    await launchWithTicket();
    await openTab('Profile');

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await waitFor(() => expect(phone.services.notifier.scheduled).toEqual([]));
  });
});
