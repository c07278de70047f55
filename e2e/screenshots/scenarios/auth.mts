import type { ScenarioContext } from '../scenario.mts';

export async function captureScreens({ phone, api, t }: ScenarioContext): Promise<void> {
  await phone.openRoute('/');
  await phone.captureScreen('auth-onboarding');

  await phone.pressButton(t('auth.signIn'));
  await phone.captureScreen('auth-sign-in');

  await phone.pressButton(t('auth.signUpTitle'));
  await phone.fillField(t('auth.fields.name'), 'Mariana Gómez');
  await phone.captureScreen('auth-sign-up');
  await phone.pressButton(t('auth.signUp'));
  await phone.captureScreen('auth-sign-up-errors');
  await phone.pressButton(t('auth.fields.idType'));
  await phone.captureScreen('auth-id-type');

  await phone.storeSession(await api.signIn('staff'));
  await phone.openRoute('/profile');
  await phone.pressButton(t('profile.signOut'));
  await phone.captureScreen('auth-sign-out');
}
