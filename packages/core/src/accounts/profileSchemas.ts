import { z } from 'zod';
import { LANGUAGES } from '../common/language';
import { timestampSchema } from '../common/schemas';
import { profileFieldsSchema, transformIdNumber } from './schemas';

export const profileCompletionRequestSchema = profileFieldsSchema.transform(transformIdNumber);
export type ProfileCompletionRequest = z.infer<typeof profileCompletionRequestSchema>;

export const profileUpdateRequestSchema = profileFieldsSchema
  .pick({ name: true, phone: true })
  .extend({ language: z.enum(LANGUAGES), biometricEnabled: z.boolean() })
  .partial()
  .refine(
    (changes) => Object.keys(changes).length > 0,
    'must have at least one of name, phone, language and biometricEnabled',
  );
export type ProfileUpdateRequest = z.infer<typeof profileUpdateRequestSchema>;

/** What a user loses access to by deleting the account. */
export const accountHoldingsSchema = z.object({
  balanceCop: z.int(),
  coins: z.int(),
  voucherBalanceCop: z.int(),
  upcomingTicketCount: z.int(),
  lastTicketEndsAt: timestampSchema.nullable(),
});
export type AccountHoldings = z.infer<typeof accountHoldingsSchema>;
