import { getEventPeriodEnd } from '@cocuyo/core';
import { and, gt, isNull, lt, or, type SQL, sql } from 'drizzle-orm';
import { venues } from '../venues/tables';
import type { Keyword, ParsedQuestion } from './parseQuestion';
import { searchEntries, type SearchSource } from './tables';

const PHRASE_WEIGHTS = { typed: 1, synonym: 0.95, related: 0.55 };
const KEYWORD_WEIGHTS: Record<Keyword['type'], number> = { specific: 1, plain: 1, generic: 0.6 };
const SOURCE_WEIGHTS: Record<SearchSource, number> = {
  tag: 1,
  name: 0.95,
  area: 0.9,
  category: 0.9,
  event: 0.75,
  description: 0.65,
};

interface SearchTerm {
  keywordIndex: number;
  phrase: string;
  weight: number;
  /** Whether matching this term alone puts a venue in the results. */
  isSufficient: boolean;
}

function createSearchTerms(keywords: Keyword[]): SearchTerm[] {
  const hasSpecificKeyword = keywords.some(({ type }) => type === 'specific');

  return keywords.flatMap((keyword, keywordIndex) => {
    const otherSynonyms = keyword.synonyms.filter((phrase) => phrase !== keyword.phrase);
    return [
      { phrase: keyword.phrase, weight: PHRASE_WEIGHTS.typed },
      ...otherSynonyms.map((phrase) => ({ phrase, weight: PHRASE_WEIGHTS.synonym })),
      ...keyword.relatedPhrases.map((phrase) => ({ phrase, weight: PHRASE_WEIGHTS.related })),
    ].map(({ phrase, weight }) => ({
      keywordIndex,
      phrase,
      weight: weight * KEYWORD_WEIGHTS[keyword.type],
      isSufficient: keyword.type !== 'generic' || !hasSpecificKeyword,
    }));
  });
}

/**
 * A subquery with one row for each matching venue: `score` sums the best match of each keyword, and
 * `source`, `content` and `keyword_index` describe the best match of all.
 */
export function selectKeywordMatches({ keywords, filters }: ParsedQuestion, now: Date): SQL {
  const { venueId, source, content, vector, startsAt, endsAt } = searchEntries;
  const isCurrentEntry = or(
    isNull(endsAt),
    and(
      gt(endsAt, now),
      filters.has('tonight') ? lt(startsAt, getEventPeriodEnd('tonight', now)) : undefined,
    ),
  );
  const sourceWeightCases = Object.entries(SOURCE_WEIGHTS).map(
    ([sourceName, weight]) => sql`when ${sourceName} then ${weight}::real `,
  );

  return sql`
    with terms as materialized (
      select term.*, phraseto_tsquery('simple', stem_search_text(phrase)) as query
      from jsonb_to_recordset(${JSON.stringify(createSearchTerms(keywords))})
        as term ("keywordIndex" integer, phrase text, weight real, "isSufficient" boolean)
    ),
    best_matches as (
      select distinct on (${venueId}, "keywordIndex")
        ${venueId}, ${source}, ${content}, "keywordIndex" as keyword_index, "isSufficient",
        weight * case ${source} ${sql.join(sourceWeightCases)} end as weight
      from terms
      join ${searchEntries} on ${vector} @@ query
      where ${isCurrentEntry}
      order by ${venueId}, "keywordIndex", weight desc, length(${content})
    )
    select distinct on (venue_id)
      venue_id, source, content, keyword_index,
      sum(weight) over venue as score,
      bool_or("isSufficient") over venue as is_sufficient
    from best_matches
    window venue as (partition by venue_id)
    order by venue_id, weight desc, keyword_index`;
}

/** The condition on `venues`: neither the name nor a tag has any of `phrases`. */
export function lacksPhrases(phrases: string[]): SQL {
  return sql`${venues.id} not in (
    select ${searchEntries.venueId}
    from unnest(${sql.param(phrases)}::text[]) as phrase
    join ${searchEntries}
      on ${searchEntries.vector} @@ phraseto_tsquery('simple', stem_search_text(phrase))
    where ${searchEntries.source} in ('name', 'tag')
  )`;
}
