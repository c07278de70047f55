import {
  createScanResult,
  type DoorScanResult,
  type DoorTicketSummary,
  findScanRejection,
  type OfflineScan,
  parseRotatingCode,
} from '@cocuyo/core';
import type { Crypto } from '../device/crypto';
import { signTimeStep } from '../signing/hmac';
import type { LocalTicket } from './DoorManifest';
import type { DoorData } from './doorStorage';

function toTicketSummary({ event, ...ticket }: LocalTicket): DoorTicketSummary {
  return {
    id: ticket.id,
    holderName: ticket.holderName,
    ticketTypeName: event.ticketTypeNames[ticket.ticketTypeId] ?? '',
    eventTitle: event.title,
    startsAt: event.startsAt,
    creditCop: ticket.creditCop,
    usedAt: ticket.usedAt,
  };
}

/**
 * Decides a scan from the manifest, and queues an admission before it resolves. The result is
 * `null` for a ticket that is not in the manifest.
 */
export async function decideOffline(
  crypto: Pick<Crypto, 'digestSha256'>,
  { venueId, manifest, queuedScans, unconfirmedKeys }: DoorData,
  scan: OfflineScan,
): Promise<DoorScanResult | null> {
  const code = parseRotatingCode(scan.payload);
  if (!code) return createScanResult('malformed_code');

  const qrSecret = manifest.findTicket(code.itemId)?.qrSecret;
  const expectedSignature = qrSecret && (await signTimeStep(crypto, qrSecret, code.timeStep));
  // Read after the `await`, so that nothing can change the ticket between its check and admission.
  const ticket = manifest.findTicket(code.itemId);
  if (!ticket || !expectedSignature) return null;

  const rejectionCode = findScanRejection(
    ticket,
    { timeStep: code.timeStep, isSignatureValid: code.signature === expectedSignature },
    { staffVenueId: venueId, now: new Date(scan.scannedAt) },
  );
  if (rejectionCode) return createScanResult(rejectionCode, toTicketSummary(ticket));

  queuedScans.set(ticket.id, scan);
  unconfirmedKeys.delete(ticket.id);
  manifest.markUsed(ticket.id, scan.scannedAt);
  return createScanResult(null, toTicketSummary({ ...ticket, usedAt: scan.scannedAt }));
}
