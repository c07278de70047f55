import { z } from 'zod';
import { createIntegerSchema, idSchema, timestampSchema } from '../common/schemas';
import { PAYMENT_METHODS } from '../purchases/cardOrder';
import { cardOrderSchema } from '../purchases/cardOrderSchemas';
import { LEDGER_ENTRY_TYPES, LEDGER_REF_TYPES } from './ledgerTypes';
import { MAX_TOP_UP_COP, MIN_TOP_UP_COP } from './limits';

export const walletSchema = z.object({
  balanceCop: z.int().describe('Includes heldBalanceCop'),
  coins: z.int().describe('Includes pendingCoins and heldCoins; negative only after a reversal'),
  pendingCoins: z.int().describe('Coins from receipts that the venue has not confirmed'),
  heldBalanceCop: z.int().describe('Balance held by pending purchases'),
  heldCoins: z.int().describe('Coins held by pending purchases'),
  pendingTopUpCop: z.int().describe('Pending top-ups, which count toward the maximum balance'),
  updatedAt: timestampSchema,
});
export type Wallet = z.infer<typeof walletSchema>;

export const topUpRequestSchema = z.object({
  amountCop: createIntegerSchema(MIN_TOP_UP_COP, MAX_TOP_UP_COP),
  paymentMethod: z.enum(PAYMENT_METHODS),
});
export type TopUpRequest = z.infer<typeof topUpRequestSchema>;

export const topUpSchema = cardOrderSchema.extend({
  amountCop: z.int(),
  paymentMethod: z.enum(PAYMENT_METHODS),
});
export type TopUp = z.infer<typeof topUpSchema>;

/** One ledger transfer as its user sees it. The entries of one operation share `refId`. */
export const ledgerEntrySchema = z.object({
  id: z.string(),
  userId: idSchema.nullable(),
  type: z.enum(LEDGER_ENTRY_TYPES),
  account: z.enum(['balance', 'coins', 'pending_coins', 'cover_credit', 'voucher', 'card']),
  amountCop: z.int().describe('Negative when it left the account'),
  coins: z.int().describe('Negative when they left the account'),
  venueId: idSchema.nullable(),
  venueName: z.string().nullable(),
  refType: z.enum(LEDGER_REF_TYPES),
  refId: idSchema,
  createdAt: timestampSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
