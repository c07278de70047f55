import type { ScenarioContext } from '../scenario.mts';

export async function captureScreens({ phone, api, t }: ScenarioContext): Promise<void> {
  const payLabel = t('checkout.pay', { amount: '' });
  const { user: staffUser } = await api.signIn('staff');
  await phone.storeSession(await api.createGuest(20_000));

  await phone.openRoute(`/venues/${staffUser.staffVenueId}`);
  await phone.waitForText(t('venues.buy'));
  await phone.captureScreen('checkout-venue');
  await phone.scrollBy(480);
  await phone.captureScreen('checkout-venue-events');

  await phone.pressButton(`${t('venues.buy')}:`);
  await phone.pressButton(t('common.increase'));
  await phone.captureScreen('checkout-form');

  const declinedCheckoutUrl = await phone.openPaymentPage(payLabel);
  await phone.captureScreen('checkout-pending');
  await api.submitPaymentPage(declinedCheckoutUrl, 'decline');
  await phone.waitForText(t('orders.declinedTitle'));
  await phone.captureScreen('checkout-declined');

  await phone.pressButton(t('orders.tryAgain'));
  await api.submitPaymentPage(await phone.openPaymentPage(payLabel), 'approve');
  await phone.waitForText(t('checkout.paidTitle'));
  await phone.captureScreen('checkout-paid');
}
