import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

export interface Crypto {
  createUuid(): string;
  digestSha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
}

export const crypto: Crypto = {
  createUuid: randomUUID,
  digestSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
};
