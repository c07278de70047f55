import { ApiError } from '@cocuyo/core';
import { z } from 'zod';
import { verifyHmac } from './hmac';
import { GATEWAY_PAYMENT_STATUSES, type PaymentGateway } from './paymentGateway';

// Below the app's 15-second timeout, so that the app receives the failure.
const REQUEST_TIMEOUT_MS = 10_000;

const checkoutSchema = z.object({ checkoutUrl: z.url({ protocol: /^https?$/ }) });
const webhookSchema = z.object({ reference: z.string() });
const paymentSchema = z.object({
  reference: z.string(),
  status: z.enum(GATEWAY_PAYMENT_STATUSES),
  amount: z.number(),
  currency: z.string(),
});

export interface HttpPaymentGatewayConfig {
  url: string;
  apiKey: string;
  webhookSecret: string;
}

async function readJsonBody(response: Response): Promise<unknown> {
  if (!response.ok) {
    throw new Error(`Payment gateway responded with status ${response.status} at ${response.url}`);
  }
  return response.json();
}

function parseWebhookReference(rawBody: string): string {
  try {
    return webhookSchema.parse(JSON.parse(rawBody)).reference;
  } catch {
    throw new ApiError('malformed_request', { message: 'body: must be JSON with a reference' });
  }
}

/** Speaks the HTTP contract in docs/card-processor.md. */
export function createHttpPaymentGateway(config: HttpPaymentGatewayConfig): PaymentGateway {
  function sendRequest(method: 'GET' | 'POST', path: string, body?: object): Promise<Response> {
    return fetch(`${config.url}${path}`, {
      method,
      headers: { authorization: `Bearer ${config.apiKey}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  return {
    async createCheckout({ amountCop, ...request }) {
      const body = { ...request, amount: amountCop, currency: 'COP' };
      return checkoutSchema.parse(
        await readJsonBody(await sendRequest('POST', '/checkouts', body)),
      );
    },

    verifyWebhook(rawBody, signature) {
      if (!verifyHmac(config.webhookSecret, rawBody, signature)) {
        return null;
      }
      return parseWebhookReference(rawBody);
    },

    async getPayment(reference) {
      const response = await sendRequest('GET', `/payments/${reference}`);
      return response.status === 404 ? null : paymentSchema.parse(await readJsonBody(response));
    },

    async refundPayment(reference) {
      const response = await sendRequest('POST', `/payments/${reference}/refund`, {});
      const { status } = paymentSchema.parse(await readJsonBody(response));
      if (status !== 'refunded') {
        throw new Error(`Expected status refunded for payment ${reference}, received ${status}`);
      }
    },
  };
}
