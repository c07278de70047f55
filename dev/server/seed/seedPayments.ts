import { DAY_MS, getBusinessDate } from '@cocuyo/core';
import type { Actor } from '@cocuyo/server/modules/accounts/sessions';
import { purchaseVoucher } from '@cocuyo/server/modules/purchases/purchaseVoucher';
import { createTopUp } from '@cocuyo/server/modules/topUps/createTopUp';
import { payVenue } from '@cocuyo/server/modules/venuePayments/payVenue';
import { getCyclicItem } from './getCyclicItem';
import { createSeedRequest, type SeedContext } from './seedContext';
import { getVenueId } from './seedIds';
import { approveCardPayment } from './seedOrders';

const SECOND_VENUE_NAME = 'Mango Biche Club';
const THIRD_VENUE_NAME = 'Brasa y Cubio';
const TONIGHT_TOTALS_COP = [46_000, 128_500, 18_000];

export function shiftClock(context: SeedContext, dayCount: number): SeedContext {
  const time = new Date(context.dependencies.clock.getNow().getTime() + dayCount * DAY_MS);
  return { ...context, dependencies: { ...context.dependencies, clock: { getNow: () => time } } };
}

/** Tops up exactly `totalCop` and pays it at the venue, once for each `payer` and `key`. */
export async function topUpAndPay(
  context: SeedContext,
  payer: Actor,
  key: string,
  { venueId, totalCop }: { venueId: string; totalCop: number },
): Promise<void> {
  const topUp = await createTopUp(
    context.dependencies,
    createSeedRequest(payer, `top-up:${key}`, { amountCop: totalCop, paymentMethod: 'card' }),
  );
  await approveCardPayment(context, topUp.id);
  await payVenue(
    context.dependencies,
    createSeedRequest(payer, `payment:${key}`, {
      charge: { venueId, totalCop, billId: null },
      paidBalance: totalCop,
      paidCoins: 0,
      useVoucher: false,
    }),
  );
}

/** Gives the guest stamps at two venues and vouchers at two. */
export async function seedGuestVouchers(context: SeedContext): Promise<void> {
  const { staffVenueId, logins } = context;
  const visits = [
    { dayOffset: -21, venueId: staffVenueId, totalCop: 64_000 },
    { dayOffset: -14, venueId: staffVenueId, totalCop: 112_500 },
    { dayOffset: -9, venueId: getVenueId(THIRD_VENUE_NAME), totalCop: 186_000 },
    { dayOffset: -7, venueId: staffVenueId, totalCop: 85_500 },
  ];
  for (const { dayOffset, ...charge } of visits) {
    await topUpAndPay(shiftClock(context, dayOffset), logins.guest, `visit${dayOffset}`, charge);
  }

  const voucherPurchases = [
    { venueId: getVenueId(SECOND_VENUE_NAME), amountCop: 120_000 },
    { venueId: staffVenueId, amountCop: 50_000 },
  ];
  const pastContext = shiftClock(context, -3);
  for (const voucherPurchase of voucherPurchases) {
    const body = { ...voucherPurchase, paidBalance: 0, paidCoins: 0 };
    const request = createSeedRequest(logins.guest, `voucher:${body.venueId}`, body);
    const purchase = await purchaseVoucher(pastContext.dependencies, request);
    await approveCardPayment(pastContext, purchase.id);
  }
}

export async function seedTonightsPayments(context: SeedContext): Promise<void> {
  const businessDate = getBusinessDate(context.dependencies.clock.getNow());
  for (const [index, totalCop] of TONIGHT_TOTALS_COP.entries()) {
    const payer = getCyclicItem(context.otherGuests, index);
    await topUpAndPay(context, payer, businessDate, { venueId: context.staffVenueId, totalCop });
  }
}
