import { ANONYMOUS_BUYER_IDS } from '@cocuyo/core';
import { and, count, eq, notInArray, type SQL, sql } from 'drizzle-orm';
import { matchBusinessDate } from '../../database/businessDates';
import type { Executor } from '../../database/connectDatabase';
import { users } from '../accounts/tables';
import { venueInvoices } from '../invoices/tables';
import { purchases } from '../purchases/tables';
import { tickets } from '../tickets/tables';
import { venuePayments } from '../venuePayments/tables';
import { venues } from '../venues/tables';
import { IS_REJECTED } from './cufeClaims';
import { IS_FULFILLED_PURCHASE } from './reconcileReceiptCoins';
import { receipts } from './tables';

const IS_DELIVERABLE_INVOICE = and(
  eq(venueInvoices.documentType, 'Invoice'),
  eq(venueInvoices.isTestEnvironment, false),
  eq(venueInvoices.currency, 'COP'),
  notInArray(venueInvoices.buyerId, ANONYMOUS_BUYER_IDS),
);

const IS_NOT_KNOWN_WRONG_BUYER = sql`not exists (
  select from ${receipts}
  where ${receipts.cufe} = ${venueInvoices.cufe} and ${receipts.userId} = ${users.id}
    and ${IS_REJECTED} and ${receipts.rejectionCode} = 'wrong_buyer'
)`;

/** The user paid, bought or was admitted at the invoice's venue on `businessDate`. */
function hasVisitedVenue(businessDate: string): SQL {
  return sql`exists (
    select from ${venuePayments}
    where ${venuePayments.userId} = ${users.id} and ${venuePayments.venueId} = ${venueInvoices.venueId}
      and ${venuePayments.businessDate} = ${businessDate} and ${venuePayments.status} = 'paid'
    union all
    select from ${purchases}
    where ${purchases.userId} = ${users.id} and ${purchases.venueId} = ${venueInvoices.venueId}
      and ${matchBusinessDate(purchases.createdAt, businessDate)}
      and ${IS_FULFILLED_PURCHASE}
    union all
    select from ${tickets}
    where ${tickets.ownerId} = ${users.id} and ${tickets.venueId} = ${venueInvoices.venueId}
      and ${matchBusinessDate(tickets.usedAt, businessDate)}
  )`;
}

/**
 * Returns the user who receives each invoice of `businessDate` without a scan: the one whose ID
 * number is the buyer's and who was at the venue. If several users qualify, nobody receives it.
 */
export function listInvoiceDeliveries(
  executor: Executor,
  businessDate: string,
  invoiceCondition: SQL,
): Promise<{ cufe: string; userId: string }[]> {
  return executor
    .select({ cufe: venueInvoices.cufe, userId: sql<string>`min(${users.id}::text)` })
    .from(venueInvoices)
    .innerJoin(venues, eq(venues.id, venueInvoices.venueId))
    .innerJoin(users, eq(users.idNumber, venueInvoices.buyerId))
    .where(
      and(
        eq(venueInvoices.businessDate, businessDate),
        eq(venues.status, 'active'),
        invoiceCondition,
        IS_DELIVERABLE_INVOICE,
        IS_NOT_KNOWN_WRONG_BUYER,
        hasVisitedVenue(businessDate),
      ),
    )
    .groupBy(venueInvoices.cufe)
    .having(eq(count(), 1));
}
