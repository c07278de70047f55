import type { Browser } from '@cocuyo/mobile/services/device/browser';

export const fakeBrowser: Browser = {
  async openPaymentPage(checkoutUrl) {
    if (!window.open(checkoutUrl, 'payment', 'popup,width=420,height=720')) {
      throw new Error(`The browser blocked the popup for ${checkoutUrl}`);
    }
  },

  async openPage(url) {
    window.open(url, '_blank', 'noopener');
  },
};
