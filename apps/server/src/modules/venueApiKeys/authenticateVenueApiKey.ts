import { ApiError } from '@cocuyo/core';
import { and, eq, isNull } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { hashToken } from '../accounts/sessions';
import { venueApiKeys } from './tables';

export interface AuthenticatedVenueApiKey {
  id: string;
  venueId: string;
}

export async function authenticateVenueApiKey(
  { database, clock }: Dependencies,
  key: string,
): Promise<AuthenticatedVenueApiKey> {
  const [apiKey] = await database
    .update(venueApiKeys)
    .set({ lastUsedAt: clock.getNow() })
    .where(and(eq(venueApiKeys.keyHash, hashToken(key)), isNull(venueApiKeys.revokedAt)))
    .returning({ id: venueApiKeys.id, venueId: venueApiKeys.venueId });
  if (!apiKey) {
    throw new ApiError('invalid_api_key');
  }
  return apiKey;
}
