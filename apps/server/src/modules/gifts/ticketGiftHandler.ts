import { assertTicketGiftable } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import { lockOwnedTicket } from '../tickets/lockOwnedTicket';
import { generateQrSecret } from '../tickets/qrSecrets';
import { revokedTicketSecrets, tickets } from '../tickets/tables';
import type { GiftItemHandler } from './giftItemHandlers';

/** Both steps replace `qrSecret`, which revokes every copy that a phone has cached. */
export const ticketGiftHandler: GiftItemHandler = {
  async holdItem(transaction, { itemId, fromUserId, createdAt }) {
    const ticket = await lockOwnedTicket(transaction, { id: itemId, ownerId: fromUserId });
    assertTicketGiftable(ticket, createdAt);
    await transaction
      .insert(revokedTicketSecrets)
      .values({ ticketId: itemId, qrSecret: ticket.qrSecret });
    await transaction
      .update(tickets)
      .set({ status: 'gifted_pending', qrSecret: generateQrSecret() })
      .where(eq(tickets.id, itemId));
    return { venueId: ticket.venueId, purchasedCop: 0, rewardCop: 0 };
  },

  async releaseItem(transaction, { itemId }, ownerId) {
    await transaction
      .update(tickets)
      .set({ status: 'active', ownerId, qrSecret: generateQrSecret() })
      .where(eq(tickets.id, itemId));
  },
};
