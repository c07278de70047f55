import { formatPaymentCode, type Page, type VenuePayment, type Voucher } from '@cocuyo/core';
import { createVoucherPayload } from '../../../apps/server/test/fixtures/payments';
import type { ScenarioContext } from '../scenario.mts';

export async function captureScreens({ phone, api, t }: ScenarioContext): Promise<void> {
  const staff = await api.signIn('staff');
  const venueId = staff.user.staffVenueId;
  const guest = await api.createGuest(400_000);
  const payment = await api.sendRequest<VenuePayment>(guest, 'POST', '/payments', {
    venueId,
    totalCop: 42_000,
    paidBalance: 42_000,
  });

  await phone.storeSession(staff);
  await phone.openRoute('/charge');
  await phone.page.getByLabel(t('charge.billTotal')).pressSequentially('85500');
  await phone.captureScreen('charge-form');
  await phone.pressButton(t('charge.title'));
  await phone.waitForText(t('charge.waiting'));
  await phone.captureScreen('charge-bill');
  const billId = phone.page.url().split('/').at(-1);

  await phone.pressButton(t('common.back'));
  await phone.captureScreen('charge-open-bill');
  await phone.pressButton(t('charge.openBill'));
  await api.sendRequest(guest, 'POST', '/payments', { billId, paidBalance: 85_500 });
  await phone.waitForText(t('payments.done'));
  await phone.captureScreen('charge-paid');
  await phone.pressButton(t('payments.done'));

  await api.sendRequest(staff, 'POST', `/staff/payments/${payment.id}/verify`);
  await phone.pressButton(t('charge.scan'));
  await phone.pressButton(t('common.continue'));
  await phone.scanCode(formatPaymentCode(payment.id));
  await phone.waitForText(t('payments.done'));
  await phone.captureScreen('charge-already-verified');
  await phone.pressButton(t('payments.done'));

  await phone.pressButton(t('charge.scan'));
  await phone.scanCode('menu');
  await phone.captureScreen('charge-refused');
  await phone.pressButton(t('charge.scanAgain'));

  await api.sendRequest(guest, 'POST', '/voucher-purchases', {
    venueId,
    amountCop: 50_000,
    paidBalance: 50_000,
  });
  const { items: vouchers } = await api.sendRequest<Page<Voucher>>(guest, 'GET', '/vouchers');
  await phone.scanCode(createVoucherPayload(vouchers[0], new Date()));
  await phone.page.getByLabel(t('charge.redeemAmount')).pressSequentially('32000');
  await phone.captureScreen('charge-redeem');
  await phone.pressButton(t('charge.redeem'));
  await phone.pressButton(t('payments.done'));

  await phone.pressButton(t('charge.seeAll'));
  await phone.captureScreen('charge-tonight');
}
