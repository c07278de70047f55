import {
  ApiError,
  type OfflineScan,
  type OfflineScanBatch,
  type OfflineScanBatchResult,
  type OfflineScanOutcome,
} from '@cocuyo/core';
import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import type { Actor } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { idempotencyKeys } from '../idempotency/tables';
import { applyOfflineScan } from './applyOfflineScan';

/** Applies each scan in a transaction of its own, so that one failure does not affect the others. */
export async function uploadOfflineScans(
  { database, clock, logger }: Dependencies,
  uploader: Actor,
  { venueId, scans }: OfflineScanBatch,
): Promise<OfflineScanBatchResult> {
  if (venueId !== uploader.staffVenueId) {
    throw new ApiError('forbidden');
  }
  const teamMembers = await database
    .select({ id: users.id })
    .from(users)
    .where(eq(users.staffVenueId, venueId));

  /**
   * A phone's queue outlives a session, so it can hold a colleague's scans. The scan of a former
   * colleague becomes the uploader's, unless its key shows that the server already received it.
   */
  async function resolveStaffId({ staffId, idempotencyKey }: OfflineScan): Promise<string> {
    if (teamMembers.some(({ id }) => id === staffId)) return staffId;
    const keyCount = await database.$count(
      idempotencyKeys,
      and(eq(idempotencyKeys.userId, staffId), eq(idempotencyKeys.key, idempotencyKey)),
    );
    return keyCount > 0 ? staffId : uploader.id;
  }

  async function uploadScan(scan: OfflineScan): Promise<OfflineScanOutcome> {
    try {
      const staffId = await resolveStaffId(scan);
      return await applyOfflineScan(database, uploader, { ...scan, staffId }, clock.getNow());
    } catch (error) {
      if (error instanceof ApiError && error.code === 'idempotency_key_reused') {
        return 'invalid';
      }
      logger.error({ err: error, venueId }, 'Failed to apply an offline scan');
      return 'failed';
    }
  }

  const outcomes: OfflineScanOutcome[] = [];
  for (const scan of scans) {
    outcomes.push(scan ? await uploadScan(scan) : 'invalid');
  }
  return { outcomes };
}
