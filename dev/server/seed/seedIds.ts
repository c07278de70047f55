import { v5 as createNameBasedUuid } from 'uuid';

const SEED_NAMESPACE = '6f1d3c52-8a47-4b0e-9c35-2e7b54d0a9c1';

/** Returns the same id for `key` on every start, so that a repeated insert is a conflict. */
export function getSeedId(key: string): string {
  return createNameBasedUuid(key, SEED_NAMESPACE);
}

export function getVenueId(venueName: string): string {
  return getSeedId(`venue:${venueName}`);
}

export function getWeeklyEventId(venueName: string, businessDate: string): string {
  return getSeedId(`event:${venueName}:${businessDate}`);
}
