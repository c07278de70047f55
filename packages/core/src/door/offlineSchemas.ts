import { z } from 'zod';
import {
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timestampInputSchema,
  timestampSchema,
} from '../common/schemas';
import { EVENT_STATUSES } from '../events/schemas';
import { TICKET_STATUSES } from '../tickets/ticketStatus';
import { CONFLICT_REASONS } from './conflicts';
import { MAX_OFFLINE_SCAN_BATCH_SIZE } from './limits';
import { doorScanRequestSchema } from './schemas';

const manifestEventSchema = z.object({
  id: idSchema,
  title: z.string(),
  status: z.enum(EVENT_STATUSES),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  ticketTypeNames: z.record(z.string(), z.string()).describe('By ticket type id'),
});
export type ManifestEvent = z.infer<typeof manifestEventSchema>;

export const manifestIndexSchema = z.object({
  venueId: idSchema,
  events: z.array(manifestEventSchema),
  conflictCount: z.int().describe('The number of items in GET /door/conflicts'),
});
export type ManifestIndex = z.infer<typeof manifestIndexSchema>;

const manifestTicketSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  ticketTypeId: idSchema,
  status: z.enum(TICKET_STATUSES),
  usedAt: timestampSchema.nullable(),
  qrSecret: z.string(),
  revokedQrSecrets: z.array(z.string()).describe('The secrets that its latest gifts replaced'),
  holderName: z.string(),
  creditCop: z.int(),
});
export type ManifestTicket = z.infer<typeof manifestTicketSchema>;

export const syncTokenSchema = z
  .string()
  .regex(/^\d{1,18}\.[1-9]\d{0,17}$/, 'must be the syncToken of a previous response');

export const manifestPageQuerySchema = pageQuerySchema.extend({
  since: syncTokenSchema.optional().describe('The syncToken of the last complete download'),
});
export type ManifestPageQuery = z.infer<typeof manifestPageQuerySchema>;

export const manifestPageSchema = createPageSchema(manifestTicketSchema).extend({
  syncToken: syncTokenSchema,
});
export type ManifestPage = z.infer<typeof manifestPageSchema>;

const offlineScanSchema = doorScanRequestSchema.extend({
  idempotencyKey: z.uuid().describe('The key of the POST /door/scan that timed out, or a new one'),
  staffId: idSchema,
  scannedAt: timestampInputSchema,
});
export type OfflineScan = z.infer<typeof offlineScanSchema>;

export const offlineScanBatchSchema = z.object({
  venueId: idSchema,
  // A malformed scan becomes null, so that it does not fail the rest of the batch.
  scans: z.array(offlineScanSchema.nullable().catch(null)).max(MAX_OFFLINE_SCAN_BATCH_SIZE),
});
export type OfflineScanBatch = z.infer<typeof offlineScanBatchSchema>;

const offlineScanOutcomeSchema = z.enum(['admitted', 'conflict', 'invalid', 'failed']);
export type OfflineScanOutcome = z.infer<typeof offlineScanOutcomeSchema>;

export const offlineScanBatchResultSchema = z.object({
  outcomes: z
    .array(offlineScanOutcomeSchema)
    .describe('In the order of `scans`. Only a `failed` scan is to be uploaded again.'),
});
export type OfflineScanBatchResult = z.infer<typeof offlineScanBatchResultSchema>;

export const doorConflictSchema = z.object({
  id: idSchema,
  reason: z.enum(CONFLICT_REASONS),
  ticketId: idSchema,
  ticketTypeName: z.string(),
  holderName: z.string().describe("The ticket's current holder"),
  staffName: z.string(),
  scannedAt: timestampSchema,
  otherAdmissionAt: timestampSchema.nullable(),
});
export type DoorConflict = z.infer<typeof doorConflictSchema>;
