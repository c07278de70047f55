import type { Venue, VenueCategory } from '@cocuyo/core';
import type { IconName } from '../ui';

export const VENUE_CATEGORY_ICONS: Record<VenueCategory, IconName> = {
  club: 'music',
  bar: 'glass-cocktail',
  restaurant: 'silverware-fork-knife',
};

/** `Chapinero, Bogotá` */
export function formatVenueArea({
  neighborhood,
  city,
}: Pick<Venue, 'neighborhood' | 'city'>): string {
  return neighborhood ? `${neighborhood}, ${city}` : city;
}
