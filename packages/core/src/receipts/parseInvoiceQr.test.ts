import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import invoiceQrCases from './invoiceQrCases.json';
import { parseInvoiceQr } from './parseInvoiceQr';

const CUFE = '0123456789abcdef'.repeat(6);

function parseWithCufe(fields) {
  return parseInvoiceQr(`${fields}\nCUFE: ${CUFE}`);
}

it.each(invoiceQrCases)('parses the payload $id', ({ raw, expected }) => {
  expect(parseInvoiceQr(raw)).toMatchObject(expected);
});

describe('the CUFE', () => {
  it.each([
    ['in groups', CUFE.replace(/.{8}/g, '$& ')],
    ['over two lines', `${CUFE.slice(0, 50)}\r\n${CUFE.slice(50)}`],
    ['over two lines after its label', `CUFE: ${CUFE.slice(0, 50)}\n${CUFE.slice(50)}`],
    ['without a label after other fields', `ValFacImp: 100.00\n${CUFE}`],
    ['only in the URL', `CUFE:\nhttps://catalogo-vpfe.dian.gov.co/d?documentkey=${CUFE}`],
    ['beside the digest of an unknown key', `CUFE: ${CUFE}\nFirma: ${'a'.repeat(96)}`],
  ])('is read %s', (_layout, raw) => {
    expect(parseInvoiceQr(raw)).toMatchObject({ cufe: CUFE });
  });

  it('is not completed with the first letter of the next key', () => {
    expect(parseInvoiceQr(`CUFE: ${CUFE.slice(1)}\nFirma: x`)).toEqual({ error: 'invalid_cufe' });
  });
});

it.each([
  ['85500', 85_500],
  ['$ 85.500', 85_500],
  ['85500.000000', 85_500],
  ["1'285.500,99", 1_285_500],
  ['1 285 500,99', 1_285_500],
  ['85,500.000', 85_500],
  ['85.500,000', 85_500],
  ['1.25E7', 12_500_000],
  ['0.000', 0],
  ['85.50.0', null],
  ['9'.repeat(30), null],
])('reads the total %s as %s', (text, totalCop) => {
  expect(parseWithCufe(`ValTolFac: ${text}`)).toMatchObject({ totalCop });
});

it.each([
  ['FecFac: 2027-01-0821:05:09-05:00', '2027-01-08T21:05:09-05:00'],
  ['FecFac: 2027-01-08T21:05:09.120', '2027-01-08T21:05:09-05:00'],
  ['FecFac: 8/1/2027 HorFac: 9:05 p. m.', '2027-01-08T21:05:00-05:00'],
  ['FecFac: 2027/01/08 HorFac: 12:05:09 AM', '2027-01-08T00:05:09-05:00'],
  ['FecFac: 2027-01-09 HorFac: 02:05:09Z', '2027-01-08T21:05:09-05:00'],
  ['FecFac: 20270108 HorFac: 210509-0500', '2027-01-08T21:05:09-05:00'],
  ['FecFac: 2027-01-08 HorFac: 25:05:09', null],
  ['FecFac: 2027-02-30 HorFac: 21:05:09', null],
])('reads %s as %s', (fields, issuedAt) => {
  expect(parseWithCufe(fields)).toMatchObject({ issuedAt });
});

it.each([
  ['900.123.456-8', '900123456'],
  ['9001234568', '900123456'],
  ['1,020,304,050', '1020304050'],
  ['ab-123456', 'AB123456'],
  ['CC 1020304050', '1020304050'],
  ['C.C. 1.020.304.050', '1020304050'],
  ['NIT: 900.123.456-8', '900123456'],
  ['CC123456', 'CC123456'],
  ['N/A', null],
])('reads the buyer %s as %s', (text, buyerId) => {
  expect(parseWithCufe(`DocAdq: ${text}`)).toMatchObject({ buyerId });
});

