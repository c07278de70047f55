import { invoiceBreakdownSchema } from '@cocuyo/core/schemas';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createInvoiceXml } from '../../../../../../dev/server/receipts/createInvoiceXml';
import { InvoiceFileError } from './InvoiceFileError';
import { parseInvoiceXml } from './parseInvoiceXml';

const INVOICE = {
  cufe: 'ab'.repeat(48),
  invoiceNumber: 'FE1042',
  issuedAt: new Date('2027-01-08T23:15:00-05:00'),
  issuerTaxId: '900123456',
  buyerId: '1020304050',
  totalCop: 118_000,
};
const INVOICE_XML = createInvoiceXml(INVOICE);
const ATTACHED_XML = createInvoiceXml({ ...INVOICE, responseCode: '02' });

/** Returns the parsed invoice or the `InvoiceFileError`. Any other error fails the test. */
function parseContent(content) {
  try {
    return parseInvoiceXml(Buffer.from(content));
  } catch (error) {
    if (error instanceof InvoiceFileError) {
      return error;
    }
    throw error;
  }
}

it('reads the parties, total, lines, tax and tip of an invoice', () => {
  expect(parseContent(INVOICE_XML)).toEqual({
    ...INVOICE,
    documentType: 'Invoice',
    creditedCufe: null,
    currency: 'COP',
    taxStatus: 'received',
    isTestEnvironment: false,
    breakdown: {
      lines: [
        { description: 'Cóctel de lulo y viche', quantity: 2, totalCop: 60_000 },
        { description: 'Marranitas para compartir', quantity: 1, totalCop: 40_000 },
      ],
      taxes: [{ name: 'INC', percent: 8, amountCop: 8_000 }],
      tipCop: 10_000,
      otherChargesCop: 0,
      discountCop: 0,
    },
  });
});

it('reads the invoice that a credit note corrects', () => {
  const creditedCufe = 'cd'.repeat(48);

  expect(parseContent(createInvoiceXml({ ...INVOICE, creditedCufe }))).toMatchObject({
    documentType: 'CreditNote',
    creditedCufe,
  });
});

it('reads three decimal places as a fraction of a peso', () => {
  expect(parseContent(INVOICE_XML.replace('118000.00', '118.000')).totalCop).toBe(118);
});

it('keeps the leading zeros of a buyer ID', () => {
  expect(parseContent(createInvoiceXml({ ...INVOICE, buyerId: '0012345' })).buyerId).toBe(
    '0012345',
  );
});

it.each([
  ['Propina voluntaria', 'Servicio a domicilio', { tipCop: 0, otherChargesCop: 10_000 }],
  ['>true<', '>false<', { tipCop: 0, discountCop: 10_000 }],
])('classifies an adjustment in which %s is %s', (original, replacement, expected) => {
  const { breakdown } = parseContent(INVOICE_XML.replace(original, replacement));

  expect(breakdown).toMatchObject(expected);
});

describe("DIAN's response", () => {
  it.each([
    ['02', 'accepted'],
    ['04', 'rejected'],
  ])('with the code %s gives the status %s', (responseCode, taxStatus) => {
    expect(parseContent(createInvoiceXml({ ...INVOICE, responseCode })).taxStatus).toBe(taxStatus);
  });

  it('accepts an invoice despite a notification', () => {
    const notification =
      '<cac:LineResponse><cac:Response><cbc:ResponseCode>04</cbc:ResponseCode></cac:Response></cac:LineResponse>';
    const xml = ATTACHED_XML.replace('</cac:DocumentResponse>', `${notification}$&`);

    expect(parseContent(xml).taxStatus).toBe('accepted');
  });

  it('is ignored if it concerns another CUFE', () => {
    const xml = ATTACHED_XML.replace(INVOICE.cufe, 'cd'.repeat(48));

    expect(parseContent(xml).taxStatus).toBe('received');
  });
});

