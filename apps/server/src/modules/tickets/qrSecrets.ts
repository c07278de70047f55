import { randomBytes } from 'node:crypto';
import type { RotatingCode } from '@cocuyo/core';
import { verifyHmac } from '../../adapters/hmac';

export function generateQrSecret(): string {
  return randomBytes(32).toString('hex');
}

export function verifyCodeSignature(qrSecret: string, code: RotatingCode): boolean {
  return verifyHmac(Buffer.from(qrSecret, 'hex'), String(code.timeStep), code.signature);
}
