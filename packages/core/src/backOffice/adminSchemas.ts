import { z } from 'zod';
import { ID_TYPES } from '../accounts/idNumber';
import { MAX_NAME_LENGTH } from '../accounts/limits';
import { emailSchema, passwordSchema, transformIdNumber, userSchema } from '../accounts/schemas';
import { AUDIT_ACTIONS } from '../auditLog/auditActions';
import { createTextSchema, idSchema, pageQuerySchema, timestampSchema } from '../common/schemas';
import { walletSchema } from '../wallet/schemas';

export const createAdminRequestSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1),
  email: emailSchema,
  password: passwordSchema,
});
export type CreateAdminRequest = z.infer<typeof createAdminRequestSchema>;

export const auditEntrySchema = z.object({
  id: idSchema,
  action: z.enum(AUDIT_ACTIONS),
  actorId: idSchema,
  actorName: z.string(),
  venueId: idSchema.nullable(),
  venueName: z.string().nullable(),
  targetId: idSchema,
  targetName: z.string().nullable().describe('Present for a user, a ticket type or an API key'),
  event: z
    .object({ title: z.string(), startsAt: timestampSchema })
    .nullable()
    .describe('Present when the target is an event or one of its ticket types'),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])),
  createdAt: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const userSearchQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(320).min(1).describe('A whole email, phone number or ID number'),
});
export type UserSearchQuery = z.infer<typeof userSearchQuerySchema>;

export const userDetailsSchema = userSchema.extend({
  isErased: z.boolean(),
  wallet: walletSchema,
  vouchersCop: z.int(),
});
export type UserDetails = z.infer<typeof userDetailsSchema>;

export const correctIdRequestSchema = z
  .object({ idType: z.enum(ID_TYPES), idNumber: createTextSchema(40) })
  .transform(transformIdNumber);
export type CorrectIdRequest = z.infer<typeof correctIdRequestSchema>;

export const failedCardRefundSchema = z.object({
  id: idSchema.describe("The payment's reference at the card processor"),
  userId: idSchema,
  userName: z.string(),
  amountCop: z.int(),
  errorMessage: z.string(),
  createdAt: timestampSchema,
});
export type FailedCardRefund = z.infer<typeof failedCardRefundSchema>;

export const liabilitiesSchema = z.object({
  calculatedAt: timestampSchema,
  balancesCop: z.int(),
  purchasedVouchersCop: z.int().describe('Includes the vouchers in pending gifts'),
  coins: z.int().describe('Confirmed coins; a negative wallet counts as 0'),
  totalCop: z.int().describe('Balances, purchased vouchers and the peso value of coins'),
  erasedAccountsCop: z.int().describe('The part of totalCop that erased accounts hold'),
  rewardVouchersCop: z.int().describe('Funded by the venues, so not part of totalCop'),
  pendingCoins: z.int().describe('Not spendable until confirmed, so not part of totalCop'),
});
export type Liabilities = z.infer<typeof liabilitiesSchema>;
