import { generateKeyPairSync } from 'node:crypto';
import { expect, it } from 'vitest';
import { configureIdentityProviders } from './configureIdentityProviders';

const APPLE_IDS = { APPLE_CLIENT_ID: 'co.cocuyo.app', APPLE_TEAM_ID: 'TEAM', APPLE_KEY_ID: 'KEY' };

it('enables only the providers that have variables', () => {
  const providers = configureIdentityProviders({ GOOGLE_CLIENT_IDS: 'web, ios', APPLE_KEY_ID: '' });

  expect(Object.keys(providers)).toEqual(['google']);
});

it("accepts Apple's key on one line", () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });

  const providers = configureIdentityProviders({
    ...APPLE_IDS,
    APPLE_PRIVATE_KEY: pem.replaceAll('\n', '\\n'),
  });

  expect(Object.keys(providers)).toEqual(['apple']);
});

it('names the missing variable of a partly configured provider', () => {
  expect(() => configureIdentityProviders(APPLE_IDS)).toThrow('APPLE_PRIVATE_KEY: is required');
});

it('names a key that cannot be read', () => {
  expect(() => configureIdentityProviders({ ...APPLE_IDS, APPLE_PRIVATE_KEY: 'key.p8' })).toThrow(
    'APPLE_PRIVATE_KEY: must be the text of a .p8 key file',
  );
});
