import type { ScenarioContext } from '../scenario.mts';

export async function captureScreens({ phone, api, t }: ScenarioContext): Promise<void> {
  const guest = await api.createGuest(600_000);
  await phone.storeSession(guest);
  await phone.openRoute('/');
  await phone.captureScreen('tickets-home-empty');

  const [currentTicketType, ...laterTicketTypes] = await api.listStaffVenueTicketTypes();
  await api.buyTickets(guest, currentTicketType, 4);
  for (const ticketType of laterTicketTypes.slice(0, 2)) await api.buyTickets(guest, ticketType);
  const passLabel = t('tickets.count', { count: 4 });

  await phone.openRoute('/');
  await phone.waitForText(passLabel);
  await phone.captureScreen('tickets-home');
  await phone.openTab(t('tickets.title'));
  await phone.captureScreen('tickets-list');

  await phone.pressButton(passLabel);
  await phone.captureScreen('tickets-qr');
  await phone.page.evaluate("dispatchEvent(new Event('offline'))");
  await phone.captureScreen('tickets-qr-offline');
}
