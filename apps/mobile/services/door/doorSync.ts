import {
  type ManifestIndex,
  type ManifestPage,
  MAX_OFFLINE_SCAN_BATCH_SIZE,
  MAX_PAGE_SIZE,
  type OfflineScanBatchResult,
} from '@cocuyo/core';
import type { ApiRequest } from '../api/apiClient';
import type { DoorManifest } from './DoorManifest';
import type { DoorData } from './doorStorage';

/** Resolves to the response's body, or rejects with a `RequestError`. */
export type FetchJson = (request: ApiRequest) => Promise<unknown>;

/** A scan that the server failed to apply stays queued, and does not delay those behind it. */
export async function uploadQueuedScans(
  fetchJson: FetchJson,
  { venueId, queuedScans }: DoorData,
): Promise<void> {
  const entries = [...queuedScans.entries];
  for (let offset = 0; offset < entries.length; offset += MAX_OFFLINE_SCAN_BATCH_SIZE) {
    const batch = entries.slice(offset, offset + MAX_OFFLINE_SCAN_BATCH_SIZE);
    const { outcomes } = (await fetchJson({
      url: '/door/offline-scans',
      method: 'POST',
      body: { venueId, scans: batch.map(([, scan]) => scan) },
    })) as OfflineScanBatchResult;

    batch.forEach(([ticketId], index) => {
      if (outcomes[index] !== 'failed') queuedScans.delete(ticketId);
    });
  }
}

async function downloadChangedTickets(
  fetchJson: FetchJson,
  manifest: DoorManifest,
  eventId: string,
): Promise<void> {
  const since = manifest.syncTokens.entries.get(eventId);
  let page: ManifestPage | undefined;
  do {
    const params = { since, cursor: page?.nextCursor, limit: MAX_PAGE_SIZE };
    page = (await fetchJson({ url: `/door/events/${eventId}/tickets`, params })) as ManifestPage;
    manifest.saveTickets(page.items);
  } while (page.nextCursor);
  // Stored last, so that an interrupted download is repeated from the previous token.
  manifest.syncTokens.set(eventId, page.syncToken);
}

export async function refreshManifest(
  fetchJson: FetchJson,
  { manifest, queuedScans }: DoorData,
  now: Date,
): Promise<void> {
  const confirmedChanges = manifest
    .listLocalChanges()
    .filter(([ticketId]) => !queuedScans.entries.has(ticketId));

  const index = (await fetchJson({ url: '/door/manifest' })) as ManifestIndex;
  manifest.saveIndex(index);
  for (const event of index.events) {
    await downloadChangedTickets(fetchJson, manifest, event.id);
  }
  manifest.completeRefresh(now, confirmedChanges);
}
