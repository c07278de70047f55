// Runs the production entry's services. Only the native libraries under them are mocked.
import notifee from '@notifee/react-native';
import { screen, waitFor } from '@testing-library/react-native';
import { setBrightnessAsync } from 'expo-brightness';
import { createDeviceServices } from '../../apps/mobile/services/device';
import { pressButton, readQrCode, setUpAcceptanceTest } from './harness';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('react-native-maps', () => ({}));
// Under Jest, react-native-mmkv keeps its data in memory and calls no Nitro module.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-brightness');
jest.mock('expo-crypto', () => {
  const { randomUUID, subtle } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    digest: (algorithm, bytes) => subtle.digest(algorithm, bytes),
  };
});
jest.mock('expo-secure-store', () => {
  const entries = new Map();
  return {
    getItemAsync: async (key) => entries.get(key) ?? null,
    setItemAsync: async (key, value) => entries.set(key, value),
    deleteItemAsync: async (key) => entries.delete(key),
  };
});

const { server, phone, fixtures } = setUpAcceptanceTest();

// By default, Notifee's mock reports that a press launched the app.
notifee.getInitialNotification.mockResolvedValue(null);

async function launchWithTicket(ticketType) {
  phone.services = createDeviceServices(phone.network.url);
  const { guest, ticket } = await fixtures.createTicketHolder(ticketType);
  await phone.launchAppAs(guest);
  await screen.findByText('Viernes de salsa');
  return ticket;
}

it('shows a code that the door admits after a cold start in airplane mode', async () => {
  const ticket = await launchWithTicket(await fixtures.insertTicketType());
  const staff = await fixtures.createTestStaff(ticket.venueId);
  phone.network.setMode('airplaneMode');

  await phone.launchApp(`/tickets/${ticket.id}`);
  const payload = await readQrCode();

  const response = await server.sendRequest(staff, 'POST', '/door/scan', { payload });
  expect(response.body.result).toBe('ADMIT');
});

it('sets the native brightness to 1 for a code', async () => {
  await launchWithTicket(await fixtures.insertTicketType());
  setBrightnessAsync.mockClear();

  await pressButton('Viernes de salsa');

  await waitFor(() => expect(setBrightnessAsync).toHaveBeenCalledWith(1));
});

it("schedules a ticket's reminder with Notifee", async () => {
  const ticket = await launchWithTicket(await fixtures.insertAdvanceTicketType());

  await waitFor(() =>
    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({ data: { route: `/tickets/${ticket.id}` } }),
      expect.anything(),
    ),
  );
});
