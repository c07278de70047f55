import type { ScenarioContext } from '../scenario.mts';

export async function captureScreens({ phone, api, t }: ScenarioContext): Promise<void> {
  const guest = await api.createGuest(85_500);
  await phone.storeSession(guest);
  await phone.openRoute('/profile');
  await phone.captureScreen('profile');

  await phone.pressButton(guest.user.name);
  await phone.captureScreen('profile-details');
  await phone.pressButton(t('auth.fields.email'));
  await phone.captureScreen('profile-change-email');
  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('common.back'));

  await phone.pressButton(t('account.verification.title'));
  await phone.captureScreen('profile-verify-email');
  await phone.pressButton(t('emailCodes.send'));
  await phone.fillField(t('emailCodes.code'), '482915');
  await phone.captureScreen('profile-wrong-code');
  await phone.pressButton(t('common.back'));

  await phone.pressButton(t('account.password.change'));
  await phone.captureScreen('profile-change-password');
  await phone.pressButton(t('common.back'));

  await phone.scrollBy(1000);
  await phone.captureScreen('profile-settings');
  await phone.pressButton(t('profile.theme'));
  await phone.captureScreen('profile-theme');
  await phone.page.getByRole('radio').first().click();

  await phone.pressButton(t('account.deletion.title'));
  await phone.captureScreen('profile-delete');
  await phone.pressButton(t('account.deletion.request'));
  await phone.pressButton(t('account.deletion.confirm'));
  await phone.waitForText(t('account.deletion.cancel'));
  await phone.captureScreen('profile-delete-pending');
}
