import {
  createScanResult,
  type DoorScanResult,
  type DoorTicketSummary,
  findScanRejection,
  type OfflineScan,
  parseRotatingCode,
  type RotatingCode,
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

async function findSigningSecret(
  crypto: Pick<Crypto, 'digestSha256'>,
  ticket: LocalTicket | undefined,
  code: RotatingCode,
): Promise<string | undefined> {
  const secrets = ticket ? [ticket.qrSecret, ...ticket.revokedQrSecrets] : [];
  for (const secret of secrets) {
    if ((await signTimeStep(crypto, secret, code.timeStep)) === code.signature) return secret;
  }
  return undefined;
}

/**
 * Decides a scan from the manifest, and queues an admission before it resolves. The result is
 * `null` if the manifest lacks the code's secret, as after a recent purchase or gift.
 */
export async function decideOffline(
  crypto: Pick<Crypto, 'digestSha256'>,
  { venueId, manifest, queuedScans, unconfirmedKeys }: DoorData,
  scan: OfflineScan,
): Promise<DoorScanResult | null> {
  const code = parseRotatingCode(scan.payload);
  if (!code) return createScanResult('malformed_code');

  const signingSecret = await findSigningSecret(crypto, manifest.findTicket(code.itemId), code);
  // Read after the `await`, so that nothing can change the ticket between its check and admission.
  const ticket = manifest.findTicket(code.itemId);
  if (!ticket || !signingSecret) return null;

  const rejectionCode = findScanRejection(
    ticket,
    { timeStep: code.timeStep, isSignatureValid: signingSecret === ticket.qrSecret },
    { staffVenueId: venueId, now: new Date(scan.scannedAt) },
  );
  if (rejectionCode) return createScanResult(rejectionCode, toTicketSummary(ticket));

  queuedScans.set(ticket.id, scan);
  unconfirmedKeys.delete(ticket.id);
  manifest.markUsed(ticket.id, scan.scannedAt);
  return createScanResult(null, toTicketSummary({ ...ticket, usedAt: scan.scannedAt }));
}
