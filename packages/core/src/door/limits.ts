import { DAY_MS } from '../common/bogotaTime';

export const MAX_OFFLINE_SCAN_BATCH_SIZE = 50;
export const MAX_OFFLINE_SCAN_AGE_MS = 7 * DAY_MS;
/** Staff see the conflicts that were recorded within this many hours. */
export const RECENT_CONFLICT_HOURS = 12;
export const MIN_LOOKUP_TEXT_LENGTH = 3;
export const MAX_LOOKUP_TEXT_LENGTH = 40;
