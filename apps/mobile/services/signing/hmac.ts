import type { Crypto } from '../device/crypto';

const BLOCK_SIZE = 64;
const INNER_PAD = 0x36;
const OUTER_PAD = 0x5c;

function decodeHex(hex: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16));
}

function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Returns the hex SHA-256 of `text`. */
export async function calculateSha256(
  crypto: Pick<Crypto, 'digestSha256'>,
  text: string,
): Promise<string> {
  return encodeHex(new Uint8Array(await crypto.digestSha256(new TextEncoder().encode(text))));
}

/** Returns the hex HMAC-SHA256 (RFC 2104) of `message`. expo-crypto provides only digests. */
export async function calculateHmacSha256(
  crypto: Pick<Crypto, 'digestSha256'>,
  keyHex: string,
  message: Uint8Array,
): Promise<string> {
  async function digestBytes(bytes: Iterable<number>): Promise<Uint8Array> {
    return new Uint8Array(await crypto.digestSha256(Uint8Array.from(bytes)));
  }

  const key = decodeHex(keyHex);
  const keyBlock = new Uint8Array(BLOCK_SIZE);
  keyBlock.set(key.length > BLOCK_SIZE ? await digestBytes(key) : key);

  const innerHash = await digestBytes([...keyBlock.map((byte) => byte ^ INNER_PAD), ...message]);
  return encodeHex(await digestBytes([...keyBlock.map((byte) => byte ^ OUTER_PAD), ...innerHash]));
}

/** Returns the signature of a rotating code. */
export function signTimeStep(
  crypto: Pick<Crypto, 'digestSha256'>,
  qrSecret: string,
  timeStep: number,
): Promise<string> {
  return calculateHmacSha256(crypto, qrSecret, new TextEncoder().encode(String(timeStep)));
}
