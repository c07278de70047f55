import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatRotatingCode } from '../common/rotatingCode';
import { formatBillCode, formatPaymentCode, formatVoucherCode, parseVenueCode } from './venueCode';

const ID = '019b9b1e-5c3a-7d4e-8f60-123456789abc';

it('tells the four kinds of code apart for any id', () => {
  fc.assert(
    fc.property(fc.uuid(), fc.nat(), (id, timeStep) => {
      const code = { itemId: id, timeStep, signature: 'a'.repeat(64) };
      const rotatingPayload = formatRotatingCode(code);

      expect(parseVenueCode(formatBillCode(id))).toEqual({ kind: 'bill', id });
      expect(parseVenueCode(formatPaymentCode(id))).toEqual({ kind: 'payment', id });
      expect(parseVenueCode(formatVoucherCode(rotatingPayload))).toEqual({ kind: 'voucher', code });
      expect(parseVenueCode(rotatingPayload)).toEqual({ kind: 'ticket', code });
    }),
    { seed: 1 },
  );
});

it('ignores surrounding whitespace', () => {
  expect(parseVenueCode(` cocuyo://bills/${ID}\n`)).toEqual({ kind: 'bill', id: ID });
});

it.each([
  '',
  ID,
  'cocuyo://bills/',
  `cocuyo://bills/${ID}/cancel`,
  `cocuyo-voucher:${ID}`,
  'https://example.com/menu',
])('returns null for "%s"', (payload) => {
  expect(parseVenueCode(payload)).toBeNull();
});
