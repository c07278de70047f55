import { ApiError } from '@cocuyo/core';
import type { ScenarioContext } from '../scenario.mts';

const LEDGER_URL_PATTERN = /\/ledger/;

/** Loading, empty, error and offline. */
export async function captureScreens({ phone, api, t }: ScenarioContext): Promise<void> {
  const { page } = phone;
  await phone.storeSession(await api.createGuest());

  await phone.openRoute('/tickets');
  await phone.captureScreen('states-empty-tickets');
  await phone.openTab(t('vouchers.title'));
  await phone.captureScreen('states-empty-vouchers');

  // A handler that does nothing leaves the request pending.
  await page.route(/\/venues(\?|$)/, () => undefined, { times: 1 });
  await phone.openTab(t('explore.title'));
  await page.getByRole('progressbar').waitFor();
  await phone.writeScreenshot('states-loading');

  await phone.openRoute('/');
  await page.route(LEDGER_URL_PATTERN, async (route) => {
    const error = new ApiError('internal_error');
    await route.fulfill({
      response: await route.fetch(),
      status: error.statusCode,
      json: error.toResponse(),
    });
  });
  await phone.pressButton(t('wallet.viewActivity'));
  await phone.waitForText(t('common.retry'));
  await phone.captureScreen('states-error');
  await phone.pressButton(t('common.back'));

  await page.context().setOffline(true);
  await phone.openTab(t('explore.title'));
  await phone.waitForText(t('common.retry'));
  await phone.captureScreen('states-offline');
}
