import type { Directions, Venue } from '@cocuyo/core';

/** Each link opens its app if the phone has it, and its web page otherwise. None needs a key. */
export function createDirections(venue: Venue): Directions {
  const { address, neighborhood, city, arrivalNotes, lat, lng } = venue;
  const destination = encodeURIComponent(`${lat},${lng}`);
  const links = {
    googleMaps: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
    appleMaps: `https://maps.apple.com/?daddr=${destination}`,
    waze: `https://waze.com/ul?ll=${destination}&navigate=yes`,
  };
  return { address, neighborhood, city, arrivalNotes, lat, lng, links };
}
