import type { ScenarioContext } from '../scenario.mts';

export async function captureScreens({ phone, api, t }: ScenarioContext): Promise<void> {
  await phone.storeSession(await api.signIn('guest'));
  await phone.openRoute('/vouchers');
  await phone.captureScreen('vouchers-list');

  await phone.pressButton(/50[.,]000/);
  await phone.captureScreen('vouchers-detail');
  await phone.scrollBy(600);
  await phone.captureScreen('vouchers-stamps');

  await phone.pressButton(t('vouchers.addValue'));
  await phone.captureScreen('vouchers-buy');

  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('common.back'));
  await phone.pressButton('Brasa y Cubio');
  await phone.captureScreen('vouchers-no-balance');

  await phone.openRoute(`/venues/${(await api.signIn('staff')).user.staffVenueId}`);
  await (await phone.waitForText(t('vouchers.buy'))).scrollIntoViewIfNeeded();
  await phone.captureScreen('vouchers-venue');
}
