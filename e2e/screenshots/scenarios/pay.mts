import { formatBillCode, type StaffBill } from '@cocuyo/core';
import { createQrPayload } from '../../../apps/server/test/fixtures/tickets';
import type { ScenarioContext } from '../scenario.mts';

const PAYMENT_URL_PATTERN = /\/(health|payments|payments\/resolve)$/;

export async function captureScreens({ phone, api, t }: ScenarioContext): Promise<void> {
  const staff = await api.signIn('staff');
  const guest = await api.createGuest(400_000);
  const [ticketType] = await api.listStaffVenueTicketTypes();
  const [ticket] = await api.buyTickets(guest, ticketType);
  await api.sendRequest(staff, 'POST', '/door/scan', {
    payload: createQrPayload(ticket, new Date()),
  });
  await api.sendRequest(guest, 'POST', '/voucher-purchases', {
    venueId: ticket.venueId,
    amountCop: 50_000,
    paidBalance: 50_000,
  });
  const bill = await api.sendRequest<StaffBill>(staff, 'POST', '/staff/bills', {
    totalCop: 200_000,
  });
  const payShortcut = new RegExp(`^${t('payments.title')}$`);

  await phone.storeSession(guest);
  await phone.openRoute('/');
  await phone.captureScreen('pay-home');
  await phone.pressButton(payShortcut);
  await phone.captureScreen('pay-start');
  await phone.pressButton(t('payments.scanBill'));
  await phone.pressButton(t('common.continue'));
  await phone.captureScreen('pay-scanner');

  await phone.scanCode(formatBillCode(bill.id));
  await phone.page.getByRole('switch', { name: t('checkout.useCoins') }).click();
  await phone.captureScreen('pay-bill');
  await phone.pressButton(t('payments.title'));
  await phone.waitForText(t('payments.done'));
  await phone.captureScreen('pay-confirmation');

  await phone.pressButton(t('payments.done'));
  await phone.pressButton(payShortcut);
  await phone.fillField(t('payments.searchVenue'), ticket.venue.name);
  await phone.pressButton(ticket.venue.name);
  await phone.fillField(t('payments.amountLabel'), '485.000');
  await phone.captureScreen('pay-shortfall');
  await phone.fillField(t('payments.amountLabel'), '85.500');
  await phone.page.route(PAYMENT_URL_PATTERN, (route) => route.abort());
  await phone.pressButton(t('payments.title'));
  await phone.waitForText(t('payments.resolvingTitle'));
  await phone.captureScreen('pay-unconfirmed');
  await phone.page.unroute(PAYMENT_URL_PATTERN);
  await phone.page.getByLabel(t('payments.amountLabel')).waitFor();
  await phone.captureScreen('pay-not-received');
  await phone.pressButton(t('payments.title'));
  await phone.waitForText(t('payments.showToStaff'));
  await phone.captureScreen('pay-code');

  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('wallet.viewActivity'));
  await phone.captureScreen('pay-activity');
}
