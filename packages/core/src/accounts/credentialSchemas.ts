import { z } from 'zod';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../common/language';
import { createParsedTextSchema, createTextSchema } from '../common/schemas';
import { EMAIL_CODE_LENGTH, parseEmailCode } from './emailCode';
import { MAX_NAME_LENGTH, MAX_PASSWORD_LENGTH } from './limits';
import { deviceIdSchema, emailSchema, passwordSchema } from './schemas';

export const IDENTITY_PROVIDERS = ['google', 'apple'] as const;
export type IdentityProviderName = (typeof IDENTITY_PROVIDERS)[number];

const emailCodeSchema = createParsedTextSchema(
  parseEmailCode,
  `must have ${EMAIL_CODE_LENGTH} digits`,
);
const providerTokenSchema = z.string().min(1).max(8192);

export const authOptionsSchema = z.object({
  providers: z.array(z.enum(IDENTITY_PROVIDERS)),
  dataPolicyUrl: z.string(),
  termsUrl: z.string(),
});
export type AuthOptions = z.infer<typeof authOptionsSchema>;

export const googleSignInRequestSchema = z.object({
  idToken: providerTokenSchema,
  language: z.enum(LANGUAGES).default(DEFAULT_LANGUAGE),
  code: emailCodeSchema.optional().describe('The emailed code, after `email_proof_required`'),
});
export type GoogleSignInRequest = z.infer<typeof googleSignInRequestSchema>;

export const appleSignInRequestSchema = googleSignInRequestSchema.extend({
  authorizationCode: providerTokenSchema,
  name: createTextSchema(MAX_NAME_LENGTH)
    .optional()
    .describe('Apple gives it to the app on the first authorization only'),
});
export type AppleSignInRequest = z.infer<typeof appleSignInRequestSchema>;

export const emailCodeRequestSchema = z.object({ code: emailCodeSchema });

export const resetCodeRequestSchema = z.object({ email: emailSchema, deviceId: deviceIdSchema });
export type ResetCodeRequest = z.infer<typeof resetCodeRequestSchema>;

export const passwordResetRequestSchema = z.object({
  email: emailSchema,
  code: emailCodeSchema,
  newPassword: passwordSchema,
  deviceId: deviceIdSchema,
});
export type PasswordResetRequest = z.infer<typeof passwordResetRequestSchema>;

const reauthenticationSchema = z.object({
  currentPassword: z.string().max(MAX_PASSWORD_LENGTH).optional(),
  code: emailCodeSchema.optional().describe('Replaces `currentPassword` if the account has none'),
});
export type Reauthentication = z.infer<typeof reauthenticationSchema>;

export const passwordChangeRequestSchema = reauthenticationSchema.extend({
  newPassword: passwordSchema,
});
export type PasswordChangeRequest = z.infer<typeof passwordChangeRequestSchema>;

export const emailChangeRequestSchema = reauthenticationSchema.extend({ newEmail: emailSchema });
export type EmailChangeRequest = z.infer<typeof emailChangeRequestSchema>;
