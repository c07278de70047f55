import { z } from 'zod';
import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../common/schemas';
import { paymentTotalSchema } from '../payments/schemas';
import { purchaseRequestSchema } from '../purchases/schemas';
import { ticketSchema } from '../tickets/schemas';
import { MAX_VOUCHER_PURCHASE_COP, MIN_VOUCHER_PURCHASE_COP } from './limits';

/** A voucher with everything that its pass shows offline. */
export const voucherSchema = z.object({
  id: idSchema,
  venueId: idSchema,
  ownerId: idSchema,
  status: z.enum(['active', 'empty']),
  balanceCop: z.int().describe('purchasedCop plus rewardCop'),
  purchasedCop: z.int(),
  rewardCop: z.int(),
  qrSecret: z.string().optional().describe('Present only while the voucher is active'),
  stamps: z.int(),
  stampGoal: z.int(),
  stampMinimumCop: z.int(),
  stampRewardCop: z.int().describe('What completing the current card adds to the voucher'),
  venue: ticketSchema.shape.venue,
});
export type Voucher = z.infer<typeof voucherSchema>;

export const voucherPurchaseRequestSchema = purchaseRequestSchema
  .pick({ paidBalance: true, paidCoins: true })
  .extend({
    venueId: idSchema,
    amountCop: createIntegerSchema(MIN_VOUCHER_PURCHASE_COP, MAX_VOUCHER_PURCHASE_COP),
  });
export type VoucherPurchaseRequest = z.infer<typeof voucherPurchaseRequestSchema>;

export const voucherScanRequestSchema = z.object({ payload: createTextSchema(4096) });

export const voucherScanSchema = z.object({
  id: idSchema,
  holderName: z.string(),
  balanceCop: z.int(),
  expiresAt: timestampSchema,
});
export type VoucherScan = z.infer<typeof voucherScanSchema>;

export const voucherRedemptionRequestSchema = z.object({
  scanId: idSchema,
  amountCop: paymentTotalSchema,
});
export type VoucherRedemptionRequest = z.infer<typeof voucherRedemptionRequestSchema>;
