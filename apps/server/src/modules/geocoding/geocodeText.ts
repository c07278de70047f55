import { type GeocodeResult, normalizePhrase, splitSearchWords } from '@cocuyo/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { venues } from '../venues/tables';
import { type Area, extractAreas, isInAreas, listAreas } from './areas';

const MAX_RESULT_COUNT = 10;

/** Every word must begin a word of the area's name or city, so that a partial query matches. */
function matchesArea(words: string[], area: Area): boolean {
  const areaWords = splitSearchWords(`${area.name} ${area.city}`);
  return words.every((word) => areaWords.some((areaWord) => areaWord.startsWith(word)));
}

/** Returns the matching areas, an exact name first. */
function findAreas(words: string[], areas: Area[]): Area[] {
  const exactAreas = areas.filter((area) => normalizePhrase(area.name) === words.join(' '));
  return [...new Set([...exactAreas, ...areas.filter((area) => matchesArea(words, area))])];
}

async function findAddresses(
  executor: Executor,
  words: string[],
  areas: Area[],
): Promise<GeocodeResult[]> {
  if (words.length === 0) {
    return [];
  }
  const address = sql`normalize_address(${words.join(' ')})`;
  const rows = await executor
    .select({
      name: venues.address,
      city: venues.city,
      lat: venues.lat,
      lng: venues.lng,
      venue: { id: venues.id, name: venues.name },
    })
    .from(venues)
    .where(
      and(
        eq(venues.status, 'active'),
        sql`${venues.normalizedAddress} like '%' || ${address} || '%'`,
        isInAreas(areas),
      ),
    )
    .orderBy(sql`${venues.normalizedAddress} <-> ${address}`, venues.id)
    .limit(MAX_RESULT_COUNT);
  return rows.map((row) => ({ ...row, type: 'address', venueCount: 1 }));
}

/** Resolves `text` to the network's own areas and addresses. Empty text returns every city. */
export async function geocodeText(executor: Executor, text: string): Promise<GeocodeResult[]> {
  const areas = await listAreas(executor);
  const words = splitSearchWords(text);
  if (words.length === 0) {
    return areas.filter((area) => area.type === 'city');
  }

  // An area's name can be part of the street ("Avenida El Poblado") or follow it (", Bogotá").
  let addresses = await findAddresses(executor, words, []);
  if (addresses.length === 0) {
    const { namedAreas, remainingWords } = extractAreas(words, areas);
    addresses = await findAddresses(executor, remainingWords, namedAreas);
  }
  return [...findAreas(words, areas), ...addresses].slice(0, MAX_RESULT_COUNT);
}
