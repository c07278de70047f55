import {
  createClaimUrl,
  getGiftExpiryTime,
  type Gift,
  type GiftItem,
  type GiftListQuery,
  type Page,
} from '@cocuyo/core';
import { and, desc, eq, getTableColumns, isNull, ne, or, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { createPage, isBeforeIdCursor } from '../../database/pagination';
import { requireRow } from '../../database/requireRow';
import type { Dependencies, Settings } from '../../dependencies';
import { type UserRow, users } from '../accounts/tables';
import { getUserRow } from '../accounts/users';
import { type EventRow, events, ticketTypes } from '../events/tables';
import { tickets } from '../tickets/tables';
import { venues } from '../venues/tables';
import { type GiftRow, gifts } from './tables';

/** A gift with its related records. `ticket`, `ticketType` and `event` are null for a voucher. */
export interface GiftRecord extends GiftRow {
  fromName: string;
  venueName: string;
  ticket: { creditCop: number } | null;
  ticketType: { name: string } | null;
  event: EventRow | null;
}

/** Matches the gifts that `user` has received, and those sent to their verified email address. */
export function isAddressedTo(user: UserRow): SQL | undefined {
  const isSentToEmail = and(isNull(gifts.toUserId), eq(gifts.toContact, user.email));
  return and(
    ne(gifts.fromUserId, user.id),
    or(eq(gifts.toUserId, user.id), user.emailVerifiedAt ? isSentToEmail : undefined),
  );
}

/** Returns at most `limit` gifts that match `condition`, newest first. */
export function findGiftRecords(
  executor: Executor,
  { condition, limit }: { condition: SQL | undefined; limit: number },
): Promise<GiftRecord[]> {
  return executor
    .select({
      ...getTableColumns(gifts),
      fromName: users.name,
      venueName: venues.name,
      ticket: { creditCop: tickets.creditCop },
      ticketType: { name: ticketTypes.name },
      event: events,
    })
    .from(gifts)
    .innerJoin(users, eq(users.id, gifts.fromUserId))
    .innerJoin(venues, eq(venues.id, gifts.venueId))
    .leftJoin(tickets, eq(tickets.id, gifts.itemId))
    .leftJoin(ticketTypes, eq(ticketTypes.id, tickets.ticketTypeId))
    .leftJoin(events, eq(events.id, tickets.eventId))
    .where(condition)
    .orderBy(desc(gifts.id))
    .limit(limit);
}

/** Throws `not_found` unless the gift exists and matches `accessCondition`. */
export async function getGiftRecord(
  executor: Executor,
  giftId: string,
  accessCondition?: SQL,
): Promise<GiftRecord> {
  const condition = and(eq(gifts.id, giftId), accessCondition);
  return requireRow(await findGiftRecords(executor, { condition, limit: 1 }));
}

export function toGiftItem(gift: GiftRecord): GiftItem {
  const { venueId, venueName, ticket, ticketType, event } = gift;
  if (!ticket || !ticketType || !event) {
    return { type: 'voucher', venueId, venueName, amountCop: gift.purchasedCop + gift.rewardCop };
  }
  return {
    type: 'ticket',
    venueId,
    venueName,
    eventId: event.id,
    eventTitle: event.title,
    startsAt: event.startsAt.toISOString(),
    ticketTypeName: ticketType.name,
    creditCop: ticket.creditCop,
  };
}

/** Until a gift is claimed, nothing in the result depends on its contact having an account. */
export function toGift(gift: GiftRecord, viewerId: string, { publicUrl }: Settings): Gift {
  const claimCode = gift.status === 'sent' && gift.fromUserId === viewerId ? gift.claimCode : null;
  const toUserId = gift.status === 'claimed' ? gift.toUserId : null;
  return {
    id: gift.id,
    itemType: gift.itemType,
    itemId: gift.itemId,
    item: toGiftItem(gift),
    fromUserId: gift.fromUserId,
    fromName: gift.fromName,
    toContact: gift.toContact,
    status: gift.status,
    expiresAt: getGiftExpiryTime(gift).toISOString(),
    createdAt: gift.createdAt.toISOString(),
    ...(toUserId && { toUserId }),
    ...(claimCode && { claimCode, claimUrl: createClaimUrl(publicUrl, claimCode) }),
  };
}

export async function listGifts(
  { database, settings }: Dependencies,
  userId: string,
  { status, cursor, limit }: GiftListQuery,
): Promise<Page<Gift>> {
  const condition = and(
    or(eq(gifts.fromUserId, userId), isAddressedTo(await getUserRow(database, userId))),
    status && eq(gifts.status, status),
    isBeforeIdCursor(gifts.id, cursor),
  );
  const records = await findGiftRecords(database, { condition, limit: limit + 1 });
  const items = records.map((gift) => toGift(gift, userId, settings));
  return createPage(items, limit, (gift) => gift.id);
}
