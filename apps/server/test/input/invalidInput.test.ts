import { API_ERRORS } from '@cocuyo/core';
import { describe, expect, it } from 'vitest';
import { signHmac } from '../../src/adapters/hmac';
import { rateLimitWindows } from '../../src/modules/rateLimits/tables';
import { createApiClient } from '../createApiClient';
import { createInvoiceXml, createTestSale, postInvoiceFiles } from '../fixtures/receipts';
import { setUpTestServer } from '../setUpTestServer';
import { OVERSIZED_TEXT } from './fieldValues';
import { listMutations } from './mutations';
import { setHeaders } from './requestBuilder';
import { ROUTE_CASES } from './routeCases';

const testContext = setUpTestServer();

const ROUTE_TIMEOUT_MS = 300_000;

function isClientError(response) {
  if (response.statusCode >= 500) return false;
  // The page of a gift link is read by a person.
  if (response.headers['content-type'].startsWith('text/html')) return true;
  const { error, code } = response.json();
  return typeof error === 'string' && code in API_ERRORS;
}

function classifyResponse(response) {
  if (response.statusCode >= 400) return isClientError(response) ? 'refused' : 'failed';
  // A batch of offline scans is a 200 with an outcome for each scan.
  if (response.body === '{"outcomes":["invalid"]}') return 'refused';
  return response.body === '{"outcomes":["failed"]}' ? 'failed' : 'accepted';
}

/** Sends every mutation of the route's valid request, and describes each wrong response. */
async function findWrongResponses(routeCase) {
  const wrongResponses = [];
  let request = await routeCase.createRequest(testContext);

  for (const { name, isInvalid, mutateRequest } of listMutations(routeCase, request)) {
    const isWrite = request.method !== 'GET';
    if (isWrite) {
      await testContext.database.delete(rateLimitWindows);
    }
    const response = await testContext.server.inject(mutateRequest(request));
    const outcome = classifyResponse(response);
    if (outcome === 'failed' || (outcome === 'accepted' && isInvalid)) {
      wrongResponses.push(`${response.statusCode} for ${name}`);
    }
    // An accepted write can consume its records, and a later mutation would stop at a conflict.
    if (outcome === 'accepted' && isWrite) {
      request = await routeCase.createRequest(testContext);
    }
  }
  return wrongResponses;
}

describe.each(ROUTE_CASES.map((routeCase) => [routeCase.route, routeCase]))(
  '%s',
  (_route, routeCase) => {
    it('accepts a valid request, with a JSON content type even if it has no body', async () => {
      const request = await routeCase.createRequest(testContext);
      const headers = request.payload ? {} : { 'content-type': 'application/json' };

      const response = await testContext.server.inject(setHeaders(request, headers));

      expect(response.statusCode, response.body).toBeLessThan(400);
    });

    it('answers bad input with a 4xx error', { timeout: ROUTE_TIMEOUT_MS }, async () => {
      expect(await findWrongResponses(routeCase)).toEqual([]);
    });
  },
);

it("answers a URL above the HTTP parser's limit with 413", async () => {
  const response = await fetch(`${testContext.url}/venues/${OVERSIZED_TEXT}`);

  expect(response.status).toBe(413);
  expect(await response.json()).toMatchObject({ code: 'payload_too_large' });
});

it.each(['{', '{"reference":1}'])('answers the signed webhook body %s with 400', async (body) => {
  const response = await createApiClient(testContext).post('/card-payments/webhook', body, {
    'content-type': 'application/json',
    'x-signature': signHmac(testContext.cardProcessor.webhookSecret, body),
  });

  expect(response).toMatchObject({ status: 400, body: { code: 'malformed_request' } });
});

it.each(['\0', '&#0;', '&#xD800;'])(
  'has no server error for %j in an uploaded invoice',
  async (text) => {
    const { venue, invoice } = await createTestSale(testContext);
    const xml = createInvoiceXml(invoice).replaceAll(invoice.invoiceNumber, `FE${text}1`);

    const response = await postInvoiceFiles(venue, { [`invoice${text}.xml`]: xml });

    expect(response.status).toBeLessThan(500);
  },
);
