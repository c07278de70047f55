export const VENUE_CATEGORIES = ['club', 'bar', 'restaurant'] as const;
export type VenueCategory = (typeof VENUE_CATEGORIES)[number];
