/** The fields are comma-separated phrases. Plural and gender forms need not be listed. */
export interface Concept {
  /** Equivalent phrases in Spanish and English: a question with one matches a venue with any. */
  synonyms: string;
  /** Phrases that make a venue a weaker match. */
  related?: string;
  /** The one phrase that replaces this concept when it is negated: "not loud" means quiet. */
  antonym?: string;
}
