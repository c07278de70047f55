import { ApiError, type VenuePayment } from '@cocuyo/core';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/connectDatabase';
import { closeIdempotencyKey } from '../idempotency/closeIdempotencyKey';
import { venuePayments } from './tables';
import { findVenuePayments } from './venuePaymentQueries';

/** Returns the payment made with `idempotencyKey`. If there is none, that key can no longer pay. */
export async function resolvePayment(
  database: Database,
  userId: string,
  idempotencyKey: string,
): Promise<VenuePayment> {
  const operationId = await closeIdempotencyKey(database, userId, idempotencyKey);
  const [payment] = await findVenuePayments(database, eq(venuePayments.id, operationId), 1);
  if (!payment) {
    throw new ApiError('payment_not_received');
  }
  return payment;
}
