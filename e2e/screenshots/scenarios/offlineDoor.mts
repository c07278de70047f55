import { createQrPayload } from '../../../apps/server/test/fixtures/tickets';
import type { ScenarioContext } from '../scenario.mts';

export async function captureScreens({ phone, api, t }: ScenarioContext): Promise<void> {
  const [ticketType] = await api.listStaffVenueTicketTypes();
  const guest = await api.createGuest(400_000);
  const [ticket] = await api.buyTickets(guest, ticketType);
  await phone.storeSession(await api.signIn('staff'));
  await phone.openRoute('/door');
  await phone.pressButton(t('common.continue'));
  await phone.waitForText(t('door.offline.manifestCurrent'));

  await phone.page.context().setOffline(true);
  await phone.scanCode(createQrPayload(ticket, new Date()));
  await phone.waitForText(t('door.scanNext'));
  await phone.writeScreenshot('door-offline-admit');
  await phone.page.getByText(t('door.scanNext')).waitFor({ state: 'hidden' });
  await phone.captureScreen('door-offline');

  const [newTicket] = await api.buyTickets(guest, ticketType);
  await phone.scanCode(createQrPayload(newTicket, new Date()));
  await phone.captureScreen('door-offline-unverifiable');
  await phone.pressButton(t('door.scanNext'));
  await phone.scanCode(createQrPayload(ticket, new Date()));
  await phone.captureScreen('door-offline-reject');
  await phone.pressButton(t('door.scanNext'));

  const payload = createQrPayload(ticket, new Date());
  await api.sendRequest(await api.signIn('manager'), 'POST', '/door/scan', { payload });
  await phone.page.context().setOffline(false);
  await phone.page.getByText(t('door.offline.queued', { count: 1 })).waitFor({ state: 'hidden' });
  await phone.captureScreen('door-reconnected');
  await phone.pressButton(/conflict/);
  await phone.waitForText(t('door.conflicts.reasons.admitted_twice'));
  await phone.captureScreen('door-conflicts');

  await phone.pressButton(t('common.back'));
  await phone.page.context().setOffline(true);
  await phone.scanCode(createQrPayload(newTicket, new Date()));
  await phone.pressButton(t('door.scanNext'));
  await phone.pressButton(t('common.back'));
  await (await phone.waitForText(t('profile.title'))).click();
  await phone.pressButton(t('profile.signOut'));
  await phone.captureScreen('door-sign-out');
}
