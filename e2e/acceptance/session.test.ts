import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { fillField, openTab, pressButton, pressControl, setUpAcceptanceTest } from './harness';
import { createMemoryKeyValueStore } from './harness/fakes/memoryStores';

const { phone, fixtures } = setUpAcceptanceTest();

async function launchWithTicket() {
  const guest = await fixtures.createTestUser({ balanceCop: 40_000 });
  await fixtures.buyTickets(guest, await fixtures.insertTicketType());
  await phone.launchAppAs(guest);
  await screen.findByText('Viernes de salsa');
  return guest;
}

it('signs up with values as people type them', async () => {
  await phone.launchApp();
  await pressButton('Create an account');
  await fillField('Full name', ' Mariana Gómez ');
  await fillField('Email', ` ${randomUUID()}@Example.com `);
  await fillField('Password', 'salsa-brava');
  await fillField('Phone', '300 123 4567');
  await fillField('ID number', '1.020.304.050');
  await pressControl('checkbox', /18 or older/);

  await pressButton('Create account');

  expect(await screen.findByText('Hi, Mariana')).toBeOnTheScreen();
});

it('asks before discarding a partly filled sign-up', async () => {
  await phone.launchApp();
  await pressButton('Create an account');
  await fillField('Full name', 'Mariana');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Mariana');
});

it('shows an invalid email beside its field and sends nothing', async () => {
  await phone.launchApp('/sign-in');
  await fillField('Email', 'mariana@');

  await pressButton('Sign in');

  expect(await screen.findByText('Enter an email like name@example.com')).toBeOnTheScreen();
  expect(phone.network.countRequests('POST /auth/login')).toBe(0);
});

it('reports a wrong password in Spanish on a phone in an unsupported language', async () => {
  phone.services.localization.languageCode = 'fr';
  await phone.launchApp('/sign-in');
  await fillField('Correo', 'mariana@example.com');
  await fillField('Contraseña', 'incorrect');

  await pressButton('Ingresar');

  expect(await screen.findByText('El correo o la contraseña no coinciden.')).toBeOnTheScreen();
});

it('clears the cached tickets and every secret on sign-out', async () => {
  const guest = await launchWithTicket();
  const { secureStore, keyValueStore } = phone.services;

  await openTab('Profile');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  await waitFor(() => expect(secureStore.entries.size).toBe(0));
  expect(JSON.stringify([...keyValueStore.entries])).not.toContain(guest.id);
});

it('closes a sheet on Android back', async () => {
  await phone.launchAppAs(await fixtures.createTestUser(), '/profile');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
  await pressButton('Sign out');
  replacedPlatform.restore();
  const [, handleBackPress] = addListener.mock.lastCall;

  act(() => void handleBackPress());

  expect(screen.queryByText('Sign out of this phone?')).not.toBeOnTheScreen();
});

it('clears the secrets that survive a reinstall', async () => {
  await launchWithTicket();
  phone.closeApp();
  phone.services.keyValueStore = createMemoryKeyValueStore();

  await phone.launchApp();

  expect(await screen.findByText('Your night, in one pass')).toBeOnTheScreen();
  await waitFor(() => expect(phone.services.secureStore.entries.size).toBe(0));
});
