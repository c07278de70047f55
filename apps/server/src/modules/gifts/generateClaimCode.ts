import { randomInt } from 'node:crypto';
import { CLAIM_CODE_ALPHABET, CLAIM_CODE_LENGTH } from '@cocuyo/core';

export function generateClaimCode(): string {
  return Array.from({ length: CLAIM_CODE_LENGTH }, () =>
    CLAIM_CODE_ALPHABET.charAt(randomInt(CLAIM_CODE_ALPHABET.length)),
  ).join('');
}
