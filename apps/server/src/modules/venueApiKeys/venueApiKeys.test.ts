import { expect, it } from 'vitest';
import { createApiClient } from '../../../test/createApiClient';
import { findTablesContaining } from '../../../test/fixtures/accounts';
import {
  createInvoiceXml,
  createTestSale,
  insertIssuerVenue,
  postFiles,
} from '../../../test/fixtures/receipts';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

async function createApiKey(venue) {
  return (await venue.manager.post(`/manage/venues/${venue.id}/api-keys`, { name: 'Caja 1' })).body;
}

function postPointOfSaleUpload(token, invoice) {
  const files = { 'invoice.xml': createInvoiceXml(invoice) };
  return postFiles(createApiClient(testContext, token), '/pos/invoices', files);
}

it("uploads its venue's invoice", async () => {
  const { venue, invoice } = await createTestSale(testContext);
  const { key } = await createApiKey(venue);

  const { body } = await postPointOfSaleUpload(key, invoice);

  expect(body.results).toMatchObject([{ status: 'created' }]);
});

it("cannot upload another venue's invoice", async () => {
  const { invoice } = await createTestSale(testContext);
  const { key } = await createApiKey(await insertIssuerVenue(testContext));

  const { body } = await postPointOfSaleUpload(key, invoice);

  expect(body.results).toMatchObject([{ code: 'issuer_mismatch' }]);
});

it('is not accepted as a session', async () => {
  const venue = await insertIssuerVenue(testContext);
  const { key } = await createApiKey(venue);

  const response = await createApiClient(testContext, key).get(
    `/manage/venues/${venue.id}/api-keys`,
  );

  expect(response.status).toBe(401);
});

it("cannot be replaced by a manager's session", async () => {
  const { venue, invoice } = await createTestSale(testContext);

  expect((await postPointOfSaleUpload(venue.manager.token, invoice)).status).toBe(401);
});

it('is refused once revoked', async () => {
  const { venue, invoice } = await createTestSale(testContext);
  const { id, key } = await createApiKey(venue);

  await venue.manager.post(`/manage/api-keys/${id}/revoke`);

  expect((await postPointOfSaleUpload(key, invoice)).body.code).toBe('invalid_api_key');
});

it("cannot be revoked by another venue's manager", async () => {
  const { id } = await createApiKey(await insertIssuerVenue(testContext));
  const { manager } = await insertIssuerVenue(testContext);

  expect((await manager.post(`/manage/api-keys/${id}/revoke`)).status).toBe(403);
});

it('is stored only as a hash', async () => {
  const { key } = await createApiKey(await insertIssuerVenue(testContext));

  expect(await findTablesContaining(testContext, key)).toEqual([]);
});

it('is listed with only its last four characters and its last use', async () => {
  const { venue, invoice } = await createTestSale(testContext);
  const { key, ...apiKey } = await createApiKey(venue);
  await postPointOfSaleUpload(key, invoice);

  const { body } = await venue.manager.get(`/manage/venues/${venue.id}/api-keys`);

  const lastUsedAt = testContext.clock.getNow().toISOString();
  expect(body.items).toEqual([{ ...apiKey, keySuffix: key.slice(-4), lastUsedAt }]);
});
