import { GIFT_ITEM_TYPES, GIFT_STATUSES } from '@cocuyo/core/schemas';
import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns';
import { users } from '../accounts/tables';

/** A gift's status changes only under its sender's wallet lock. */
export const gifts = pgTable(
  'gifts',
  {
    id: uuid().primaryKey(),
    itemType: text({ enum: GIFT_ITEM_TYPES }).notNull(),
    /** The ticket, or the sender's voucher. */
    itemId: uuid().notNull(),
    venueId: uuid().notNull(),
    fromUserId: uuid()
      .notNull()
      .references(() => users.id),
    /** A canonical email address or phone number; null once the recipient has been erased. */
    toContact: text(),
    /** Set when the recipient enters the claim code, accepts or declines. */
    toUserId: uuid().references(() => users.id),
    /** Phone gifts only. It is not hashed, because the sender can share it again. */
    claimCode: text().unique('gifts_claim_code_unique'),
    status: text({ enum: GIFT_STATUSES }).notNull().default('sent'),

    // The two parts of a voucher gift. They are in escrow while the gift is pending.
    purchasedCop: bigint({ mode: 'number' }).notNull().default(0),
    rewardCop: bigint({ mode: 'number' }).notNull().default(0),

    /** A ticket gift expires earlier if its event ends first. */
    expiresAt: createTimestampColumn().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index('gifts_sender_index').on(table.fromUserId, table.id),
    index('gifts_recipient_index').on(table.toUserId),
    index('gifts_contact_index').on(table.toContact),
    index('gifts_pending_index')
      .on(table.expiresAt)
      .where(sql`${table.status} = 'sent'`),
    uniqueIndex('gifts_pending_ticket_index')
      .on(table.itemId)
      .where(sql`${table.status} = 'sent' and ${table.itemType} = 'ticket'`),
  ],
);
export type GiftRow = typeof gifts.$inferSelect;
