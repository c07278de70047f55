import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatRotatingCode, getTimeStep, parseRotatingCode } from './rotatingCode';

it('advances the time step every 30 seconds', () => {
  expect([29_999, 30_000].map((epochMs) => getTimeStep(new Date(epochMs)))).toEqual([0, 1]);
});

it('parses every code that it formats', () => {
  const codeArbitrary = fc.record({
    itemId: fc.uuid(),
    timeStep: fc.nat(),
    signature: fc.stringMatching(/^[0-9a-f]{64}$/),
  });

  fc.assert(
    fc.property(codeArbitrary, (code) => {
      expect(parseRotatingCode(formatRotatingCode(code))).toEqual(code);
    }),
    { seed: 1 },
  );
});

it.each(['', 'https://example.com', 'a.1.b'])('returns null for %j', (payload) => {
  expect(parseRotatingCode(payload)).toBeNull();
});
