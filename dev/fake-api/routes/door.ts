import {
  createScanResult,
  type DoorScanResult,
  findScanRejection,
  getCodeId,
  parseRotatingCode,
} from '@cocuyo/core';
import { doorScanRequestSchema, doorScanResultSchema } from '@cocuyo/core/schemas';
import { verifyCodeSignature } from '@cocuyo/server/modules/tickets/qrSecrets';
import type { FakeRoutePlugin } from '../dependencies';
import { getRecord, type UserRecord } from '../FakeStore';
import { runIdempotently } from '../runIdempotently';

export const doorRoutes: FakeRoutePlugin = async (server, { store, clock }) => {
  function scanTicket(staff: UserRecord, payload: string): DoorScanResult {
    const code = parseRotatingCode(payload);
    if (!code) {
      return createScanResult('malformed_code');
    }
    const ticket = store.tickets.find(({ id }) => id === code.itemId);
    if (!ticket) {
      return createScanResult('unknown_ticket');
    }

    const context = { staffVenueId: staff.staffVenueId ?? '', now: clock.getNow() };
    const isSignatureValid = verifyCodeSignature(ticket.qrSecret, code);
    const rejectionCode = findScanRejection(ticket, { ...code, isSignatureValid }, context);
    if (rejectionCode === null) {
      ticket.status = 'used';
      ticket.usedAt = context.now.toISOString();
      ticket.creditRemainingCop = ticket.creditCop;
    }
    return createScanResult(rejectionCode, {
      ...ticket,
      holderName: getRecord(store.users, ticket.ownerId).name,
      eventTitle: ticket.event.title,
      startsAt: ticket.event.startsAt,
    });
  }

  server.post(
    '/door/scan',
    {
      config: { access: ['staff', 'manager'] },
      schema: { body: doorScanRequestSchema, response: { 200: doorScanResultSchema } },
    },
    ({ fakeUser, headers, url, body: { payload } }) => {
      // A retry may carry a later rotation of the same code.
      const scanRequest = { fakeUser, headers, url, body: getCodeId(payload) };
      return runIdempotently(store, scanRequest, () => scanTicket(fakeUser, payload));
    },
  );
};
