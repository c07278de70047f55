import { type GeocodeResult, normalizePhrase, splitSearchWords } from '@cocuyo/core';
import { and, avg, count, desc, eq, like, or, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connectDatabase';
import { venues } from '../venues/tables';

/** A city or neighborhood that has active venues, located at their centroid. */
export type Area = GeocodeResult & { type: 'city' | 'neighborhood' };

// People omit these: "Poblado" is El Poblado, and "Parque 93" is Parque de la 93.
const OPTIONAL_WORDS = new Set(['el', 'la', 'los', 'las', 'de', 'del']);

/** Merges the areas whose names differ only in case or accents, keeping the first spelling. */
function mergeAreas(areas: Area[]): Area[] {
  const areasByKey = new Map<string, Area>();
  for (const area of areas) {
    const key = `${normalizePhrase(area.city)}/${normalizePhrase(area.name)}`;
    const mergedArea = areasByKey.get(key) ?? { ...area, venueCount: 0 };
    const venueCount = mergedArea.venueCount + area.venueCount;
    areasByKey.set(key, {
      ...mergedArea,
      venueCount,
      lat: (mergedArea.lat * mergedArea.venueCount + area.lat * area.venueCount) / venueCount,
      lng: (mergedArea.lng * mergedArea.venueCount + area.lng * area.venueCount) / venueCount,
    });
  }
  return [...areasByKey.values()].sort((left, right) => right.venueCount - left.venueCount);
}

/** Lists the cities and then the neighborhoods, each with the most venues first. */
export async function listAreas(executor: Executor): Promise<Area[]> {
  const rows = await executor
    .select({
      city: venues.city,
      name: venues.neighborhood,
      lat: avg(venues.lat).mapWith(Number),
      lng: avg(venues.lng).mapWith(Number),
      venueCount: count(),
    })
    .from(venues)
    .where(eq(venues.status, 'active'))
    .groupBy(venues.city, venues.neighborhood)
    .orderBy(desc(count()), venues.city, venues.neighborhood);

  const neighborhoodRows = rows.filter((row) => row.name !== '');
  return [
    ...mergeAreas(rows.map((row) => ({ ...row, type: 'city', name: row.city }))),
    ...mergeAreas(neighborhoodRows.map((row) => ({ ...row, type: 'neighborhood' }))),
  ];
}

/** Returns the indexes in `words` of the first mention of `areaName`, with its optional words. */
function findMentionIndexes(words: string[], areaName: string): number[] {
  const nameWords = splitSearchWords(areaName).filter((word) => !OPTIONAL_WORDS.has(word));
  const requiredWords = words
    .map((word, index) => ({ word, index }))
    .filter(({ word }) => !OPTIONAL_WORDS.has(word));
  const start = requiredWords.findIndex((_requiredWord, position) =>
    nameWords.every((nameWord, offset) => requiredWords[position + offset]?.word === nameWord),
  );
  const lastWord = requiredWords[start + nameWords.length - 1];
  if (start === -1 || !lastWord) {
    return [];
  }
  const precedingIndex = requiredWords[start - 1]?.index ?? -1;
  return [...words.keys()].slice(precedingIndex + 1, lastWord.index + 1);
}

/** Finds the `areas` that `words` name. "Chapinero Alto" does not also name Chapinero. */
export function extractAreas(
  words: string[],
  areas: Area[],
): { namedAreas: Area[]; remainingWords: string[] } {
  const mentions = areas
    .map((area) => ({ area, indexes: findMentionIndexes(words, area.name) }))
    .filter(({ indexes }) => indexes.length > 0);
  const longestMentions = mentions.filter(
    ({ indexes }) =>
      !mentions.some(
        (other) =>
          other.indexes.length > indexes.length &&
          indexes.every((index) => other.indexes.includes(index)),
      ),
  );
  const mentionedIndexes = new Set(mentions.flatMap(({ indexes }) => indexes));
  return {
    namedAreas: longestMentions.map(({ area }) => area),
    remainingWords: words.filter((_word, index) => !mentionedIndexes.has(index)),
  };
}

/**
 * The condition on `venues`: in one of the cities, and in one of the neighborhoods, of `areas`.
 * An area includes those that extend its name, as Chapinero includes Chapinero Alto.
 */
export function isInAreas(areas: Pick<Area, 'type' | 'name'>[]): SQL | undefined {
  const columns = { city: venues.normalizedCity, neighborhood: venues.normalizedNeighborhood };
  const conditions = Object.entries(columns).map(([type, column]) => {
    const names = areas
      .filter((area) => area.type === type)
      .map(({ name }) => normalizePhrase(name));
    return or(...names.map((name) => or(eq(column, name), like(column, `${name} %`))));
  });
  return and(...conditions);
}
