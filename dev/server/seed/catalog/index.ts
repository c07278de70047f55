import { BOGOTA_VENUES } from './bogotaVenues';
import { CALI_VENUES } from './caliVenues';
import { MEDELLIN_VENUES } from './medellinVenues';

export const CATALOG_VENUES = [...BOGOTA_VENUES, ...MEDELLIN_VENUES, ...CALI_VENUES];

/** The venue of the staff and manager logins. */
export const STAFF_VENUE_NAME = 'La Tumbadora';
