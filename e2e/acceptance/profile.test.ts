import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, setUpAcceptanceTest } from './harness';

const { server, phone, fixtures } = setUpAcceptanceTest();

async function launchProfile() {
  const guest = await fixtures.signUpVerifiedUser({ password: 'salsa-brava' });
  await phone.launchAppAs(guest, '/profile');
  return guest;
}

async function getAccount(guest) {
  return (await server.sendRequest(guest, 'GET', '/me')).body;
}

it('saves a new name and phone as typed', async () => {
  const guest = await launchProfile();
  await pressButton(/Valentina Rojas/);
  await fillField('Full name', 'Vale Rojas');
  await fillField('Phone', '310 555 0199');

  await pressButton('Save changes');

  expect(await screen.findByText('Vale Rojas')).toBeOnTheScreen();
  expect(await getAccount(guest)).toMatchObject({ phone: '+573105550199' });
});

it('verifies the email from Home with the code from sign-up', async () => {
  const guest = await fixtures.signUpTestUser();
  await phone.launchAppAs(guest);
  await pressButton(/Verify your email/);
  await pressButton('I already have a code');

  await fillField('Code', await fixtures.readEmailCode(guest.email));

  await screen.findByText('Hi, Valentina');
  expect(screen.queryByText('Verify your email')).not.toBeOnTheScreen();
});

it('changes the email with the password and a code', async () => {
  const newEmail = `${randomUUID()}@example.com`;
  await launchProfile();
  await pressButton(/Valentina Rojas/);
  await pressButton(/^Email/);
  await fillField('Current password', 'salsa-brava');
  await fillField('New email', newEmail);
  await pressButton('Continue');
  await screen.findByText('Check your email');

  await fillField('Code', await fixtures.readEmailCode(newEmail));

  expect(await screen.findByText(newEmail)).toBeOnTheScreen();
});

describe('the password', () => {
  it.each([
    ['salsa-brava', 'Your password is saved'],
    ['incorrect', 'The current password is wrong'],
  ])('change with the current password %s shows "%s"', async (currentPassword, message) => {
    await launchProfile();
    await pressButton('Change password');
    await fillField('Current password', currentPassword);
    await fillField('New password', 'champeta-1');

    await pressButton('Save password');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('is created with an emailed code by a user who has none', async () => {
    const guest = await fixtures.createTestUser();
    await phone.launchAppAs(guest, '/profile');
    await pressButton('Create a password');
    await pressButton('Send code');
    await screen.findByText('Code sent');
    await fillField('Code', await fixtures.readEmailCode(guest.email));
    await fillField('New password', 'champeta-1');

    await pressButton('Save password');

    expect(await screen.findByRole('button', { name: 'Change password' })).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it("applies the language to the app and to the account's mail", async () => {
    const guest = await launchProfile();

    await pressButton(/Language/);
    await pressControl('radio', 'Español');

    expect(await screen.findByText('Idioma')).toBeOnTheScreen();
    await waitFor(async () => expect(await getAccount(guest)).toMatchObject({ language: 'es' }));
  });

  it('keeps the chosen theme after a restart', async () => {
    await launchProfile();
    await pressButton(/Theme/);
    await pressControl('radio', 'Dark');

    await phone.launchApp('/profile');

    expect(await screen.findByText('Dark')).toBeOnTheScreen();
  });

  it.each([
    ['Data policy', 'https://example.com/data-policy'],
    ['Terms', 'https://example.com/terms'],
  ])("opens the operator's %s", async (title, expectedUrl) => {
    await launchProfile();

    await pressButton(title);

    await waitFor(() => expect(phone.services.browser.openPage).toHaveBeenCalledWith(expectedUrl));
  });
});

describe('account deletion', () => {
  it('shows the balance that the user still holds', async () => {
    await phone.launchAppAs(await fixtures.createTestUser({ balanceCop: 85_500 }), '/profile');

    await pressButton('Delete account');

    expect(await screen.findByText('85,500 COP')).toBeOnTheScreen();
  });

  it('is scheduled for 7 days later', async () => {
    await launchProfile();
    await pressButton('Delete account');

    await pressButton('Delete my account');
    await pressButton('Yes, delete it');

    expect(await screen.findByText('Friday, Jan 18 · 20:00')).toBeOnTheScreen();
  });

  it('is cancelled from its alert', async () => {
    const guest = await fixtures.createTestUser();
    await server.sendRequest(guest, 'POST', '/me/deletion', {});
    await phone.launchAppAs(guest, '/profile');

    await pressButton(/Your account will be deleted/);
    await pressButton('Keep my account');

    await screen.findByText('Your account will not be deleted');
    expect(await getAccount(guest)).toMatchObject({ erasureDueAt: null });
  });
});
