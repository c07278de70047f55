export const MAX_SEARCH_TEXT_LENGTH = 200;
export const MAX_ASK_RESULT_COUNT = 10;

/**
 * Splits `text` into lowercase words without accents or punctuation. The server's SQL function
 * normalize_search_text does the same to stored text.
 */
export function splitSearchWords(text: string): string[] {
  const unaccentedText = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  return unaccentedText.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

/** Returns the words of `splitSearchWords`, separated by single spaces. */
export function normalizePhrase(text: string): string {
  return splitSearchWords(text).join(' ');
}
