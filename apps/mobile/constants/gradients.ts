export type Gradient = readonly [string, string];

export const BRAND_GRADIENT: Gradient = ['#C8440B', '#6E1233'];

// Every stop keeps a contrast of 4.5 with white text. The sheen lies over the darker stop.
const VENUE_GRADIENTS: readonly Gradient[] = [
  ['#B0174F', '#4A1370'],
  ['#5B32C4', '#16256B'],
  ['#0A6A70', '#14305E'],
  ['#B02A1C', '#5E0F3C'],
  ['#1A56B8', '#3A1670'],
  ['#176B3E', '#0B3547'],
  ['#8C239E', '#2A1668'],
  ['#9C3D12', '#571445'],
];

/** Returns the same gradient for `venueId` on every screen and phone. */
export function getVenueGradient(venueId: string): Gradient {
  const checksum = [...venueId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return VENUE_GRADIENTS[checksum % VENUE_GRADIENTS.length] ?? BRAND_GRADIENT;
}
