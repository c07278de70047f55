import { CONFLICT_REASONS, REJECTION_CODES } from '@cocuyo/core';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn } from '../../database/columns';
import { users } from '../accounts/tables';
import { tickets } from '../tickets/tables';

/** Every scan and manual admission, with its first result. A retry is answered from its row. */
export const doorScans = pgTable('door_scans', {
  id: uuid().primaryKey(),
  venueId: uuid().notNull(),
  staffId: uuid().notNull(),
  /** Null if the code identifies no ticket. */
  ticketId: uuid(),
  /** Null for an admission. */
  rejectionCode: text({ enum: REJECTION_CODES }),
  scannedAt: createTimestampColumn().notNull(),
});

/** Every admission that a scanner decided by itself and uploaded. */
export const offlineAdmissions = pgTable(
  'offline_admissions',
  {
    /** The id of the scan's row in `door_scans`. */
    id: uuid().primaryKey(),
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id),
    // Copied from the ticket.
    eventId: uuid().notNull(),
    venueId: uuid().notNull(),
    staffId: uuid()
      .notNull()
      .references(() => users.id),
    uploaderId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null if the admission was applied to the ticket. */
    conflictReason: text({ enum: CONFLICT_REASONS }),
    otherAdmissionAt: createTimestampColumn(),
    scannedAt: createTimestampColumn().notNull(),
    uploadedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index('offline_admissions_event_conflict_index')
      .on(table.eventId, table.id)
      .where(sql`${table.conflictReason} is not null`),
    index('offline_admissions_venue_conflict_index')
      .on(table.venueId, table.uploadedAt)
      .where(sql`${table.conflictReason} is not null`),
  ],
);
