import { PAYMENT_RETURN_URL } from '@cocuyo/core';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';

export interface Browser {
  /** Opens the processor's hosted page. Closing it proves nothing about the payment. */
  openPaymentPage(checkoutUrl: string): Promise<void>;
  /** Opens a web page above the app. */
  openPage(url: string): Promise<void>;
}

export const browser: Browser = {
  async openPaymentPage(checkoutUrl) {
    // An ephemeral session skips the iOS "wants to use … to sign in" alert.
    await openAuthSessionAsync(checkoutUrl, PAYMENT_RETURN_URL, { preferEphemeralSession: true });
  },

  async openPage(url) {
    await openBrowserAsync(url);
  },
};
