import { expect, it } from 'vitest';
import { formatStatementCsv } from './formatStatementCsv';

const AMOUNTS = {
  ticketsCop: 1_200_000,
  paymentsCop: 85_500,
  vouchersCop: 0,
  receiptCoinsCop: -1_000,
  commissionCop: -128_550,
  payoutsCop: -50_000,
};
const STATEMENT = {
  from: '2027-01-01',
  to: '2027-01-31',
  openingOwedCop: 50_000,
  lines: [{ ...AMOUNTS, businessDate: '2027-01-08', owedCop: 1_155_950 }],
  totals: AMOUNTS,
  closingOwedCop: 1_155_950,
};

function formatCsv(name) {
  return formatStatementCsv({ name, taxId: '900123456' }, STATEMENT, 'es');
}

it('writes a byte order mark, semicolons, and negative amounts as plain numbers', () => {
  expect(formatCsv('Fogón').split('\r\n')).toEqual([
    '\ufeffSitio;Fogón',
    'NIT;900.123.456-8',
    'Desde;2027-01-01',
    'Hasta;2027-01-31',
    'Saldo inicial;50000',
    'Saldo final;1155950',
    '',
    'Noche;Boletas;Pagos;Bonos;Monedas de facturas;Comisión;Giros;Saldo',
    '2027-01-08;1200000;85500;0;-1000;-128550;-50000;1155950',
    'Total;1200000;85500;0;-1000;-128550;-50000;1155950',
    '',
  ]);
});

it.each(['=1+1', '+57 Bar', '-1+1', '@SUM(A1)'])('keeps the venue name %s as text', (name) => {
  expect(formatCsv(name)).toContain(`Sitio;'${name}\r\n`);
});

it.each(['Bar;=1+1', 'Bar\n=1+1'])('keeps the venue name %j in one cell', (name) => {
  expect(formatCsv(name)).toContain(`Sitio;"${name}"\r\n`);
});
