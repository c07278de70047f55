import { randomUUID } from 'node:crypto';
import {
  ApiError,
  assertTicketGiftable,
  createClaimUrl,
  DAY_MS,
  getGiftExpiryTime,
  type Gift,
  GIFT_LIFETIME_DAYS,
  type GiftRequest,
  isEmailContact,
  isOwnContact,
} from '@cocuyo/core';
import {
  createPageSchema,
  giftRequestSchema,
  giftSchema,
  pageQuerySchema,
} from '@cocuyo/core/schemas';
import { generateClaimCode } from '@cocuyo/server/modules/gifts/generateClaimCode';
import { generateQrSecret } from '@cocuyo/server/modules/tickets/qrSecrets';
import type { FakeRoutePlugin } from '../dependencies';
import { getRecord, selectPage, type UserRecord } from '../FakeStore';
import { runIdempotently } from '../runIdempotently';
import { listOwnedTickets } from './tickets';

function isVisibleTo(gift: Gift, user: UserRecord): boolean {
  return gift.fromUserId === user.id || (user.emailVerified && gift.toContact === user.email);
}

export const giftRoutes: FakeRoutePlugin = async (server, { store, clock, settings }) => {
  function sendGift(sender: UserRecord, request: GiftRequest): Gift {
    const now = clock.getNow();
    if (isOwnContact(sender, request.toContact)) {
      throw new ApiError('gift_to_self', { details: { field: 'toContact' } });
    }
    const ownedItems = request.itemType === 'ticket' ? listOwnedTickets(store, sender) : [];
    const ticket = getRecord(ownedItems, request.itemId);
    assertTicketGiftable(ticket, now);

    ticket.status = 'gifted_pending';
    ticket.qrSecret = generateQrSecret();
    const { event, venue } = ticket;
    const expiresAt = new Date(now.getTime() + GIFT_LIFETIME_DAYS * DAY_MS);
    const gift: Gift = {
      ...request,
      id: randomUUID(),
      item: {
        ...ticket,
        type: 'ticket',
        venueName: venue.name,
        eventTitle: event.title,
        startsAt: event.startsAt,
      },
      fromUserId: sender.id,
      fromName: sender.name,
      status: 'sent',
      expiresAt: getGiftExpiryTime({ expiresAt, event }).toISOString(),
      createdAt: now.toISOString(),
    };
    if (!isEmailContact(request.toContact)) {
      gift.claimCode = generateClaimCode();
      gift.claimUrl = createClaimUrl(settings.publicUrl, gift.claimCode);
    }
    store.gifts.unshift(gift);
    return gift;
  }

  server.post(
    '/gifts',
    { schema: { body: giftRequestSchema, response: { 201: giftSchema } } },
    async (request, reply) => {
      const gift = runIdempotently(store, request, () => sendGift(request.fakeUser, request.body));
      return reply.status(201).send(gift);
    },
  );

  server.get(
    '/gifts',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(giftSchema) } } },
    ({ fakeUser, query }) => {
      const gifts = store.gifts.filter((gift) => isVisibleTo(gift, fakeUser));
      return selectPage(gifts, query);
    },
  );
};
