import { DAY_MS } from '@cocuyo/core';
import { getGifts, postTicketGift } from './fixtures/gifts';
import { getVoucher } from './fixtures/payments';
import { getTickets } from './fixtures/tickets';
import { selectItem } from './selectItem';

async function selectActiveTicket({ guest, index }) {
  const activeTickets = (await getTickets(guest)).filter(({ status }) => status === 'active');
  return selectItem(activeTickets, index);
}

/** Selects a pending gift between the two guests, in either direction. */
async function resolvePendingGift({ guest, otherGuest, index }, action) {
  const gift = selectItem(await getGifts(guest, 'status=sent'), index);
  if (!gift) {
    return undefined;
  }
  const [sender, recipient] =
    gift.fromUserId === guest.id ? [guest, otherGuest] : [otherGuest, guest];
  return (action === 'cancel' ? sender : recipient).post(`/gifts/${gift.id}/${action}`);
}

/** The part of `WALLET_OPERATIONS` that gives away or refunds what a guest has bought. */
export const GIFT_AND_RETURN_OPERATIONS = {
  async sendTicketGift(step) {
    const ticket = await selectActiveTicket(step);
    return ticket && postTicketGift(step.guest, ticket, step.otherGuest.email);
  },

  async sendVoucherGift({ guest, otherGuest, venue }) {
    const voucher = await getVoucher(guest, venue);
    const toContact = otherGuest.email;
    return voucher && guest.post('/gifts', { itemType: 'voucher', itemId: voucher.id, toContact });
  },

  acceptGift: (step) => resolvePendingGift(step, 'accept'),
  declineGift: (step) => resolvePendingGift(step, 'decline'),
  cancelGift: (step) => resolvePendingGift(step, 'cancel'),

  async returnTicket(step) {
    const ticket = await selectActiveTicket(step);
    return ticket && step.guest.post(`/tickets/${ticket.id}/return`);
  },

  cancelEvent({ venue, index }) {
    const { eventId } = selectItem(venue.ticketTypes, index);
    return venue.manager.post(`/manage/events/${eventId}/cancel`);
  },

  rescheduleEvent({ testContext, venue, index }) {
    const { eventId } = selectItem(venue.ticketTypes, index);
    const startDelayMs = selectItem([0, 3], index) * DAY_MS;
    return venue.manager.post(`/manage/events/${eventId}/reschedule`, {
      startsAt: testContext.clock.getTimeAfter(startDelayMs),
      endsAt: testContext.clock.getTimeAfter(startDelayMs + DAY_MS),
    });
  },
};
