import { z } from 'zod';
import {
  createParsedTextSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common/schemas';
import { parseClaimCode } from './claimCode';
import { parseContact } from './contact';

export const GIFT_ITEM_TYPES = ['ticket', 'voucher'] as const;
export type GiftItemType = (typeof GIFT_ITEM_TYPES)[number];

/** `sent` is the only pending status. */
export const GIFT_STATUSES = ['sent', 'claimed', 'declined', 'cancelled', 'expired'] as const;
export type GiftStatus = (typeof GIFT_STATUSES)[number];

const giftVenueFields = { venueId: idSchema, venueName: z.string() };

/** What a gift contains, as its card and its notifications describe it. */
export const giftItemSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('ticket'),
    ...giftVenueFields,
    eventId: idSchema,
    eventTitle: z.string(),
    startsAt: timestampSchema,
    ticketTypeName: z.string(),
    creditCop: z.int(),
  }),
  z.object({ type: z.literal('voucher'), ...giftVenueFields, amountCop: z.int() }),
]);
export type GiftItem = z.infer<typeof giftItemSchema>;

export const giftSchema = z.object({
  id: idSchema,
  itemType: z.enum(GIFT_ITEM_TYPES),
  itemId: idSchema,
  item: giftItemSchema,
  fromUserId: idSchema,
  fromName: z.string(),
  toContact: z.string().nullable().describe("Null once the recipient's data has been erased"),
  toUserId: idSchema.optional().describe('Present only once the gift is claimed'),
  status: z.enum(GIFT_STATUSES),
  claimCode: z.string().optional().describe('Only for the sender of a pending phone gift'),
  claimUrl: z.string().optional().describe('Only for the sender of a pending phone gift'),
  expiresAt: timestampSchema,
  createdAt: timestampSchema,
});
export type Gift = z.infer<typeof giftSchema>;

export const giftRequestSchema = z.object({
  itemType: z.enum(GIFT_ITEM_TYPES),
  itemId: idSchema,
  toContact: createParsedTextSchema(parseContact, 'must be an email address or a phone number'),
});
export type GiftRequest = z.infer<typeof giftRequestSchema>;

export const giftListQuerySchema = pageQuerySchema.extend({
  status: z.enum(GIFT_STATUSES).optional(),
});
export type GiftListQuery = z.infer<typeof giftListQuerySchema>;

export const claimCodeSchema = createParsedTextSchema(parseClaimCode, 'must be a gift claim code');
export const claimCodeRequestSchema = z.object({ claimCode: claimCodeSchema });
export type ClaimCodeRequest = z.infer<typeof claimCodeRequestSchema>;
