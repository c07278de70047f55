import type { CreatedVenueApiKey, Page, PageQuery, VenueApiKey } from '@cocuyo/core';
import { and, desc, eq } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { createPage, isBeforeIdCursor } from '../../database/pagination';
import { requireRow } from '../../database/requireRow';
import { runTransaction } from '../../database/runTransaction';
import type { Dependencies } from '../../dependencies';
import { type Actor, generateToken, hashToken } from '../accounts/sessions';
import { assertManagesVenue } from '../accounts/venueAccess';
import { recordAuditEntry } from '../auditLog/recordAuditEntry';
import { getManagedVenueRow } from '../venueManagement/managedVenues';
import { type VenueApiKeyRow, venueApiKeys } from './tables';

// A recognizable prefix lets secret scanners find a leaked key.
const KEY_PREFIX = 'cocuyo_pos_';
const KEY_SUFFIX_LENGTH = 4;

function toVenueApiKey({ keyHash, ...row }: VenueApiKeyRow): VenueApiKey {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    lastUsedAt: row.lastUsedAt?.toISOString() ?? null,
    revokedAt: row.revokedAt?.toISOString() ?? null,
  };
}

export async function createVenueApiKey(
  { database, clock }: Dependencies,
  actor: Actor,
  { venueId, name }: { venueId: string; name: string },
): Promise<CreatedVenueApiKey> {
  const venue = await getManagedVenueRow(database, actor, venueId);
  const key = KEY_PREFIX + generateToken();
  const keySuffix = key.slice(-KEY_SUFFIX_LENGTH);
  const createdAt = clock.getNow();

  return runTransaction(database, async (transaction) => {
    const row = requireRow(
      await transaction
        .insert(venueApiKeys)
        .values({ venueId: venue.id, name, keyHash: hashToken(key), keySuffix, createdAt })
        .returning(),
    );
    await recordAuditEntry(transaction, {
      actorId: actor.id,
      action: 'venue_api_key_created',
      venueId,
      targetId: row.id,
      createdAt,
    });
    return { ...toVenueApiKey(row), key };
  });
}

export async function listVenueApiKeys(
  executor: Executor,
  venueId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<VenueApiKey>> {
  const rows = await executor
    .select()
    .from(venueApiKeys)
    .where(and(eq(venueApiKeys.venueId, venueId), isBeforeIdCursor(venueApiKeys.id, cursor)))
    .orderBy(desc(venueApiKeys.id))
    .limit(limit + 1);
  return createPage(rows.map(toVenueApiKey), limit, (apiKey) => apiKey.id);
}

export function revokeVenueApiKey(
  { database, clock }: Dependencies,
  actor: Actor,
  apiKeyId: string,
): Promise<VenueApiKey> {
  const isThisKey = eq(venueApiKeys.id, apiKeyId);

  return runTransaction(database, async (transaction) => {
    const row = requireRow(
      await transaction.select().from(venueApiKeys).where(isThisKey).for('no key update'),
    );
    assertManagesVenue(actor, row.venueId);
    if (row.revokedAt !== null) {
      return toVenueApiKey(row);
    }
    const revokedAt = clock.getNow();
    await transaction.update(venueApiKeys).set({ revokedAt }).where(isThisKey);
    await recordAuditEntry(transaction, {
      actorId: actor.id,
      action: 'venue_api_key_revoked',
      venueId: row.venueId,
      targetId: row.id,
      createdAt: revokedAt,
    });
    return toVenueApiKey({ ...row, revokedAt });
  });
}
