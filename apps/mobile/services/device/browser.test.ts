import { openAuthSessionAsync } from 'expo-web-browser';
import { browser } from './browser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const CHECKOUT_URL = 'https://processor.example/checkout/1';

it.each(['success', 'cancel', 'dismiss'])(
  'reports no outcome when the payment page closes with %s',
  async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });

    await expect(browser.openPaymentPage(CHECKOUT_URL)).resolves.toBeUndefined();
  },
);

it('rejects on a phone without a browser', async () => {
  openAuthSessionAsync.mockRejectedValue(new Error('No matching browser activity found'));

  await expect(browser.openPaymentPage(CHECKOUT_URL)).rejects.toThrow('No matching browser');
});
