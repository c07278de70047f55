import path from 'node:path';
import type { Language, Session } from '@cocuyo/core';
import type { Locator, Page } from 'playwright-core';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 700;

export interface Variant {
  name: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
}

export interface Addresses {
  previewUrl: string;
  apiUrl: string;
}

/** A string matches as a case-insensitive substring. */
type Label = RegExp | string;

/** The app in one browser tab, as a scenario drives it. */
export class PreviewPhone {
  /** The URL path at each screenshot. */
  readonly capturedPaths: string[] = [];

  constructor(
    readonly page: Page,
    readonly variant: Variant,
    private readonly addresses: Addresses,
  ) {}

  /** Loads the app at `route`, keeping its storage. */
  async openRoute(route: string): Promise<void> {
    await this.page.goto(this.addresses.previewUrl + route, { timeout: 300_000 });
  }

  /** Stores `session`, so that the app is signed in from the next `openRoute`. */
  async storeSession({ token, user }: Session): Promise<void> {
    await this.page.addInitScript(`
      sessionStorage.setItem('secure.session.token', ${JSON.stringify(token)});
      sessionStorage.setItem('installation.user', ${JSON.stringify(JSON.stringify(user))});`);
  }

  async pressButton(name: Label): Promise<void> {
    await this.page.getByRole('button', { name, disabled: false }).first().click();
  }

  async openTab(name: Label): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  }

  async waitForText(text: Label): Promise<Locator> {
    const locator = this.page.getByText(text).filter({ visible: true }).first();
    await locator.waitFor();
    return locator;
  }

  /** Enters `payload` in the fake camera. */
  async scanCode(payload: string): Promise<void> {
    await this.fillField('QR payload', payload);
    await this.pressButton('Simulate scan');
  }

  /** Presses the button that opens the payment page, and returns that page's address. */
  async openPaymentPage(buttonName: Label): Promise<string> {
    const [popup] = await Promise.all([
      this.page.waitForEvent('popup'),
      this.pressButton(buttonName),
    ]);
    await popup.waitForURL(/^http/);
    const checkoutUrl = popup.url();
    await popup.close();
    return checkoutUrl;
  }

  async scrollBy(distance: number): Promise<void> {
    await this.page.mouse.move(this.variant.viewport.width / 2, this.variant.viewport.height / 2);
    await this.page.mouse.wheel(0, distance);
  }

  /** Waits for skeletons and animations to end, then writes `screenshots/<name>.<variant>.png`. */
  async captureScreen(name: string): Promise<void> {
    await this.page.getByRole('heading').first().waitFor();
    await this.page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.writeScreenshot(name);
  }

  async writeScreenshot(name: string): Promise<void> {
    this.capturedPaths.push(new URL(this.page.url()).pathname);
    await this.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${this.variant.name}.png`),
    });
  }
}
