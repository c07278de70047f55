import {
  type AdmissionContext,
  type DoorScanRequest,
  type DoorScanResult,
  findScanRejection,
  parseRotatingCode,
} from '@cocuyo/core';
import type { Transaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { type IdempotentRequest, runIdempotently } from '../idempotency/runIdempotently';
import { verifyCodeSignature } from '../tickets/qrSecrets';
import { admitTicket } from './admitTicket';
import { lockDoorTicket } from './doorTicket';
import {
  createScanContext,
  getScanResult,
  recordScan,
  type ScanDecision,
  toScanRequest,
} from './scanRecords';

async function admitByPayload(
  transaction: Transaction,
  payload: string,
  context: AdmissionContext,
): Promise<ScanDecision> {
  const code = parseRotatingCode(payload);
  if (!code) {
    return { rejectionCode: 'malformed_code' };
  }
  const ticket = await lockDoorTicket(transaction, code.itemId);
  if (!ticket) {
    return { rejectionCode: 'unknown_ticket' };
  }

  const isSignatureValid = verifyCodeSignature(ticket.qrSecret, code);
  const rejectionCode = findScanRejection(ticket, { ...code, isSignatureValid }, context);
  if (rejectionCode !== null) {
    return { rejectionCode, ticket };
  }

  await admitTicket(transaction, ticket, context.now);
  return { rejectionCode: null, ticket: { ...ticket, usedAt: context.now } };
}

export function scanTicket(
  { database, clock }: Dependencies,
  { actor, headers, body }: IdempotentRequest<DoorScanRequest>,
): Promise<DoorScanResult> {
  const context = createScanContext(actor, clock.getNow());
  const request = toScanRequest(actor, headers['idempotency-key'], body.payload);

  return runIdempotently(database, request, {
    async execute(transaction, scanId) {
      const decision = await admitByPayload(transaction, body.payload, context);
      return recordScan(transaction, scanId, decision, context);
    },
    replay: getScanResult,
  });
}
