import type { VenuePayment } from './schemas';

/** Whether the guest still has to show this payment's QR code to staff. */
export function isAwaitingVerification(payment: VenuePayment): boolean {
  return payment.status === 'paid' && payment.verifiedAt === null;
}