it.each([
  ['byte order marks', ATTACHED_XML.replaceAll('<?xml', '\ufeff<?xml')],
  ['CRLF line ends', ATTACHED_XML.replaceAll('\n', '\r\n')],
  ['CR line ends', ATTACHED_XML.replaceAll('\n', '\r')],
  ['leading blank lines', ATTACHED_XML.replaceAll('<?xml', '\n\n<?xml')],
  ['other namespace prefixes', ATTACHED_XML.replace(/\bcbc\b/g, 'ns2').replace(/\bcac\b/g, 'a')],
  [
    'prefixed root elements',
    ATTACHED_XML.replace(/<(\/?)(?=[A-Z])/g, '<$1fe:').replaceAll('xmlns=', 'xmlns:fe='),
  ],
  ['character references', ATTACHED_XML.replace('ó', '&#243;')],
  ['a comment inside a value', ATTACHED_XML.replace('118000.00', ' 118000.00 <!-- total -->')],
  [
    'escaped text instead of CDATA',
    ATTACHED_XML.replace(/<!\[CDATA\[(.*?)]]>/gs, (_, xml) => xml.replaceAll('<', '&lt;')),
  ],
])('gives the same result for a file saved with %s', (_variant, xml) => {
  expect(parseContent(xml)).toEqual({ ...parseContent(INVOICE_XML), taxStatus: 'accepted' });
});

it.each([
  ['a DOCTYPE', INVOICE_XML.replace('<Invoice', '<!DOCTYPE Invoice>$&'), 'doctype_not_allowed'],
  [
    'an embedded DOCTYPE',
    ATTACHED_XML.replace('<Invoice', '<!DOCTYPE Invoice [<!ENTITY a "b">]>$&'),
    'doctype_not_allowed',
  ],
  ['a truncated file', INVOICE_XML.slice(0, -200), 'invalid_xml'],
  ['an empty file', '', 'invalid_xml'],
  ['Latin-1 text', Buffer.from(INVOICE_XML, 'latin1'), 'invalid_xml'],
  ['1,000 nested elements', '<a>'.repeat(1_000) + '</a>'.repeat(1_000), 'invalid_xml'],
  ['a debit note', '<DebitNote/>', 'unsupported_document'],
  ['a support document', INVOICE_XML.replace('>01<', '>05<'), 'unsupported_document'],
  ['a negative total', INVOICE_XML.replace('118000.00', '-5'), 'invalid_field'],
  ['a total of 30 digits', INVOICE_XML.replace('118000.00', '9'.repeat(30)), 'invalid_field'],
  ['a short CUFE', INVOICE_XML.replace('abab', ''), 'invalid_field'],
  ['an impossible date', INVOICE_XML.replace('2027-01-08', '2027-02-30'), 'invalid_field'],
])('refuses %s', (_problem, content, code) => {
  expect(parseContent(content).code).toBe(code);
});

it('names the element and value of an invalid field', () => {
  expect(parseContent(INVOICE_XML.replace('118000.00', '118.000,00')).message).toBe(
    'LegalMonetaryTotal/PayableAmount must be a decimal between 0 and 1000000000, received "118.000,00"',
  );
});

it('returns a file error or a valid invoice for any mutation of a file', () => {
  const markupArbitrary = fc.constantFrom(
    ...['<', '>', '&', '"', ']]>', '<![CDATA[', '<!--', '<?', '&#0;', '&#xD800;'],
    ...['<a/>', '<__proto__/>', '<constructor>x</constructor>'],
  );
  const editArbitrary = fc.record({
    index: fc.nat(ATTACHED_XML.length),
    deleteCount: fc.nat(3),
    text: fc.oneof(markupArbitrary, fc.string({ unit: 'binary', maxLength: 4 })),
  });

  fc.assert(
    fc.property(fc.array(editArbitrary, { minLength: 1, maxLength: 3 }), (edits) => {
      const characters = [...ATTACHED_XML];
      edits.forEach(({ index, deleteCount, text }) => characters.splice(index, deleteCount, text));

      const result = parseContent(characters.join(''));

      const isValid = invoiceBreakdownSchema.safeParse(result.breakdown).success;
      expect(result instanceof InvoiceFileError || isValid).toBe(true);
    }),
    { seed: 7, numRuns: 1_500, unbiased: true },
  );
});

// A quadratic parser would need minutes for these inputs and exceed the test's timeout.
it.each([' ', '<', '&', '&amp;', '<a>', '<a/>', '<!--', '<![CDATA[', ' a="b"', 'a='])(
  'terminates on 300,000 characters of %j as content or in a tag',
  (unit) => {
    const text = unit.repeat(300_000 / unit.length);

    expect(parseContent(`<Invoice>${text}</Invoice>`)).toBeInstanceOf(InvoiceFileError);
    expect(parseContent(`<Invoice ${text}></Invoice>`)).toBeInstanceOf(InvoiceFileError);
  },
);
