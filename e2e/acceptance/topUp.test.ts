import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, setUpAcceptanceTest } from './harness';

const { server, phone, fixtures } = setUpAcceptanceTest();

async function openTopUp(balanceCop) {
  const guest = await fixtures.createTestUser({ balanceCop });
  await phone.launchAppAs(guest);
  await pressButton('Top up');
  await screen.findByLabelText('Amount');
  return guest;
}

async function listTopUps(guest) {
  return (await server.sendRequest(guest, 'GET', '/topups')).body.items;
}

it('refuses a top-up of 200,000 on a balance of 4,900,000, with no charge', async () => {
  const guest = await openTopUp(4_900_000);

  await fillField('Amount', '200000');
  await pressButton('Top up 200,000 COP');

  expect(await screen.findByText(/Your balance cannot exceed 5,000,000 COP/)).toBeOnTheScreen();
  expect(phone.services.browser.openPaymentPage).not.toHaveBeenCalled();
  expect(await listTopUps(guest)).toEqual([]);
});

it.each([
  [0, 'From 10,000 COP to 2,000,000 COP'],
  [4_900_000, 'From 10,000 COP to 100,000 COP'],
])('shows the limits for a balance of %i before anything is typed', async (balanceCop, text) => {
  await openTopUp(balanceCop);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('adds a suggested 100,000 by external wallet to the balance on Home', async () => {
  const guest = await openTopUp(20_000);

  await pressButton('100,000');
  await pressControl('tab', 'External wallet');
  await pressButton('Top up 100,000 COP');
  await screen.findByText('Waiting for your payment');
  await phone.submitPaymentPage('approve');
  await pressButton('Continue');

  expect(await screen.findByText('120,000 COP')).toBeOnTheScreen();
  expect(await listTopUps(guest)).toMatchObject([{ paymentMethod: 'wallet' }]);
});

it('leads back to a pending top-up after the app was closed', async () => {
  await openTopUp(0);
  await fillField('Amount', '50.000');
  await pressButton('Top up 50,000 COP');
  await screen.findByText('Waiting for your payment');

  await phone.launchApp();
  await pressButton(/Top-up in progress/);

  expect(await screen.findByRole('button', { name: 'Open payment page' })).toBeEnabled();
});

it('offers the same amount again after a decline', async () => {
  await openTopUp(0);
  await fillField('Amount', '75000');
  await pressButton('Top up 75,000 COP');
  await screen.findByText('Waiting for your payment');

  await phone.submitPaymentPage('decline');
  await pressButton('Try again');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('75,000');
});
