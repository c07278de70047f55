import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { signHmac } from '@cocuyo/server/adapters/hmac';
import type { HttpPaymentGatewayConfig } from '@cocuyo/server/adapters/httpPaymentGateway';
import type { GatewayPayment } from '@cocuyo/server/adapters/paymentGateway';
import { registerJsonBodyParser } from '@cocuyo/server/plugins/jsonBodyParser';
import formBody from '@fastify/formbody';
import Fastify, { type FastifyInstance } from 'fastify';
import { renderCheckoutPage, renderResultPage } from './checkoutPages';

interface FakePayment extends GatewayPayment {
  redirectUrl: string;
  webhookUrl: string;
}

interface ReferenceRoute {
  Params: { reference: string };
}

/** An in-memory processor that implements the contract in docs/card-processor.md. */
export class FakeCardProcessor {
  /** By reference. Changing an entry simulates a change for which no webhook is sent. */
  readonly payments = new Map<string, FakePayment>();
  /** `failing` answers API calls with 503; `stalled` never answers them. */
  availability: 'available' | 'failing' | 'stalled' = 'available';

  private readonly apiKey = randomUUID();
  private readonly webhookSecret = randomUUID();
  private readonly server = Fastify({ forceCloseConnections: true });

  /** Starts listening, and returns the configuration for the production gateway adapter. */
  async start(address = { host: '127.0.0.1', port: 0 }): Promise<HttpPaymentGatewayConfig> {
    registerJsonBodyParser(this.server);
    await this.server.register(formBody);
    await this.server.register(async (scope) => this.registerApi(scope));
    this.registerHostedPage(this.server);
    await this.server.listen(address);

    const { port } = this.server.server.address() as AddressInfo;
    return {
      url: `http://127.0.0.1:${port}`,
      apiKey: this.apiKey,
      webhookSecret: this.webhookSecret,
    };
  }

  async stop(): Promise<void> {
    await this.server.close();
  }

  getPayment(reference: string): FakePayment {
    const payment = this.payments.get(reference);
    if (!payment) {
      throw Object.assign(new Error(`No payment has reference ${reference}`), { statusCode: 404 });
    }
    return payment;
  }

  /** Sets the payment's status, sends its webhook and returns the response to the webhook. */
  completePayment(reference: string, status: 'approved' | 'declined'): Promise<Response> {
    const payment = this.getPayment(reference);
    if (payment.status === 'pending' || payment.status === 'declined') {
      payment.status = status;
    }
    return this.sendWebhook(reference);
  }

  sendWebhook(reference: string): Promise<Response> {
    const body = JSON.stringify({ reference });
    return fetch(this.getPayment(reference).webhookUrl, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'x-signature': signHmac(this.webhookSecret, body),
      },
      body,
    });
  }

  private registerApi(server: FastifyInstance): void {
    server.addHook('onRequest', async (request, reply) => {
      if (this.availability === 'stalled') {
        await once(reply.raw, 'close');
        return reply.hijack();
      }
      if (this.availability === 'failing') {
        return reply.status(503).send();
      }
      if (request.headers.authorization !== `Bearer ${this.apiKey}`) {
        return reply.status(401).send();
      }
    });

    server.post<{ Body: Omit<FakePayment, 'status'> }>('/checkouts', async ({ body, host }) => {
      if (!this.payments.has(body.reference)) {
        this.payments.set(body.reference, { ...body, status: 'pending' });
      }
      return { checkoutUrl: `http://${host}/checkout/${body.reference}` };
    });

    server.get<ReferenceRoute>('/payments/:reference', async ({ params }) =>
      this.getPayment(params.reference),
    );

    server.post<ReferenceRoute>('/payments/:reference/refund', async ({ params }) => {
      const payment = this.getPayment(params.reference);
      if (payment.status === 'approved') {
        payment.status = 'refunded';
      }
      return payment;
    });
  }

  private registerHostedPage(server: FastifyInstance): void {
    server.get<ReferenceRoute>('/checkout/:reference', async ({ params }, reply) => {
      const { reference, amount } = this.getPayment(params.reference);
      return reply.type('text/html').send(renderCheckoutPage(reference, amount));
    });

    const statusesByAction = { approve: 'approved', decline: 'declined' } as const;
    for (const [action, status] of Object.entries(statusesByAction)) {
      server.post<ReferenceRoute>(`/checkout/:reference/${action}`, async (request, reply) => {
        const payment = this.getPayment(request.params.reference);
        // As at a real processor, the payment stands even if its webhook cannot be delivered.
        await this.completePayment(payment.reference, status).catch(() =>
          console.warn(`Webhook delivery failed for payment ${payment.reference}`),
        );

        // A phone reaches the API at the same host name as this page.
        const redirectUrl = new URL(payment.redirectUrl);
        redirectUrl.hostname = request.hostname;
        return reply.type('text/html').send(renderResultPage(payment.status, redirectUrl));
      });
    }
  }
}
