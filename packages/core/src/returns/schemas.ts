import { z } from 'zod';
import { idSchema, timestampSchema } from '../common/schemas';
import { eventTimesSchema } from '../events/schemas';
import { RETURN_ERROR_CODES } from './returnPolicy';

const ticketRefundSchema = z.object({
  balanceCop: z.int().describe('The part paid by balance or card; it goes back to the balance'),
  coins: z.int().describe('The coins spent; they go back as coins'),
  reversedCoins: z.int().describe('The coins earned on balanceCop; they are taken back'),
});
export type TicketRefund = z.infer<typeof ticketRefundSchema>;

export const returnPreviewSchema = z.object({
  errorCode: z.enum(RETURN_ERROR_CODES).nullable().describe('Why a return would be refused now'),
  deadline: timestampSchema.nullable(),
  refund: ticketRefundSchema,
  purchaser: z
    .object({ name: z.string() })
    .nullable()
    .describe('Who receives the refund of a gifted ticket; null if its owner bought it'),
});
export type ReturnPreview = z.infer<typeof returnPreviewSchema>;

export const cancellationPreviewSchema = z.object({
  ticketCount: z.int().describe('Unused tickets that have not been refunded'),
  holderCount: z.int(),
  refundTotalCop: z.int().describe('What those tickets cost, including the value of coins'),
});
export type CancellationPreview = z.infer<typeof cancellationPreviewSchema>;

export const failedTicketRefundSchema = z.object({
  ticketId: idSchema,
  eventTitle: z.string(),
  venueName: z.string(),
  purchaserId: idSchema,
  priceCop: z.int(),
  errorMessage: z.string(),
  lastAttemptAt: timestampSchema,
});
export type FailedTicketRefund = z.infer<typeof failedTicketRefundSchema>;

export const rescheduleEventRequestSchema = eventTimesSchema;
export type RescheduleEventRequest = z.infer<typeof rescheduleEventRequestSchema>;
