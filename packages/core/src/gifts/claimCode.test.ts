import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CLAIM_CODE_ALPHABET, formatClaimCode, parseClaimCode } from './claimCode';

describe('parseClaimCode', () => {
  it.each([
    '7K3M0-9XW1B',
    ' 7k3m0 9xw1b\n',
    '7K3MO–9XWlB.',
    'Te envié un regalo: https://api.example.com/g/7K3M09XW1B ¡Nos vemos!',
  ])('reads %j', (text) => {
    expect(parseClaimCode(text)).toBe('7K3M09XW1B');
  });

  it.each(['', '7K3M0-9XW1', '7K3M0-9XW1BB', '<b>7K3</b>'])('rejects %j', (text) => {
    expect(parseClaimCode(text)).toBeNull();
  });

  it('reads back any formatted code in lowercase', () => {
    const unit = fc.constantFrom(...CLAIM_CODE_ALPHABET);

    fc.assert(
      fc.property(fc.string({ unit, minLength: 10, maxLength: 10 }), (claimCode) => {
        expect(parseClaimCode(formatClaimCode(claimCode).toLowerCase())).toBe(claimCode);
      }),
      { seed: 1 },
    );
  });
});
