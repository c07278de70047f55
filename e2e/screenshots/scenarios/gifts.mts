import type { Gift, Page } from '@cocuyo/core';
import type { ScenarioContext } from '../scenario.mts';

const FRIEND_PHONE = '310 555 0177';

export async function captureScreens({ phone, api, t }: ScenarioContext): Promise<void> {
  const sender = await api.createGuest(600_000);
  const friend = await api.createGuest();
  await api.sendRequest(friend, 'PATCH', '/me', { name: 'Mateo Gil', phone: FRIEND_PHONE });
  const ticketTypes = await api.listStaffVenueTicketTypes();
  const [ticket] = await api.buyTickets(sender, ticketTypes.at(-1) ?? ticketTypes[0], 4);

  await phone.storeSession(sender);
  await phone.openRoute('/gifts');
  await phone.captureScreen('gifts-empty');
  await phone.pressButton(t('gifts.enterCode'));
  await phone.captureScreen('gifts-enter-code');
  await phone.openRoute(`/tickets/${ticket.id}`);
  await phone.captureScreen('gifts-ticket');
  await phone.pressButton(t('returns.return'));
  await phone.waitForText(t('returns.confirm'));
  await phone.captureScreen('gifts-return');
  await phone.pressButton(t('returns.keep'));

  await phone.pressButton(new RegExp(`^${t('gifts.gift')}$`));
  await phone.captureScreen('gifts-contact');
  await phone.fillField(t('gifts.contact'), 'daniela.restrepo@cocuyo.test');
  await phone.pressButton(t('common.continue'));
  await phone.captureScreen('gifts-confirmation');
  await phone.pressButton(t('gifts.send'));
  await phone.waitForText(t('gifts.steps.sent'));
  await phone.captureScreen('gifts-sent-email');
  await phone.pressButton(t('gifts.sendAnother', { count: 3 }));
  await phone.fillField(t('gifts.contact'), FRIEND_PHONE);
  await phone.pressButton(t('common.continue'));
  await phone.pressButton(t('gifts.send'));
  await phone.waitForText(t('gifts.steps.sent'));
  await phone.captureScreen('gifts-sent-phone');
  await phone.pressButton(t('gifts.done'));
  await phone.captureScreen('gifts-pending');

  const { items } = await api.sendRequest<Page<Gift>>(sender, 'GET', '/gifts');
  await phone.page.goto(items[0]?.claimUrl ?? '');
  await phone.captureScreen('gifts-link-page');

  await phone.storeSession(friend);
  await phone.openRoute(`/g/${items[0]?.claimCode}`);
  await phone.waitForText(t('gifts.openGift'));
  await phone.captureScreen('gifts-code');
  await phone.pressButton(t('gifts.openGift'));
  await phone.waitForText(t('gifts.decline'));
  await phone.captureScreen('gifts-received');
  await phone.openRoute('/');
  await phone.captureScreen('gifts-home');
  await phone.pressButton(t('gifts.waiting', { count: 1 }));
  await phone.pressButton(new RegExp(`^${t('gifts.accept')}$`));
  await phone.waitForText(t('gifts.statuses.claimed'));
  await phone.pressButton(ticket.event.title);
  await phone.pressButton(t('returns.return'));
  await phone.waitForText(t('returns.confirm'));
  await phone.captureScreen('gifts-return-gifted');
  await phone.pressButton(t('returns.confirm'));
  await phone.waitForText(t('returns.returned'));
  await phone.captureScreen('gifts-returned');

  await phone.storeSession(sender);
  await phone.openRoute('/gifts');
  await phone.captureScreen('gifts-list');
  await phone.openRoute('/tickets');
  await phone.captureScreen('gifts-tickets-tab');
  await phone.openRoute('/');
  await phone.captureScreen('gifts-bell');
  await phone.pressButton(t('notifications.unreadCount', { count: 2 }));
  await phone.captureScreen('gifts-notifications');
  await phone.pressButton(t('notifications.enable'));
  await phone.captureScreen('gifts-notification-primer');

  const [tonightTicket] = await api.buyTickets(sender, ticketTypes[0]);
  await phone.openRoute(`/tickets/${tonightTicket.id}`);
  await phone.pressButton(t('returns.return'));
  await phone.waitForText(t('returns.refusedTitle'));
  await phone.captureScreen('gifts-return-refused');

  await api.sendRequest(sender, 'POST', '/voucher-purchases', {
    venueId: ticket.venueId,
    amountCop: 80_000,
    paidBalance: 80_000,
  });
  await phone.openRoute('/vouchers');
  await phone.pressButton(ticket.venue.name);
  await phone.captureScreen('gifts-voucher');
  await phone.pressButton(new RegExp(`^${t('gifts.gift')}$`));
  await phone.captureScreen('gifts-voucher-contact');
  await phone.fillField(t('gifts.contact'), FRIEND_PHONE);
  await phone.pressButton(t('common.continue'));
  await phone.captureScreen('gifts-voucher-confirmation');
}
