import {
  type AdmissionContext,
  type DoorScanRequest,
  type DoorScanResult,
  findScanRejection,
  parseRotatingCode,
} from '@cocuyo/core';
import { runPipeline } from '../../database/runPipeline';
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

async function decideScan(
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
  return { rejectionCode, ticket };
}

export function scanTicket(
  { database, clock }: Dependencies,
  { actor, headers, body }: IdempotentRequest<DoorScanRequest>,
): Promise<DoorScanResult> {
  const context = createScanContext(actor, clock.getNow());
  const request = toScanRequest(actor, headers['idempotency-key'], body.payload);

  return runIdempotently(database, request, {
    async execute(transaction, scanId) {
      const decision = await decideScan(transaction, body.payload, context);
      if (decision.rejectionCode !== null || !decision.ticket) {
        return recordScan(transaction, scanId, decision, context);
      }
      const ticket = { ...decision.ticket, usedAt: context.now };
      const [, result] = await runPipeline(transaction, () => [
        admitTicket(transaction, ticket, context.now),
        recordScan(transaction, scanId, { rejectionCode: null, ticket }, context),
      ]);
      return result;
    },
    replay: getScanResult,
  });
}
