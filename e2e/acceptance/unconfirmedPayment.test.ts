import { HOUR_MS } from '@cocuyo/core';
import { screen } from '@testing-library/react-native';
import { fillField, pressButton, setUpAcceptanceTest, toggleSwitch } from './harness';

const { server, phone, fixtures } = setUpAcceptanceTest();
let venue;
let guest;

beforeEach(async () => {
  venue = await fixtures.insertStaffedVenue();
  guest = await fixtures.createTestUser({ balanceCop: 150_000 });
  await fixtures.postVoucherPurchase(guest, venue, 50_000);
  await phone.launchAppAs(guest, `/pay/${venue.id}`);
  await fillField('Amount to pay', '30000');
  await toggleSwitch('Use voucher');
});

describe('30,000 from a balance of 100,000, whose response is lost', () => {
  beforeEach(async () => {
    phone.network.disconnectAfter('POST /payments');
    phone.network.dropNextResponse('POST /payments');
    await pressButton('Pay 30,000 COP');
    await screen.findByText('Your payment is not confirmed yet');
  });

  it('shows its code on reconnect, and is charged once', async () => {
    phone.network.setMode('online');

    expect(await screen.findByText('Paid. Show this code to the staff.')).toBeOnTheScreen();
    expect(await fixtures.getWallet(guest)).toMatchObject({ balanceCop: 70_000 });
  });

  it('is still found after the screen stayed open for 13 hours', async () => {
    await server.advanceTime(13 * HOUR_MS);

    phone.network.setMode('online');

    expect(await screen.findByText('Paid. Show this code to the staff.')).toBeOnTheScreen();
  });

  it('is reported before the guest pays a bill for the same order', async () => {
    const { body: bill } = await server.sendRequest(venue.staff, 'POST', '/staff/bills', {
      totalCop: 30_000,
    });
    phone.closeApp();
    phone.network.setMode('online');

    await phone.launchApp(`/bills/${bill.id}`);

    expect(
      await screen.findByText(
        'Your previous payment went through: 30,000 COP at La Tumbadora, at 20:00.',
      ),
    ).toBeOnTheScreen();
  });

  it('leaves an empty form for the next order once staff verified it', async () => {
    const { body: payments } = await server.sendRequest(guest, 'GET', '/payments');
    await server.sendRequest(
      venue.staff,
      'POST',
      `/staff/payments/${payments.items[0].id}/verify`,
      {},
    );
    phone.closeApp();
    phone.network.setMode('online');

    await phone.launchApp(`/pay/${venue.id}`);

    expect(await screen.findByLabelText('Amount to pay')).toHaveDisplayValue('');
  });
});

describe('30,000 from a balance of 100,000, which never reached the server', () => {
  beforeEach(async () => {
    phone.network.disconnectBefore('POST /payments');
    await pressButton('Pay 30,000 COP');
    await screen.findByText('Your payment is not confirmed yet');
  });

  it('is not charged when the guest opens Pay two hours later', async () => {
    phone.closeApp();
    await server.advanceTime(2 * HOUR_MS);
    phone.network.setMode('online');

    await phone.launchApp(`/pay/${venue.id}`);

    expect(await screen.findByText(/did not go through. Nothing was charged/)).toBeOnTheScreen();
    expect(await fixtures.getWallet(guest)).toMatchObject({ balanceCop: 100_000 });
  });

  it('can be paid on reconnect, with the voucher still switched off', async () => {
    phone.network.setMode('online');

    await pressButton('Pay 30,000 COP');

    await screen.findByText('Paid. Show this code to the staff.');
    expect(await fixtures.getVenueFunds(guest, venue)).toMatchObject({
      balanceCop: 70_000,
      voucherCop: 50_000,
    });
  });
});
