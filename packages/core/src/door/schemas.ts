import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schemas';
import { REJECTION_CODES } from './admission';

/** The capacity of the largest QR code, in characters. */
export const MAX_QR_PAYLOAD_LENGTH = 7089;

export const doorScanRequestSchema = z.object({ payload: z.string().max(MAX_QR_PAYLOAD_LENGTH) });
export type DoorScanRequest = z.infer<typeof doorScanRequestSchema>;

export const doorScanResultSchema = z.object({
  result: z.enum(['ADMIT', 'REJECT']),
  code: z.enum(REJECTION_CODES).optional(),
  reason: z.string().optional(),
  ticket: z
    .object({
      id: idSchema,
      holderName: z.string(),
      ticketTypeName: z.string(),
      eventTitle: z.string(),
      startsAt: timestampSchema,
      creditCop: z.int(),
      usedAt: timestampSchema.nullable(),
    })
    .optional()
    .describe("Present only for a correctly signed code of the staff member's venue"),
});
export type DoorScanResult = z.infer<typeof doorScanResultSchema>;
