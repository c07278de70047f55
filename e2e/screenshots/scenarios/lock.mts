import accounts from '../../../dev/accounts.json' with { type: 'json' };
import type { ScenarioContext } from '../scenario.mts';

export async function captureScreens({ phone, t }: ScenarioContext): Promise<void> {
  await phone.openRoute('/sign-in');
  await phone.fillField(t('auth.fields.email'), accounts.guest.email);
  await phone.fillField(t('auth.fields.password'), accounts.guest.password);
  await phone.pressButton(t('auth.signIn'));
  await phone.waitForText(t('appLock.offerTitle'));
  await phone.captureScreen('lock-offer');

  phone.page.once('dialog', (dialog) => dialog.accept());
  await phone.pressButton(t('appLock.enable.android'));
  await phone.page.getByText(t('appLock.offerTitle')).waitFor({ state: 'detached' });
  await phone.openRoute('/');
  await phone.captureScreen('lock');

  await phone.page.context().setOffline(true);
  await phone.pressButton(t('auth.useAnotherAccount'));
  await phone.captureScreen('lock-sign-out');
}
