import { PAYMENT_RETURN_URL } from '@cocuyo/core';

/**
 * The payment page's return link only brings the app forward: the order's screen is already open.
 * After a cold start it opens Home, which lists pending orders.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.startsWith(PAYMENT_RETURN_URL)) return path;
  return initial ? '/' : null;
}
