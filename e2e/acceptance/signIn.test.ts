import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  setUpAcceptanceTest,
  signInWithPassword,
} from './harness';

const { server, phone, fixtures } = setUpAcceptanceTest();

async function chooseGoogleAccount(claims = {}) {
  const idToken = await server.callContext('identityProvider.issueGoogleIdToken', {
    sub: randomUUID(),
    email: `${randomUUID()}@gmail.com`,
    name: 'Mariana Cárdenas',
    ...claims,
  });
  phone.services.identityProviders.google.requestCredential.mockResolvedValue({ idToken });
  await pressButton(/Continue with Google/i);
}

async function getSessionStatus(user) {
  return (await server.sendRequest(user, 'GET', '/me')).status;
}

function readPhoneStorage() {
  const { keyValueStore, secureStore } = phone.services;
  return JSON.stringify([...keyValueStore.entries, ...secureStore.entries]);
}

describe('Google and Apple', () => {
  it('opens Home after a new Google user adds an ID, a phone and consent', async () => {
    await phone.launchApp('/sign-in');
    await chooseGoogleAccount();
    await screen.findByText('One last step');
    await fillField('Phone', '300 123 4567');
    await pressButton('ID type');
    await pressControl('radio', 'Tax ID (NIT)');
    await fillField('ID number', '800.197.268-4');
    await pressControl('checkbox', /18 or older/);

    await pressButton('Continue');

    expect(await screen.findByText('Hi, Mariana')).toBeOnTheScreen();
  });

  it('still asks for the missing details after a restart at another route', async () => {
    await phone.launchApp('/sign-in');
    await chooseGoogleAccount();
    await screen.findByText('One last step');

    await phone.launchApp('/tickets');

    expect(await screen.findByText('One last step')).toBeOnTheScreen();
  });

  it('fills in the name that Apple gave outside its token', async () => {
    const claims = { sub: randomUUID(), email: `${randomUUID()}@privaterelay.appleid.com` };
    const credential = await server.callContext('identityProvider.issueAppleCredential', claims);
    phone.services.identityProviders.apple.requestCredential.mockResolvedValue({
      ...credential,
      name: 'Samuel Ospina',
    });
    await phone.launchApp('/sign-in');

    await pressButton(/Continue with Apple/i);

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Samuel Ospina');
  });

  it('links an address that Google does not host with an emailed code', async () => {
    const { email } = await fixtures.createTestUser({ name: 'Valentina Rojas' });
    await phone.launchApp('/sign-in');
    await chooseGoogleAccount({ email });
    await screen.findByText('Check your email');

    await fillField('Code', await fixtures.readEmailCode(email));

    expect(await screen.findByText('Hi, Valentina')).toBeOnTheScreen();
  });

  it('shows why a token was refused', async () => {
    await phone.launchApp('/sign-in');

    await chooseGoogleAccount({ aud: 'another.app' });

    expect(await screen.findByText(/could not confirm your account/)).toBeOnTheScreen();
  });

  it('shows no button for a provider that the phone lacks', async () => {
    phone.services.identityProviders.apple.isAvailable.mockResolvedValue(false);

    await phone.launchApp('/sign-in');

    await screen.findByText(/Continue with Google/i);
    expect(screen.queryByText(/Continue with Apple/i)).not.toBeOnTheScreen();
  });
});

it('signs in by resetting a forgotten password', async () => {
  const { email } = await fixtures.createTestUser({ name: 'Valentina Rojas' });
  await phone.launchApp('/sign-in');
  await fillField('Email', email);
  await screen.findByDisplayValue(email);
  await pressButton('Forgot password');
  await pressButton('Send code');
  await screen.findByText('Check your email');
  await fillField('Code', await fixtures.readEmailCode(email));
  await fillField('New password', 'salsa-brava');

  await pressButton('Save and sign in');

  expect(await screen.findByText('Hi, Valentina')).toBeOnTheScreen();
});

it('opens a link that arrived while signed out, after the sign-in', async () => {
  const guest = await fixtures.signUpTestUser();
  await phone.launchApp('/sign-in');
  await phone.services.links.openLink('cocuyo://account');

  await signInWithPassword(guest.email);

  expect(await screen.findByText('My details')).toBeOnTheScreen();
});

it("signs in again on the same phone after a stranger's 10 wrong passwords", async () => {
  const { email } = await fixtures.signUpTestUser();
  await phone.launchApp('/sign-in');
  await signInWithPassword(email);
  await openTab('Profile');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await Promise.all(Array.from({ length: 10 }, () => fixtures.postLogin(email, 'wrong password')));

  await signInWithPassword(email);

  expect(await screen.findByText('Hi, Valentina')).toBeOnTheScreen();
});

it('stores no password on the phone', async () => {
  const guest = await fixtures.signUpTestUser({ password: 'salsa-brava' });
  await phone.launchApp('/sign-in');

  await signInWithPassword(guest.email, 'salsa-brava');

  await screen.findByText('Hi, Valentina');
  expect(readPhoneStorage()).not.toContain('salsa-brava');
});

it("shows a second user none of the first user's data, on screen or in storage", async () => {
  const first = await fixtures.createTestUser({ name: 'Zoraida Quintero', balanceCop: 163_000 });
  const [ticket] = await fixtures.buyTickets(
    first,
    await fixtures.insertTicketType({ priceCop: 40_000 }),
  );
  const second = await fixtures.signUpTestUser({ name: 'Valentina Rojas' });
  await phone.launchAppAs(first);
  await screen.findByText('Viernes de salsa');
  await screen.findByText('123,000 COP');
  await openTab('Profile');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  // Without a connection, no response can overwrite what the phone still holds.
  phone.network.disconnectAfter('POST /auth/login');
  await signInWithPassword(second.email);

  await screen.findByText('Hi, Valentina');
  expect(
    screen.queryAllByText(/Zoraida|Viernes de salsa|123,000/, { includeHiddenElements: true }),
  ).toHaveLength(0);
  for (const value of [first.id, first.email, first.token, ticket.id, ticket.qrSecret]) {
    expect(readPhoneStorage()).not.toContain(value);
  }
});

describe('sign-out', () => {
  it('revokes the session', async () => {
    const guest = await fixtures.createTestUser();
    await phone.launchAppAs(guest, '/profile');

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await waitFor(async () => expect(await getSessionStatus(guest)).toBe(401));
  });

  describe('in airplane mode', () => {
    let guest;

    beforeEach(async () => {
      guest = await fixtures.createTestUser();
      phone.network.setMode('airplaneMode');
      await phone.launchAppAs(guest, '/profile');
      await pressButton('Sign out');
      await pressButton('Yes, sign out');
      await waitFor(() => expect(phone.network.requests).toContain('POST /auth/revoke-session'));
    });

    it('revokes the session on reconnect', async () => {
      phone.network.setMode('online');

      await waitFor(async () => expect(await getSessionStatus(guest)).toBe(401));
    });

    it('revokes the session at the next launch', async () => {
      phone.closeApp();
      phone.network.setMode('online');

      await phone.launchApp();

      await waitFor(async () => expect(await getSessionStatus(guest)).toBe(401));
    });
  });

  it('warns when offline, and still clears the phone', async () => {
    phone.network.setMode('airplaneMode');
    await phone.launchAppAs(await fixtures.createTestUser(), '/profile');
    await pressButton('Sign out');
    await screen.findByText(/if you still need to show a ticket/);

    await pressButton('Yes, sign out');

    await waitFor(() => expect(phone.services.secureStore.entries.size).toBe(0));
  });
});
