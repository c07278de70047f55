import { describe, expect, it } from 'vitest';
import { parseEmail, parsePhone } from './contact';

describe('parseEmail', () => {
  it('ignores case and surrounding spaces', () => {
    expect(parseEmail(' Guest@Example.com ')).toBe('guest@example.com');
  });

  it.each(['guest', 'guest@example', 'a@example.com\nBcc: b@example.com', 'a,b@example.com'])(
    'rejects %j',
    (text) => {
      expect(parseEmail(text)).toBeNull();
    },
  );
});

describe('parsePhone', () => {
  it.each([
    '300 123 4567',
    '+573001234567',
    '57 300 1234567',
    '(300) 123-4567',
    '(+57) 300 123 4567',
    '\u202a+57 300 1234567\u202c',
  ])('reads %j as a Colombian number', (text) => {
    expect(parsePhone(text)).toBe('+573001234567');
  });

  it("keeps a visitor's country code", () => {
    expect(parsePhone('+34 612 34 56 78')).toBe('+34612345678');
  });

  it.each(['', '12345', '3001234567@example'])('rejects %j', (text) => {
    expect(parsePhone(text)).toBeNull();
  });
});
