import {
  allocatePurchaseTenders,
  allocateVenueTenders,
  getSpendableFunds,
  MINUTE_MS,
} from '@cocuyo/core';
import { DOOR_OPERATIONS } from './doorOperations';
import {
  createBill,
  getVenueFunds,
  getVoucher,
  postPayment,
  postRedemption,
  postVoid,
  postVoucherPurchase,
  postVoucherScan,
} from './fixtures/payments';
import { getTickets, postPurchase, postScan } from './fixtures/tickets';
import { getWallet, postTopUp } from './fixtures/wallets';
import { GIFT_AND_RETURN_OPERATIONS } from './giftAndReturnOperations';
import { RECEIPT_OPERATIONS } from './receiptOperations';
import { selectItem } from './selectItem';

/** Uses all coins. An odd `index` leaves the balance unused, so that a card pays the rest. */
async function choosePurchaseTenders(guest, totalCop, index) {
  const funds = getSpendableFunds(await getWallet(guest));
  const balanceCop = selectItem([funds.balanceCop, 0], index);
  const { paidBalance, paidCoins } = allocatePurchaseTenders(totalCop, { ...funds, balanceCop });
  return { paidBalance, paidCoins };
}

async function chooseVenueTenders({ guest, venue, amountCop }) {
  const funds = await getVenueFunds(guest, venue);
  const { paidBalance, paidCoins } = allocateVenueTenders(amountCop, funds);
  return { paidBalance, paidCoins };
}

async function completeCardOrder({ testContext, guest, index }, status) {
  const purchases = (await guest.get('/purchases')).body.items;
  const topUps = (await guest.get('/topups')).body.items;
  const unpaidOrders = [...purchases, ...topUps].filter(
    (order) => order.status === 'pending' || order.status === 'failed',
  );
  // An order that a concurrent step has just created has not reached the processor yet.
  const payableOrders = unpaidOrders.filter(({ id }) => testContext.cardProcessor.payments.has(id));
  const order = selectItem(payableOrders, index);
  return order && testContext.cardProcessor.completePayment(order.id, status);
}

/**
 * The operations that the wallet's property test runs in random order. Each takes
 * `{testContext, guest, otherGuest, venue, amountCop, index}`, where `venue` also has `staff`,
 * `manager` and `ticketTypes`. It returns its response, or undefined if it had nothing to act on.
 */
export const WALLET_OPERATIONS = {
  ...DOOR_OPERATIONS,
  ...GIFT_AND_RETURN_OPERATIONS,
  ...RECEIPT_OPERATIONS,

  startTopUp: ({ guest, amountCop }) => postTopUp(guest, amountCop),
  approveCardOrder: (step) => completeCardOrder(step, 'approved'),
  declineCardOrder: (step) => completeCardOrder(step, 'declined'),

  async buyTickets({ guest, venue, amountCop, index }) {
    const ticketType = selectItem(venue.ticketTypes, amountCop);
    const quantity = selectItem([1, 2, 3], index);
    const tenders = await choosePurchaseTenders(guest, ticketType.priceCop * quantity, index);
    return postPurchase(guest, ticketType, { quantity, ...tenders });
  },

  async admitTicket({ testContext, guest, venue, index }) {
    const activeTickets = (await getTickets(guest)).filter(
      ({ status, venueId }) => status === 'active' && venueId === venue.id,
    );
    const ticket = selectItem(activeTickets, index);
    return ticket && postScan(testContext, venue.staff, ticket);
  },

  async buyVoucher({ guest, venue, amountCop, index }) {
    const tenders = await choosePurchaseTenders(guest, amountCop, index);
    return postVoucherPurchase(guest, venue, amountCop, tenders);
  },

  async payTypedAmount(step) {
    return postPayment(step.guest, step.venue, step.amountCop, await chooseVenueTenders(step));
  },

  async payBill(step) {
    const bill = await createBill(step.venue, step.amountCop);
    return step.guest.post('/payments', { billId: bill.id, ...(await chooseVenueTenders(step)) });
  },

  async redeemVoucher({ testContext, guest, venue, amountCop }) {
    const voucher = await getVoucher(guest, venue);
    if (voucher?.status !== 'active') {
      return undefined;
    }
    const { body: scan } = await postVoucherScan(testContext, venue.staff, voucher);
    return postRedemption(venue.staff, scan, Math.min(amountCop, voucher.balanceCop));
  },

  async voidPayment({ venue, index }) {
    const { body } = await venue.manager.get(`/manage/venues/${venue.id}/payments`);
    const payment = selectItem(body.items, index);
    return payment && postVoid(venue.manager, payment);
  },

  async advanceTime({ testContext, guest, index }) {
    testContext.clock.advanceTime(selectItem([1, 20, 240, 600], index) * MINUTE_MS);
    await testContext.runJobs();
    return guest.get('/wallet/ledger');
  },
};
