import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, setUpAcceptanceTest } from './harness';

const { phone, fixtures } = setUpAcceptanceTest();

const RECIPIENT_PHONE = '+573105550101';

async function createClaimCode() {
  const { guest, ticket } = await fixtures.createTicketHolder(await fixtures.insertTicketType());
  return (await fixtures.postTicketGift(guest, ticket, RECIPIENT_PHONE)).body.claimCode;
}

it('offers the gift to a signed-in recipient who opens its link', async () => {
  const claimCode = await createClaimCode();
  await phone.launchAppAs(await fixtures.createTestUser({ phone: RECIPIENT_PHONE }));
  await screen.findByText('Hi, Valentina');

  await phone.services.links.openLink(`cocuyo://g/${claimCode}`);
  await pressButton('Open gift');

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

it('continues a link after the recipient signs in', async () => {
  const { email } = await fixtures.signUpTestUser({
    phone: RECIPIENT_PHONE,
    password: 'salsa-brava',
  });
  phone.storePreferences({ hasCompletedOnboarding: true });
  await phone.launchApp();
  await phone.services.links.openLink(`cocuyo://g/${await createClaimCode()}`);
  await screen.findByText('Sign in or create an account to get your gift.');
  await fillField('Email', email);
  await fillField('Password', 'salsa-brava');

  await pressButton('Sign in');
  await pressButton('Open gift');

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

it('claims the gift for a new user who opens the link and signs up', async () => {
  await phone.launchApp();
  await phone.services.links.openLink(`cocuyo://g/${await createClaimCode()}`);
  await pressButton('Create an account');
  await fillField('Full name', 'Mateo Gil');
  await fillField('Email', `${randomUUID()}@example.com`);
  await fillField('Password', 'salsa-brava');
  await fillField('Phone', '310 555 0101');
  await fillField('ID number', '1020304050');
  await pressControl('checkbox', /18 or older/);

  await pressButton('Create account');

  expect(await screen.findByText('Hi, Mateo')).toBeOnTheScreen();
  expect(await screen.findByText('Viernes de salsa')).toBeOnTheScreen();
});

it('explains that a typed code belongs to another phone number', async () => {
  await phone.launchAppAs(await fixtures.createTestUser({ phone: '+573209999999' }), '/gifts');
  await pressButton('Enter a gift code');
  await fillField('Gift code', (await createClaimCode()).toLowerCase());

  await pressButton('Open gift');

  expect(
    await screen.findByText('This code does not match a gift for your phone number'),
  ).toBeOnTheScreen();
});

it('shows a ticket that was waiting as soon as the new user verifies their email', async () => {
  const newUser = await fixtures.signUpTestUser();
  const { guest, ticket } = await fixtures.createTicketHolder(await fixtures.insertTicketType());
  await fixtures.postTicketGift(guest, ticket, newUser.email);
  await phone.launchAppAs(newUser);
  await pressButton(/Verify your email/);
  await pressButton('I already have a code');

  await fillField('Code', await fixtures.readEmailCode(newUser.email));

  expect(await screen.findByText('Viernes de salsa')).toBeOnTheScreen();
});
