import {
  ApiError,
  MINUTE_MS,
  type OrderFailureCode,
  PAYMENT_HOLD_MINUTES,
  PAYMENT_RETURN_URL,
} from '@cocuyo/core';
import { idParamsSchema } from '@cocuyo/core/schemas';
import formBody from '@fastify/formbody';
import type { FakeDependencies, FakeRoutePlugin } from '../dependencies';
import type { Checkout, FakeStore } from '../FakeStore';

/** Makes the order pending until its checkout is approved or declined. */
export function openCheckout(
  { store, clock, settings }: FakeDependencies,
  checkout: Checkout,
): void {
  const { order } = checkout;
  const expiresAtMs = clock.getNow().getTime() + PAYMENT_HOLD_MINUTES * MINUTE_MS;
  order.status = 'pending';
  order.checkoutUrl = `${settings.publicUrl}/checkout/${order.id}`;
  order.expiresAt = new Date(expiresAtMs).toISOString();
  store.checkoutsByOrderId.set(order.id, checkout);
}

function closeCheckout(store: FakeStore, orderId: string): Checkout {
  const checkout = store.checkoutsByOrderId.get(orderId);
  if (!checkout) {
    throw new ApiError('not_found');
  }
  store.checkoutsByOrderId.delete(orderId);
  delete checkout.order.checkoutUrl;
  delete checkout.order.expiresAt;
  checkout.releaseHolds();
  return checkout;
}

export function failOrder(store: FakeStore, orderId: string, failureCode: OrderFailureCode): void {
  const { order } = closeCheckout(store, orderId);
  order.status = 'failed';
  order.failureCode = failureCode;
}

/** The two actions of the card processor's hosted page. */
export const checkoutRoutes: FakeRoutePlugin = async (server, { store }) => {
  const options = { config: { access: 'public' }, schema: { params: idParamsSchema } } as const;
  await server.register(formBody);

  server.post('/checkout/:id/approve', options, ({ params }, reply) => {
    const { order, fulfillOrder } = closeCheckout(store, params.id);
    order.status = 'paid';
    fulfillOrder();
    return reply.redirect(PAYMENT_RETURN_URL, 303);
  });

  server.post('/checkout/:id/decline', options, ({ params }, reply) => {
    failOrder(store, params.id, 'declined');
    return reply.redirect(PAYMENT_RETURN_URL, 303);
  });
};