it('reads every combination of keys, spellings, order and separators', () => {
  const keysAndValues = [
    [['NumFac', 'NroFactura', 'NumDS'], ['FE1042']],
    [
      ['FecFac', 'FechaFactura', 'FecDE', 'FECDS'],
      ['2027-01-08', '20270108', '08/01/2027'],
    ],
    [
      ['HorFac', 'HorDS', 'horde'],
      ['21:05:09-05:00', '21:05:09'],
    ],
    [
      ['NitFac', 'NitFacturador', 'NumEmisor'],
      ['900123456', '900.123.456-8', '900123456-8'],
    ],
    [
      ['DocAdq', 'NITAdquiriente', 'NitAdquirente'],
      ['1020304050', '1.020.304.050'],
    ],
    [['ValFac', 'ValDE'], ['100000.00']],
    [
      ['ValTolFac', 'ValTotal', 'ValFacIm', 'ValorTotalFactura', 'ValTolDS'],
      ['118000', '118000.75', '118000,75', '118.000', '118.000,75', '118,000.75'],
    ],
    [
      ['CUFE', 'CUDE', 'CUFE/CUDE'],
      [CUFE, CUFE.toUpperCase()],
    ],
    [
      ['QRCode', 'URL'],
      [`https://catalogo-vpfe.dian.gov.co/document/searchqr?documentkey=${CUFE}`],
    ],
  ];
  const fieldsArbitrary = fc
    .tuple(
      ...keysAndValues.map(([keys, values]) =>
        fc.tuple(fc.constantFrom(...keys), fc.constantFrom(...values)),
      ),
    )
    .chain((fields) => fc.shuffledSubarray(fields, { minLength: fields.length }));
  const operatorArbitrary = fc.constantFrom(':', ': ', ':\n', '=', ' = ');
  const separatorArbitrary = fc.constantFrom('', ' ', '\n', '\r\n\t', ',', ', ', ';', '|', '&');

  fc.assert(
    fc.property(
      fieldsArbitrary,
      operatorArbitrary,
      separatorArbitrary,
      (fields, operator, separator) => {
        const raw = fields.map((field) => field.join(operator)).join(separator);

        expect(parseInvoiceQr(raw)).toMatchObject({
          cufe: CUFE,
          invoiceNumber: 'FE1042',
          issuerTaxId: '900123456',
          buyerId: '1020304050',
          issuedAt: '2027-01-08T21:05:09-05:00',
          totalCop: 118_000,
        });
      },
    ),
    { seed: 7, numRuns: 2_000 },
  );
});

it('returns an error or valid fields for any mutation of a payload', () => {
  const editArbitrary = fc.record({
    index: fc.nat(500),
    deleteCount: fc.nat(12),
    text: fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9:=.,+TZE -]{0,8}$/)),
  });

  fc.assert(
    fc.property(fc.constantFrom(...invoiceQrCases), fc.array(editArbitrary), ({ raw }, edits) => {
      const characters = [...raw];
      edits.forEach(({ index, deleteCount, text }) => characters.splice(index, deleteCount, text));

      const { cufe = CUFE, totalCop, issuedAt } = parseInvoiceQr(characters.join(''));

      expect(cufe).toMatch(/^[0-9a-f]{96}$/);
      expect(totalCop ?? 0).toSatisfy(Number.isSafeInteger);
      expect(new Date(issuedAt ?? 0).getTime()).not.toBeNaN();
    }),
    { seed: 7, numRuns: 5_000 },
  );
});

// A quadratic parser would need minutes for these inputs and exceed the test's timeout.
it.each([' ', '1', '1.000', 'a ', 'CUFE ', 'DocAdq:', 'https:', `${'a'.repeat(31)}x`])(
  'terminates when each field is 100,000 characters of %j',
  (unit) => {
    const value = unit.repeat(100_000 / unit.length);
    const keys = ['NumFac', 'FecFac', 'HorFac', 'DocAdq', 'ValTolFac', 'URL', 'CUFE'];

    const result = parseInvoiceQr(keys.map((key) => `${key}:${value}!`).join('\n'));

    expect(result).toHaveProperty('error');
  },
);
