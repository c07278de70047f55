import { createQrPayload } from '../../../apps/server/test/fixtures/tickets';
import type { ScenarioContext } from '../scenario.mts';

export async function captureScreens({ phone, api, t }: ScenarioContext): Promise<void> {
  const [ticketType] = await api.listStaffVenueTicketTypes();
  const [ticket] = await api.buyTickets(await api.createGuest(200_000), ticketType);
  await phone.storeSession(await api.signIn('staff'));

  await phone.openRoute('/');
  await phone.captureScreen('door-home');
  await phone.pressButton(t('door.title'));
  await phone.captureScreen('door-primer');
  await phone.pressButton(t('common.continue'));
  await phone.captureScreen('door-scanner');

  await phone.scanCode(createQrPayload(ticket, new Date()));
  await phone.waitForText(t('door.scanNext'));
  await phone.writeScreenshot('door-admit');

  // ADMIT clears itself.
  await phone.page.getByText(t('door.scanNext')).waitFor({ state: 'hidden' });
  await phone.scanCode(createQrPayload(ticket, new Date()));
  await phone.waitForText(t('door.results.REJECT'));
  await phone.captureScreen('door-reject');
}
