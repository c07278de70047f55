import { screen } from '@testing-library/react-native';
import { createQrPayload } from '../../apps/server/test/fixtures/tickets';
import { openTab, pressButton, readQrCode, setUpAcceptanceTest } from './harness';
import storageFormat1 from './storageFormat1.json';

const { server, phone, fixtures } = setUpAcceptanceTest();

it('opens the QR code on Retry after the secure store fails at launch', async () => {
  const guest = await fixtures.createTestUser({ balanceCop: 40_000 });
  const [ticket] = await fixtures.buyTickets(guest, await fixtures.insertTicketType());
  await phone.launchAppAs(guest);
  await screen.findByText('Viernes de salsa');
  phone.closeApp();
  phone.network.setMode('airplaneMode');
  const getItemSpy = jest
    .spyOn(phone.services.secureStore, 'getItem')
    .mockRejectedValue(new Error('Keystore operation failed'));
  // React logs every error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  await phone.launchApp();
  await screen.findByText('Retry');
  consoleSpy.mockRestore();
  getItemSpy.mockRestore();

  await pressButton('Retry');
  await pressButton('Viernes de salsa');

  expect(await readQrCode()).toBe(createQrPayload(ticket, server.timeMs));
});

// The file is what installed phones hold. If these tests fail, add a migration; do not edit it.
describe('offline after an update from storage format 1', () => {
  beforeEach(async () => {
    for (const storeName of ['keyValueStore', 'secureStore']) {
      for (const [key, value] of Object.entries(storageFormat1[storeName])) {
        phone.services[storeName].entries.set(key, value);
      }
    }
    phone.network.setMode('airplaneMode');
    await phone.launchApp();
  });

  it('shows the balance', async () => {
    expect(await screen.findByText('100,000 COP')).toBeOnTheScreen();
  });

  it("opens the ticket's QR code", async () => {
    await pressButton('Viernes de salsa');

    expect(await readQrCode()).toBe(storageFormat1.expectedTicketPayload);
  });

  it("opens the voucher's QR code", async () => {
    await openTab('My Vouchers');
    await pressButton(/50,000 COP/);

    expect(await readQrCode()).toBe(storageFormat1.expectedVoucherPayload);
  });
});
