import { createHmac, timingSafeEqual } from 'node:crypto';

/** Returns the lowercase hex HMAC-SHA256 of `message`. */
export function signHmac(key: Buffer | string, message: string): string {
  return createHmac('sha256', key).update(message).digest('hex');
}

/** Compares `signature` with the HMAC-SHA256 of `message` in constant time. */
export function verifyHmac(key: Buffer | string, message: string, signature: string): boolean {
  const expected = Buffer.from(signHmac(key, message));
  const received = Buffer.from(signature);
  return expected.length === received.length && timingSafeEqual(expected, received);
}
