import type { ScenarioContext } from '../scenario.mts';

export async function captureScreens({ phone, api, t }: ScenarioContext): Promise<void> {
  await phone.storeSession(await api.createGuest());
  await phone.openRoute('/reservations');
  await phone.captureScreen('reservations-empty');

  await phone.pressButton(t('reservations.findTable'));
  await phone.captureScreen('reservations-venues');

  await phone.pressButton('Brasa y Cubio');
  await phone.pressButton(t('common.increase'));
  await phone.captureScreen('reservations-form');

  await phone.fillField(t('reservations.note'), 'Es un cumpleaños; ojalá junto a la ventana.');
  await phone.pressButton(t('reservations.time'));
  const suggestedTime = await phone.page.getByLabel('time picker').inputValue();
  await phone.fillField('time picker', '23:30');
  await phone.captureScreen('reservations-closed');

  await phone.fillField('time picker', suggestedTime);
  await phone.pressButton(t('reservations.submit'));
  await phone.waitForText(t('reservations.statuses.pending'));
  await phone.captureScreen('reservations-requested');

  await phone.pressButton(t('reservations.cancel'));
  await phone.captureScreen('reservations-cancel');

  await phone.storeSession(await api.signIn('guest'));
  await phone.openRoute('/reservations');
  await phone.captureScreen('reservations-list');
}
