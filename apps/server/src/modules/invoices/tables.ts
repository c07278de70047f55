import type { InvoiceBreakdown, TaxStatus } from '@cocuyo/core';
import { INVOICE_DOCUMENT_TYPES } from '@cocuyo/core/schemas';
import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createTimestampColumn, generateId } from '../../database/columns';
import { venues } from '../venues/tables';

/** The invoices and credit notes that venues upload. The buyer's contact details are not kept. */
export const venueInvoices = pgTable(
  'venue_invoices',
  {
    id: uuid().primaryKey().$defaultFn(generateId),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    documentType: text({ enum: INVOICE_DOCUMENT_TYPES }).notNull(),
    cufe: text().notNull().unique(),
    /** The invoice that a credit note corrects. It may be uploaded later, or never. */
    creditedCufe: text(),
    invoiceNumber: text().notNull(),
    issuedAt: createTimestampColumn().notNull(),
    businessDate: date().notNull(),
    issuerTaxId: text().notNull(),
    buyerId: text().notNull(),
    currency: text().notNull(),
    totalCop: integer().notNull(),
    breakdown: jsonb().$type<InvoiceBreakdown>().notNull(),
    taxStatus: text().$type<Exclude<TaxStatus, 'unknown'>>().notNull(),
    isTestEnvironment: boolean().notNull(),
    /** The id of a user or of a venue API key. */
    uploaderId: uuid().notNull(),
    uploadedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index('venue_invoices_buyer_index').on(table.businessDate, table.buyerId),
    index('venue_invoices_credited_cufe_index').on(table.creditedCufe),
  ],
);
export type VenueInvoiceRow = typeof venueInvoices.$inferSelect;
