import { randomInt } from 'node:crypto';
import type { ScenarioContext } from '../scenario.mts';

export async function captureScreens({ phone, api, t }: ScenarioContext): Promise<void> {
  const [ticketType] = await api.listStaffVenueTicketTypes();
  const staff = await api.signIn('staff');
  const guest = await api.createGuest(400_000);
  const idNumber = String(randomInt(1_000_000_000, 1_100_000_000));
  const userRoute = `/admin/users/${guest.user.id}`;
  await api.sendRequest(await api.signIn('admin'), 'PATCH', userRoute, { idType: 'CC', idNumber });
  await api.buyTickets(guest, ticketType, 2);
  await phone.storeSession(staff);

  async function lookUpGuest(text: string): Promise<void> {
    await phone.fillField(t('door.lookup.idNumber'), text);
    await phone.pressButton(t('door.lookup.search'));
  }

  await phone.openRoute('/door-lookup');
  await phone.captureScreen('door-lookup');
  await lookUpGuest('99.999');
  await phone.waitForText(t('door.lookup.emptyTitle'));
  await phone.captureScreen('door-lookup-empty');

  await lookUpGuest(idNumber);
  await phone.pressButton(t('door.lookup.admit'));
  await phone.captureScreen('door-lookup-confirm');
  await phone.pressButton(t('door.lookup.admitConfirm'));
  await phone.waitForText(t('door.lookup.reverse'));
  await phone.captureScreen('door-lookup-admitted');

  const payment = { venueId: staff.user.staffVenueId, totalCop: 5_000, paidBalance: 0 };
  await api.sendRequest(guest, 'POST', '/payments', payment);
  await phone.pressButton(t('door.lookup.reverse'));
  await phone.captureScreen('door-reversal');
  await phone.pressButton(t('door.lookup.reverseConfirm'));
  await phone.page.getByRole('alert').waitFor();
  await phone.captureScreen('door-reversal-refused');
}
