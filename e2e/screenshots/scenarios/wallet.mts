import type { ScenarioContext } from '../scenario.mts';

export async function captureScreens({ phone, api, t }: ScenarioContext): Promise<void> {
  await phone.storeSession(await api.createGuest());
  await phone.openRoute('/activity');
  await phone.captureScreen('wallet-activity-empty');

  await phone.pressButton(t('topUp.title'));
  await phone.fillField(t('amount.label'), '5000');
  await phone.pressButton(t('topUp.title'));
  await phone.captureScreen('wallet-top-up-invalid');
  await phone.pressButton(/100[.,]000/);
  await phone.captureScreen('wallet-top-up');

  const checkoutUrl = await phone.openPaymentPage(t('topUp.title'));
  await phone.captureScreen('wallet-top-up-pending');
  await api.submitPaymentPage(checkoutUrl, 'approve');
  await phone.waitForText(t('topUp.paidTitle'));
  await phone.captureScreen('wallet-top-up-paid');
}
