import { randomUUID } from 'node:crypto';
import {
  ApiError,
  calculateEarnedCoins,
  checkQrClaim,
  type ClaimReceiptRequest,
  getOfficialInvoiceUrl,
  readClaimedQr,
  type ReceiptDetail,
  toEpochMs,
} from '@cocuyo/core';
import {
  claimReceiptRequestSchema,
  claimReceiptResponseSchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  receiptDetailSchema,
  receiptSchema,
} from '@cocuyo/core/schemas';
import type { FakeDependencies, FakeRoutePlugin } from '../dependencies';
import { getRecord, selectPage, type UserRecord } from '../FakeStore';
import { runIdempotently } from '../runIdempotently';

/** No venue uploads invoices in the fake, so every claim is checked by its QR and stays pending. */
function claimReceipt(
  { store, clock }: FakeDependencies,
  user: UserRecord,
  request: ClaimReceiptRequest,
): ReceiptDetail {
  const qr = readClaimedQr(request);
  const claimedReceipt = store.receipts.find(({ cufe }) => cufe === qr.cufe);
  if (claimedReceipt) {
    throw new ApiError('already_claimed', {
      details: claimedReceipt.userId === user.id ? { receiptId: claimedReceipt.id } : undefined,
    });
  }

  const claimedAt = clock.getNow();
  const details = request.invoiceDetails ?? {};
  const issuerTaxId =
    qr.issuerTaxId ?? (details.venueId ? getRecord(store.venues, details.venueId).taxId : null);
  const issuer = store.venues.findLast(
    ({ taxId, status }) => taxId === issuerTaxId && status === 'active',
  );
  const claim = { qr, details, claimedAt, claimantIdNumber: user.idNumber, rejectedClaims: [] };
  const { venue, issueInterval, totalCop } = checkQrClaim(claim, issuerTaxId, issuer ?? null);

  const receipt: ReceiptDetail = {
    id: randomUUID(),
    userId: user.id,
    venueId: venue.id,
    venueName: venue.name,
    issuerTaxId: venue.taxId,
    cufe: qr.cufe,
    invoiceNumber: qr.invoiceNumber,
    issuedAt: issueInterval.latest.toISOString(),
    hasIssueTime: qr.issuedAt !== null,
    totalCop,
    creditedCop: 0,
    breakdown: null,
    taxStatus: 'unknown',
    claimStatus: 'pending',
    rejectionCode: null,
    coinsAwarded: calculateEarnedCoins(totalCop),
    claimedByScan: true,
    claimedAt: claimedAt.toISOString(),
    officialUrl: getOfficialInvoiceUrl(qr.cufe),
  };
  store.receipts.unshift(receipt);
  user.wallet.coins += receipt.coinsAwarded;
  user.wallet.pendingCoins += receipt.coinsAwarded;
  return receipt;
}

export const receiptRoutes: FakeRoutePlugin = async (server, dependencies) => {
  const { store } = dependencies;

  function listReceipts(user: UserRecord): ReceiptDetail[] {
    return store.receipts
      .filter(({ userId }) => userId === user.id)
      .sort((first, second) => toEpochMs(second.issuedAt) - toEpochMs(first.issuedAt));
  }

  server.post(
    '/receipts/claim',
    { schema: { body: claimReceiptRequestSchema, response: { 201: claimReceiptResponseSchema } } },
    async (request, reply) => {
      const receipt = runIdempotently(store, request, () =>
        claimReceipt(dependencies, request.fakeUser, request.body),
      );
      return reply.status(201).send({ coins: receipt.coinsAwarded, receipt });
    },
  );

  server.get(
    '/receipts',
    {
      schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(receiptSchema) } },
    },
    ({ fakeUser, query }) => selectPage(listReceipts(fakeUser), query),
  );

  server.get(
    '/receipts/:id',
    { schema: { params: idParamsSchema, response: { 200: receiptDetailSchema } } },
    ({ fakeUser, params }) => getRecord(listReceipts(fakeUser), params.id),
  );
};
