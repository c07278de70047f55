import { expect, it } from 'vitest';
import { readConfig } from './config';

it('names each variable that is missing', () => {
  expect(() => readConfig({})).toThrow(
    /DATABASE_URL: is required.*PAYMENT_GATEWAY_URL: is required/,
  );
});

it('treats an empty variable as missing', () => {
  expect(() => readConfig({ PAYMENT_GATEWAY_WEBHOOK_SECRET: '' })).toThrow(
    'PAYMENT_GATEWAY_WEBHOOK_SECRET: is required',
  );
});

it('names a variable that is invalid', () => {
  expect(() => readConfig({ DATABASE_URL: 'localhost' })).toThrow(
    'DATABASE_URL: must start with postgres://',
  );
});

it.each(['true', '10.0.0.1, proxy', '0.0.0.0/0'])('refuses TRUSTED_PROXIES=%s', (value) => {
  expect(() => readConfig({ TRUSTED_PROXIES: value })).toThrow(
    'TRUSTED_PROXIES: must be IP addresses or CIDR ranges',
  );
});
