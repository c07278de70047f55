import { z } from 'zod';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../common/language';
import {
  createParsedTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../common/schemas';
import { claimCodeSchema } from '../gifts/schemas';
import { parseEmail, parsePhone } from './contact';
import { ID_TYPES, type IdType, parseIdNumber } from './idNumber';
import { MAX_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './limits';

export const ROLES = ['guest', 'staff', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const emailSchema = createParsedTextSchema(parseEmail, 'must be an email address');
const phoneSchema = createParsedTextSchema(parsePhone, 'must be a valid phone number');
export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const deviceIdSchema = idSchema
  .optional()
  .describe("A random id of the app's installation, for rate limits");

/** A Zod transform that validates `idNumber` against `idType` and makes it canonical. */
export function transformIdNumber<Input extends { idType: IdType; idNumber: string }>(
  input: Input,
  context: z.RefinementCtx,
): Input {
  const idNumber = parseIdNumber(input.idType, input.idNumber);
  if (idNumber === null) {
    const message = `must be a valid ${input.idType} number`;
    context.addIssue({ code: 'custom', path: ['idNumber'], message });
    return z.NEVER;
  }
  return { ...input, idNumber };
}

export const userSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  idType: z.enum(ID_TYPES).nullable(),
  idNumber: z.string().nullable(),
  role: z.enum(ROLES),
  staffVenueId: idSchema.nullable(),
  language: z.enum(LANGUAGES),
  emailVerified: z.boolean(),
  hasPassword: z.boolean(),
  profileComplete: z.boolean().describe('Whether the ID, phone and consent are recorded'),
  biometricEnabled: z.boolean(),
  erasureDueAt: timestampSchema.nullable().describe('Set while a deletion request is pending'),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

/** What every user provides before buying, however they signed up. */
export const profileFieldsSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1),
  idType: z.enum(ID_TYPES),
  idNumber: createTextSchema(40),
  phone: phoneSchema,
  acceptedTerms: z.literal(true, 'must be true'),
});

export const signUpRequestSchema = profileFieldsSchema
  .extend({
    email: emailSchema,
    password: passwordSchema,
    language: z.enum(LANGUAGES).default(DEFAULT_LANGUAGE),
    giftClaimCode: claimCodeSchema.optional(),
    deviceId: deviceIdSchema,
  })
  .transform(transformIdNumber);
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

export const loginRequestSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
  deviceId: deviceIdSchema,
});
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const sessionRevocationRequestSchema = z.object({
  tokenHash: z.hash('sha256').toLowerCase().describe("The hex SHA-256 of the session's token"),
});
export type SessionRevocationRequest = z.infer<typeof sessionRevocationRequestSchema>;
