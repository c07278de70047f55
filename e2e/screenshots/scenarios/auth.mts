import type { Session } from '@cocuyo/core';
import type { ScenarioContext } from '../scenario.mts';

export async function captureScreens({ phone, api, t }: ScenarioContext): Promise<void> {
  await phone.openRoute('/');
  await phone.captureScreen('auth-onboarding');

  await phone.pressButton(t('auth.signIn'));
  await phone.waitForText(t('auth.orWithEmail'));
  await phone.captureScreen('auth-sign-in');

  const { email } = (await api.createGuest()).user;
  await phone.page.route('**/dev/credentials/google', (route) =>
    route.continue({ url: `${route.request().url()}/${email}` }),
  );
  await phone.pressButton('Google');
  await phone.waitForText(t('auth.link.title'));
  await phone.captureScreen('auth-link-account');
  await phone.pressButton(t('common.back'));

  await phone.fillField(t('auth.fields.email'), email);
  await phone.pressButton(t('auth.forgotPassword'));
  await phone.captureScreen('auth-forgot-password');
  await phone.pressButton(t('emailCodes.send'));
  await phone.fillField(t('emailCodes.code'), '482');
  await phone.captureScreen('auth-reset-password');

  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('auth.signUpTitle'));
  await phone.fillField(t('auth.fields.name'), 'Mariana Gómez');
  await phone.captureScreen('auth-sign-up');
  await phone.pressButton(t('auth.signUp'));
  await phone.scrollBy(1000);
  await phone.captureScreen('auth-sign-up-errors');
  await phone.pressButton(t('auth.fields.idType'));
  await phone.captureScreen('auth-id-type');

  const credential = await api.sendRequest(null, 'POST', '/dev/credentials/apple');
  const session = await api.sendRequest<Session>(null, 'POST', '/auth/apple', credential);
  await phone.storeSession(session);
  await phone.openRoute('/');
  await phone.captureScreen('auth-complete-profile');
}
