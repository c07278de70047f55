import { MEGABYTE } from '@cocuyo/core';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import {
  claimInvoice,
  createInvoiceXml,
  createTestSale,
  insertIssuerVenue,
  postFiles,
  postInvoiceFiles,
  uploadInvoice,
} from '../../../test/fixtures/receipts';
import { getTransfers } from '../../../test/fixtures/wallets';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

function createZip(files) {
  const entries = Object.entries(files).map(([name, content]) => [name, Buffer.from(content)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}

/** Overwrites the uncompressed size in the central directory record of the archive's first entry. */
function setDeclaredSize(zip, byteCount) {
  zip.writeUInt32LE(byteCount, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

it('reports a result for each file', async () => {
  const { venue, invoice } = await createTestSale(testContext);

  const { body } = await postInvoiceFiles(venue, {
    'menú.txt': 'Ajiaco',
    'FE1042.xml': createInvoiceXml(invoice),
  });

  expect(body.results).toMatchObject([
    { fileName: 'menú.txt', status: 'failed', code: 'invalid_xml' },
    { fileName: 'FE1042.xml', status: 'created', cufe: invoice.cufe, totalCop: 100_000 },
  ]);
});

describe('a second upload', () => {
  it('posts nothing', async () => {
    const { venue, guest, invoice } = await createTestSale(testContext);
    await claimInvoice(guest, invoice);
    await uploadInvoice(venue, invoice);
    const expectedTransfers = await getTransfers(testContext, guest);

    expect(await uploadInvoice(venue, invoice)).toMatchObject({ status: 'unchanged' });
    expect(await getTransfers(testContext, guest)).toEqual(expectedTransfers);
  });

  it('at the same time stores the invoice once', async () => {
    const { venue, invoice } = await createTestSale(testContext);

    const results = await Promise.all([
      uploadInvoice(venue, invoice),
      uploadInvoice(venue, invoice),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['created', 'unchanged']);
  });

  it.each([
    [undefined, '02', 'updated'],
    ['04', '02', 'updated'],
    ['02', '04', 'unchanged'],
    ['02', undefined, 'unchanged'],
  ])("that changes DIAN's response from %s to %s is %s", async (firstCode, secondCode, status) => {
    const { venue, invoice } = await createTestSale(testContext);
    await uploadInvoice(venue, { ...invoice, responseCode: firstCode });

    const result = await uploadInvoice(venue, { ...invoice, responseCode: secondCode });

    expect(result.status).toBe(status);
  });

  it('with another total is refused', async () => {
    const { venue, invoice } = await createTestSale(testContext);
    await uploadInvoice(venue, invoice);

    const result = await uploadInvoice(venue, { ...invoice, totalCop: 900_000 });

    expect(result.code).toBe('cufe_conflict');
  });
});

describe('access', () => {
  it("refuses an invoice with another issuer's tax ID", async () => {
    const { venue, invoice } = await createTestSale(testContext, { issuerTaxId: '800111222' });

    expect(await uploadInvoice(venue, invoice)).toMatchObject({ code: 'issuer_mismatch' });
  });

  it("refuses another venue's manager", async () => {
    const venue = await insertIssuerVenue(testContext);
    const { manager } = await insertIssuerVenue(testContext);

    const response = await postFiles(manager, `/manage/venues/${venue.id}/invoices`, { a: '' });

    expect(response.status).toBe(403);
  });

  it('refuses a suspended venue', async () => {
    const venue = await insertIssuerVenue(testContext, { status: 'suspended' });

    expect((await postInvoiceFiles(venue, { 'invoice.xml': '' })).status).toBe(403);
  });
});

describe('a ZIP archive', () => {
  it('yields its XML and skips the PDF and macOS metadata', async () => {
    const { venue, invoice } = await createTestSale(testContext, { responseCode: '02' });
    const zip = createZip({
      'ad1.XML': createInvoiceXml(invoice),
      'ad1.pdf': '%PDF',
      '__MACOSX/._ad1.XML': 'metadata',
    });

    const { body } = await postInvoiceFiles(venue, { 'z1.zip': zip });

    expect(body.results).toMatchObject([{ fileName: 'z1.zip/ad1.XML', taxStatus: 'accepted' }]);
  });

  it('may contain other archives', async () => {
    const { venue, invoice } = await createTestSale(testContext);
    const zip = createZip({ 'z1.zip': createZip({ 'ad1.xml': createInvoiceXml(invoice) }) });

    const { body } = await postInvoiceFiles(venue, { 'enero.zip': zip });

    expect(body.results).toMatchObject([
      { fileName: 'enero.zip/z1.zip/ad1.xml', status: 'created' },
    ]);
  });

  const manyFiles = Array.from({ length: 1_001 }, (_, index) => [`${index}.xml`, '']);
  const largeXml = { 'a.xml': ' '.repeat(MEGABYTE + 1) };

  it.each([
    ['is truncated', 'invalid_zip', createZip({ 'a.xml': '<a/>' }).subarray(0, 40)],
    ['has no XML', 'empty_zip', createZip({ 'a.pdf': '%PDF' })],
    ['has an XML file above 1 MB', 'file_too_large', createZip(largeXml)],
    ['has 1,001 entries', 'zip_limit_exceeded', createZip(Object.fromEntries(manyFiles))],
    ['declares 41 MB', 'zip_limit_exceeded', setDeclaredSize(createZip(largeXml), 41 * MEGABYTE)],
    ['understates its size', 'invalid_zip', setDeclaredSize(createZip(largeXml), 10)],
    [
      'is nested three deep',
      'zip_limit_exceeded',
      createZip({ 'a.zip': createZip({ 'b.zip': createZip({ 'c.xml': '<a/>' }) }) }),
    ],
  ])('that %s fails with %s', async (_problem, code, zip) => {
    const venue = await insertIssuerVenue(testContext);

    const { body } = await postInvoiceFiles(venue, { 'upload.zip': zip });

    expect(body.results).toMatchObject([{ status: 'failed', code }]);
  });
});

describe('a request', () => {
  it('with 101 files is refused and stores none', async () => {
    const { venue, invoice } = await createTestSale(testContext);
    const files = Array.from({ length: 101 }, (_, index) => [index, createInvoiceXml(invoice)]);

    const response = await postInvoiceFiles(venue, Object.fromEntries(files));

    expect(response.status).toBe(413);
    expect(await uploadInvoice(venue, invoice)).toMatchObject({ status: 'created' });
  });

  it('above 20 MB is refused with the limits', async () => {
    const venue = await insertIssuerVenue(testContext);
    const content = Buffer.alloc(11 * MEGABYTE);

    const response = await postInvoiceFiles(venue, { 'a.zip': content, 'b.zip': content });

    expect(response).toMatchObject({
      status: 413,
      body: { error: expect.stringContaining('100 XML or ZIP files of at most 20 MB') },
    });
  });

  it('that is not multipart is refused', async () => {
    const venue = await insertIssuerVenue(testContext);

    const response = await venue.manager.post(`/manage/venues/${venue.id}/invoices`, {});

    expect(response).toMatchObject({ status: 400, body: { code: 'malformed_request' } });
  });
});
