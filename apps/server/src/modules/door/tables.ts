import { REJECTION_CODES } from '@cocuyo/core';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns';

/** Every scan and its result. A retried scan is answered from its row. */
export const doorScans = pgTable('door_scans', {
  id: uuid().primaryKey(),
  venueId: uuid().notNull(),
  staffId: uuid().notNull(),
  /** Null unless the code was correctly signed and belongs to this venue. */
  ticketId: uuid(),
  /** Null for an admission. */
  rejectionCode: text({ enum: REJECTION_CODES }),
  scannedAt: createTimestampColumn().notNull(),
});
