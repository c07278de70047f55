import { z } from 'zod';
import {
  amountCopSchema,
  createIntegerSchema,
  dateInputSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../common/schemas';
import { MAX_PAYMENT_COP, MIN_PAYMENT_COP } from './limits';

export const VENUE_PAYMENT_KINDS = ['bill', 'typed_amount', 'voucher_redemption'] as const;
export const VENUE_PAYMENT_STATUSES = ['paid', 'voided'] as const;

export const paymentTotalSchema = createIntegerSchema(MIN_PAYMENT_COP, MAX_PAYMENT_COP);

/** What a guest can spend at one venue now. */
export const venueFundsSchema = z.object({
  venueId: idSchema,
  venueName: z.string(),
  creditCop: z.int(),
  voucherCop: z.int(),
  coins: z.int().describe('Excludes held and pending coins'),
  balanceCop: z.int().describe('Excludes held balance'),
});
export type VenueFunds = z.infer<typeof venueFundsSchema>;

export const venuePaymentRequestSchema = z
  .object({
    venueId: idSchema.optional(),
    totalCop: paymentTotalSchema.optional(),
    billId: idSchema.optional().describe('Replaces venueId and totalCop'),
    paidBalance: amountCopSchema.default(0).describe('The balance that the guest agreed to pay'),
    paidCoins: amountCopSchema.default(0).describe('Number of coins spent'),
    useVoucher: z.boolean().default(true),
    paidVoucher: amountCopSchema
      .optional()
      .describe('The voucher amount that the guest agreed to pay. If omitted, any is accepted.'),
  })
  .transform(({ venueId, totalCop, billId, ...tenders }, context) => {
    if (billId && !venueId && !totalCop) {
      return { ...tenders, charge: { billId } };
    }
    if (!billId && venueId && totalCop) {
      return { ...tenders, charge: { venueId, totalCop, billId: null } };
    }
    context.addIssue({
      code: 'custom',
      path: ['billId'],
      message: 'send either billId, or venueId and totalCop',
    });
    return z.NEVER;
  });
export type VenuePaymentRequest = z.input<typeof venuePaymentRequestSchema>;
export type ParsedVenuePaymentRequest = z.output<typeof venuePaymentRequestSchema>;

/** A payment made at a venue, or a voucher redemption. */
export const venuePaymentSchema = z.object({
  id: idSchema,
  kind: z.enum(VENUE_PAYMENT_KINDS),
  status: z.enum(VENUE_PAYMENT_STATUSES),
  venueId: idSchema,
  venueName: z.string(),
  payerName: z.string(),
  billId: idSchema.nullable(),
  totalCop: z.int(),
  paidCredit: z.int(),
  paidVoucher: z.int(),
  paidCoins: z.int(),
  paidBalance: z.int(),
  coinsEarned: z.int(),
  stampEarned: z.boolean(),
  stampRewardCop: z.int().describe('The reward of the card that this stamp completed, or 0'),
  verifiedAt: timestampSchema.nullable().describe('When staff first saw the payment'),
  voidedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type VenuePayment = z.infer<typeof venuePaymentSchema>;

export const paymentVerificationSchema = z.object({
  result: z.enum(['verified', 'already_verified', 'voided']),
  payment: venuePaymentSchema,
});
export type PaymentVerification = z.infer<typeof paymentVerificationSchema>;

export const venuePaymentListQuerySchema = pageQuerySchema.extend({
  businessDate: dateInputSchema.optional(),
});
export type VenuePaymentListQuery = z.infer<typeof venuePaymentListQuerySchema>;

export const billRequestSchema = z.object({ totalCop: paymentTotalSchema });
export type BillRequest = z.infer<typeof billRequestSchema>;

export const billSchema = z.object({
  id: idSchema,
  venueId: idSchema,
  totalCop: z.int(),
  status: z.enum(['open', 'paid', 'cancelled', 'expired']),
  expiresAt: timestampSchema,
});
export type Bill = z.infer<typeof billSchema>;

export const staffBillSchema = billSchema.extend({ payment: venuePaymentSchema.nullable() });
export type StaffBill = z.infer<typeof staffBillSchema>;
