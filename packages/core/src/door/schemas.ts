import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../common/schemas';
import { REJECTION_CODES } from './admission';
import { MAX_LOOKUP_TEXT_LENGTH, MIN_LOOKUP_TEXT_LENGTH } from './limits';

/** The capacity of the largest QR code, in characters. */
const MAX_QR_PAYLOAD_LENGTH = 7089;

export const doorScanRequestSchema = z.object({ payload: z.string().max(MAX_QR_PAYLOAD_LENGTH) });
export type DoorScanRequest = z.infer<typeof doorScanRequestSchema>;

const doorTicketSummarySchema = z.object({
  id: idSchema,
  holderName: z.string(),
  ticketTypeName: z.string(),
  eventTitle: z.string(),
  startsAt: timestampSchema,
  creditCop: z.int(),
  usedAt: timestampSchema.nullable(),
});
export type DoorTicketSummary = z.infer<typeof doorTicketSummarySchema>;

export const doorScanResultSchema = z.object({
  result: z.enum(['ADMIT', 'REJECT']),
  code: z.enum(REJECTION_CODES).optional(),
  reason: z.string().optional(),
  ticket: doorTicketSummarySchema
    .optional()
    .describe("Present only for a correctly signed code of the staff member's venue"),
});
export type DoorScanResult = z.infer<typeof doorScanResultSchema>;

export const guestLookupRequestSchema = z.object({
  idNumber: createTextSchema(MAX_LOOKUP_TEXT_LENGTH).min(MIN_LOOKUP_TEXT_LENGTH),
});
export type GuestLookupRequest = z.infer<typeof guestLookupRequestSchema>;

export const guestTicketSchema = doorTicketSummarySchema.extend({
  rejectionCode: z.enum(REJECTION_CODES).nullable().describe('Null if the ticket can be admitted'),
});
export type GuestTicket = z.infer<typeof guestTicketSchema>;

export const guestLookupResultSchema = z.object({ tickets: z.array(guestTicketSchema) });
export type GuestLookupResult = z.infer<typeof guestLookupResultSchema>;
