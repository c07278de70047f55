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
  relation: keyof typeof PHRASE_WEIGHTS;
  weight: number;
  keywordType: Keyword['type'];
}

function createSearchTerms(keywords: Keyword[]): SearchTerm[] {
  return keywords.flatMap((keyword, keywordIndex) => {
    const otherSynonyms = keyword.synonyms.filter((phrase) => phrase !== keyword.phrase);
    return [
      { phrase: keyword.phrase, relation: 'typed' as const },
      ...otherSynonyms.map((phrase) => ({ phrase, relation: 'synonym' as const })),
      ...keyword.relatedPhrases.map((phrase) => ({ phrase, relation: 'related' as const })),
    ].map((term) => ({
      ...term,
      keywordIndex,
      weight: PHRASE_WEIGHTS[term.relation] * KEYWORD_WEIGHTS[keyword.type],
      keywordType: keyword.type,
    }));
  });
}

/**
 * The condition on a match: it alone puts its venue in the results. If the question has a specific
 * keyword, a generic keyword only adds to the score, as does a plain one in a description.
 */
function isSufficientMatch(keywords: Keyword[]): SQL {
  if (!keywords.some(({ type }) => type === 'specific')) {
    return sql`true`;
  }
  return sql`("keywordType" = 'specific'
    or "keywordType" = 'plain' and ${searchEntries.source} <> 'description')`;
}

/**
 * A subquery with one row for each matching venue: `score` sums the best match of each keyword, and
 * `source`, `content` and `phrase` describe the best match of all. A related phrase in a
 * description is too weak to count.
 */
export function selectKeywordMatches(
  { keywords, filters }: ParsedQuestion,
  venueCondition: SQL | undefined,
  now: Date,
): SQL {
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
      select term.*, row_number() over () as term_index,
        phraseto_tsquery('simple', stem_search_text(phrase)) as query
      from jsonb_to_recordset(${JSON.stringify(createSearchTerms(keywords))})
        as term ("keywordIndex" integer, phrase text, relation text, weight real, "keywordType" text)
    ),
    best_matches as (
      select distinct on (${venueId}, "keywordIndex")
        ${venueId}, ${source}, ${content}, phrase, "keywordIndex",
        ${isSufficientMatch(keywords)} as is_sufficient,
        weight * case ${source} ${sql.join(sourceWeightCases)} end as weight
      from terms
      join ${searchEntries} on ${vector} @@ query
      join ${venues} on ${venues.id} = ${venueId}
      where ${venueCondition} and ${isCurrentEntry}
        and not (relation = 'related' and ${source} = 'description')
      order by ${venueId}, "keywordIndex", weight desc, term_index
    )
    select distinct on (venue_id)
      venue_id, source, content, phrase,
      sum(weight) over venue as score,
      bool_or(is_sufficient) over venue as is_sufficient
    from best_matches
    window venue as (partition by venue_id)
    order by venue_id, weight desc, "keywordIndex"`;
}

/** The condition on `venues`: none of `phrases` is in the name, a tag or the category. */
export function lacksPhrases(phrases: string[]): SQL {
  return sql`${venues.id} not in (
    select ${searchEntries.venueId}
    from unnest(${sql.param(phrases)}::text[]) as phrase
    join ${searchEntries}
      on ${searchEntries.vector} @@ phraseto_tsquery('simple', stem_search_text(phrase))
    where ${searchEntries.source} in ('name', 'tag', 'category')
  )`;
}
