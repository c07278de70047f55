import { screen, waitFor } from '@testing-library/react-native';
import { createQrPayload } from '../../apps/server/test/fixtures/tickets';
import { fillField, openTab, pressButton, readQrCode, setUpAcceptanceTest } from './harness';

const { server, phone, fixtures } = setUpAcceptanceTest();

async function openVoucher(amountCop) {
  const venue = await fixtures.insertStaffedVenue();
  const guest = await fixtures.createTestUser({ balanceCop: amountCop });
  await fixtures.postVoucherPurchase(guest, venue, amountCop);
  const voucher = await fixtures.getVoucher(guest, venue);
  await phone.launchAppAs(guest, `/vouchers/${voucher.id}`);
  await screen.findByLabelText('QR code');
  return { venue, voucher };
}

it('buys a voucher of 80,000 from Venue detail and shows it in My Vouchers', async () => {
  const venue = await fixtures.insertVenue();
  const guest = await fixtures.createTestUser({ balanceCop: 100_000 });
  await phone.launchAppAs(guest, `/venues/${venue.id}`);

  await pressButton(/Buy a voucher/);
  await fillField('Voucher for La Tumbadora', '80.000');
  await pressButton('Pay 80,000 COP');
  await pressButton('View my vouchers');

  expect(await screen.findByText('80,000 COP')).toBeOnTheScreen();
  expect(await fixtures.getWallet(guest)).toMatchObject({ balanceCop: 20_000, coins: 80 });
});

it('buys a voucher by card when there is no balance', async () => {
  const venue = await fixtures.insertVenue();
  await phone.launchAppAs(await fixtures.createTestUser(), `/buy-voucher?venueId=${venue.id}`);

  await pressButton('Pay 50,000 COP');
  await screen.findByText('Waiting for your payment');
  await phone.submitPaymentPage('approve');

  expect(await screen.findByText('Your voucher is ready')).toBeOnTheScreen();
});

it('shows a stamp card for a venue with no voucher balance', async () => {
  const venue = await fixtures.insertVenue({ stampGoal: 6, stampRewardCop: 30_000 });
  const guest = await fixtures.createTestUser({ balanceCop: 20_000 });
  await fixtures.postPayment(guest, venue, 20_000);
  await phone.launchAppAs(guest);

  await openTab('My Vouchers');
  await pressButton(/1 of 6 stamps/);

  expect(await screen.findByText('5 more visits add 30,000 COP to your voucher')).toBeOnTheScreen();
  expect(screen.queryByLabelText('QR code')).toBeNull();
});

it('announces the reward when a payment completes the card', async () => {
  const venue = await fixtures.insertVenue({ stampGoal: 1, stampRewardCop: 30_000 });
  await phone.launchAppAs(
    await fixtures.createTestUser({ balanceCop: 20_000 }),
    `/pay/${venue.id}`,
  );

  await fillField('Amount to pay', '20000');
  await pressButton('Pay 20,000 COP');

  expect(
    await screen.findByText('Stamp card complete! We added 30,000 COP to your voucher.'),
  ).toBeOnTheScreen();
});

it('rotates the code after a restart in airplane mode', async () => {
  const { voucher } = await openVoucher(50_000);
  phone.network.setMode('airplaneMode');
  await phone.launchApp(`/vouchers/${voucher.id}`);

  await server.advanceTime(30_000);

  const expectedPayload = `cocuyo-voucher:${createQrPayload(voucher, server.timeMs)}`;
  await waitFor(async () => expect(await readQrCode()).toBe(expectedPayload));
});

it('shows 18,000 after staff redeem 32,000 from the displayed code', async () => {
  const { venue } = await openVoucher(50_000);

  const { body: scan } = await server.sendRequest(venue.staff, 'POST', '/staff/voucher-scans', {
    payload: await readQrCode(),
  });
  await fixtures.postRedemption(venue.staff, scan, 32_000);

  expect(await screen.findByText('18,000 COP')).toBeOnTheScreen();
});

it('explains the empty tab in Spanish', async () => {
  phone.storePreferences({ language: 'es' });

  await phone.launchAppAs(await fixtures.createTestUser({ language: 'es' }), '/vouchers');

  expect(await screen.findByText('Aún no tienes bonos ni sellos')).toBeOnTheScreen();
});
