import type { ScenarioContext } from '../scenario.mts';

export async function captureScreens({ phone, api, t }: ScenarioContext): Promise<void> {
  await phone.storeSession(await api.signIn('guest'));
  await phone.openRoute('/explore');
  await phone.captureScreen('explore-list');

  await phone.pressButton(t('ask.title'));
  await phone.captureScreen('explore-ask');
  await phone.pressButton(t('ask.examples.salsa'));
  await phone.captureScreen('explore-ask-results');
  await phone.fillField(t('ask.placeholder'), 'paintball');
  await phone.page.keyboard.press('Enter');
  await phone.captureScreen('explore-ask-empty');
  await phone.pressButton(t('common.back'));

  await phone.pressButton(t('explore.allCities'));
  await phone.captureScreen('explore-cities');
  await phone.pressButton(t('common.back'));

  await phone.pressButton(t('explore.filters.nearby'));
  await phone.captureScreen('explore-location');
  await phone.pressButton(t('common.continue'));
  await phone.waitForText(/\d\sm$/);
  await phone.captureScreen('explore-nearby');

  await phone.pressButton(t('explore.showMap'));
  await phone.pressButton('La Tumbadora');
  await phone.captureScreen('explore-map');

  await phone.pressButton(t('explore.showList'));
  await phone.pressButton(t('explore.filters.thisWeek'));
  await phone.captureScreen('explore-week');

  await phone.pressButton('La Tumbadora');
  await phone.captureScreen('explore-venue');
  await phone.pressButton(t('venues.directions'));
  await phone.captureScreen('explore-directions');
}
