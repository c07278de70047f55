import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { failCardOrder } from './failCardOrder';
import { findCardPayment } from './findCardPayment';
import { cardPayments } from './tables';

/**
 * Gives a committed card payment its hosted page, unless it has one. If the processor does not
 * provide one, the order fails. Call this outside a transaction.
 */
export async function openCheckout(dependencies: Dependencies, paymentId: string): Promise<void> {
  const { database, paymentGateway, settings, logger } = dependencies;
  const payment = await findCardPayment(database, paymentId);
  if (payment?.status !== 'open' || payment.checkoutUrl) {
    return;
  }

  try {
    const { checkoutUrl } = await paymentGateway.createCheckout({
      reference: payment.id,
      amountCop: payment.amountCop,
      paymentMethod: payment.paymentMethod,
      expiresAt: payment.expiresAt,
      redirectUrl: `${settings.publicUrl}/card-payments/${payment.id}/return`,
      webhookUrl: `${settings.publicUrl}/card-payments/webhook`,
    });
    await database.update(cardPayments).set({ checkoutUrl }).where(eq(cardPayments.id, paymentId));
  } catch (error) {
    logger.error({ err: error, paymentId }, 'Checkout creation failed');
    await failCardOrder(database, payment, 'gateway_unavailable');
  }
}
