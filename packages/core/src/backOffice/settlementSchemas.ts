import { z } from 'zod';
import { DAY_MS, toEpochMs } from '../common/bogotaTime';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../common/language';
import { MAX_AMOUNT_COP } from '../common/money';
import {
  createIntegerSchema,
  createTextSchema,
  dateInputSchema,
  idSchema,
  timestampSchema,
} from '../common/schemas';
import { MAX_PERIOD_DAYS } from './limits';

/** A range of business dates that includes both ends. */
export const periodSchema = z
  .object({ from: dateInputSchema, to: dateInputSchema })
  .refine(
    ({ from, to }) => from <= to && toEpochMs(to) - toEpochMs(from) < MAX_PERIOD_DAYS * DAY_MS,
    {
      path: ['to'],
      message: `must end a period of 1 to ${MAX_PERIOD_DAYS} days that starts at from`,
    },
  );
export type Period = z.infer<typeof periodSchema>;

export const statementCsvQuerySchema = periodSchema.safeExtend({
  language: z.enum(LANGUAGES).default(DEFAULT_LANGUAGE),
});

export const nightlySalesSchema = z.object({
  businessDate: z.iso.date(),
  ticketCount: z.int(),
  ticketsCop: z.int().describe('Tickets for the events that start on this business date'),
  paymentsCop: z.int().describe('Balance and coins, less voids'),
  vouchersCop: z.int().describe('The purchased part of the vouchers spent, less voids'),
});
export type NightlySales = z.infer<typeof nightlySalesSchema>;

/** Signed changes to what the network owes a venue: charges and payouts are negative. */
const statementAmountsSchema = z.object({
  ticketsCop: z.int(),
  paymentsCop: z.int(),
  vouchersCop: z.int(),
  receiptCoinsCop: z.int(),
  commissionCop: z.int(),
  payoutsCop: z.int(),
});
export type StatementAmounts = z.infer<typeof statementAmountsSchema>;

export const STATEMENT_COLUMNS = statementAmountsSchema.keyof().options;

export const statementSchema = z.object({
  from: z.iso.date(),
  to: z.iso.date(),
  openingOwedCop: z.int(),
  lines: z.array(statementAmountsSchema.extend({ businessDate: z.iso.date(), owedCop: z.int() })),
  totals: statementAmountsSchema,
  closingOwedCop: z.int(),
});
export type Statement = z.infer<typeof statementSchema>;

export const venueBalanceSchema = z.object({
  owedCop: z.int().describe('What the network owes the venue now'),
  upcomingTicketsCop: z.int().describe('Sales of events that have not ended, before commission'),
});
export type VenueBalance = z.infer<typeof venueBalanceSchema>;

export const payoutRequestSchema = z.object({
  amountCop: createIntegerSchema(1, MAX_AMOUNT_COP),
  reference: createTextSchema(80).min(1).describe("The bank's reference for the transfer"),
});
export type PayoutRequest = z.infer<typeof payoutRequestSchema>;

export const payoutSchema = z.object({
  id: idSchema,
  venueId: idSchema,
  amountCop: z.int(),
  reference: z.string(),
  createdAt: timestampSchema,
  reversedAt: timestampSchema.nullable(),
});
export type Payout = z.infer<typeof payoutSchema>;
