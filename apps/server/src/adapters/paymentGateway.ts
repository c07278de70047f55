import type { PaymentMethod } from '@cocuyo/core';

export interface CheckoutRequest {
  /** Our id for the payment. Repeating a reference returns the same checkout. */
  reference: string;
  amountCop: number;
  paymentMethod: PaymentMethod;
  expiresAt: Date;
  redirectUrl: string;
  webhookUrl: string;
}

export const GATEWAY_PAYMENT_STATUSES = ['pending', 'approved', 'declined', 'refunded'] as const;

export interface GatewayPayment {
  reference: string;
  status: (typeof GATEWAY_PAYMENT_STATUSES)[number];
  amount: number;
  currency: string;
}

/** The card processor. Card numbers are entered on its hosted page and never reach this server. */
export interface PaymentGateway {
  createCheckout(request: CheckoutRequest): Promise<{ checkoutUrl: string }>;
  /** Returns the reference that a webhook names, or `null` if `signature` is wrong. */
  verifyWebhook(rawBody: string, signature: string): string | null;
  getPayment(reference: string): Promise<GatewayPayment | null>;
  /** Refunds the whole payment. Repeating the call refunds nothing more. */
  refundPayment(reference: string): Promise<void>;
}
