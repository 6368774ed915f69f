import type { Skin } from '../schemas/catalog';
import type { PrefixIndex } from './prefix-index';
import type { SearchDocument, SearchField, Term } from './search-document';

// Penalties add up over the query's words. The name's length breaks ties, so an exact name, which
// has no other penalty, ranks above every longer name that contains it.
const FIELD_PENALTIES: Record<SearchField, number> = {
  name: 0,
  collection: 1_000,
  weaponType: 1_000,
  codeName: 100_000,
};
const UNFINISHED_WORD_PENALTY = 2_000;
const WORD_ORDER_PENALTY = 100;

/** The accepted spellings of each query word, in the order typed. */
export type Query = readonly (readonly string[])[];

export interface Match {
  skin: Skin;
  /** Lower is better. */
  penalty: number;
}

interface QueryWord {
  spellings: readonly string[];
  position: number;
  documents: SearchDocument[];
}

/** Finds the skins in which each word of `query` is a prefix of a different term. */
export function findMatches(index: PrefixIndex, query: Query): Match[] {
  // Rarest first: that word has the fewest candidates, and "s" cannot take the term "sheriff" needs.
  const words = query
    .map((spellings, position) => ({
      spellings,
      position,
      documents: findDocuments(index, spellings),
    }))
    .sort((left, right) => left.documents.length - right.documents.length);

  const matches: Match[] = [];
  for (const { skin, terms } of words[0]?.documents ?? []) {
    const penalty = scoreTerms(terms, words);
    if (penalty !== null) matches.push({ skin, penalty: penalty + skin.name.length });
  }
  return matches;
}

/** Returns each matched skin once, best first. */
export function rankMatches(matches: readonly Match[]): Skin[] {
  const sortedMatches = [...matches].sort((left, right) => left.penalty - right.penalty);
  return [...new Set(sortedMatches.map((match) => match.skin))];
}

function findDocuments(index: PrefixIndex, spellings: readonly string[]): SearchDocument[] {
  const documentLists = spellings.map((spelling) => index.get(spelling)?.documents ?? []);
  return ([] as SearchDocument[]).concat(...documentLists);
}

/** Assigns each word its best unused term. Returns the total penalty, or null if a word has none. */
function scoreTerms(terms: readonly Term[], words: readonly QueryWord[]): number | null {
  const usedTerms: Term[] = [];
  let totalPenalty = 0;
  for (const { spellings, position } of words) {
    let bestTerm: Term | null = null;
    let bestPenalty = Infinity;
    for (const spelling of spellings) {
      for (const term of terms) {
        if (!term.text.startsWith(spelling) || usedTerms.includes(term)) continue;
        const penalty = scoreTerm(term, spelling, position);
        if (penalty < bestPenalty) {
          bestTerm = term;
          bestPenalty = penalty;
        }
      }
    }
    if (!bestTerm) return null;
    usedTerms.push(bestTerm);
    totalPenalty += bestPenalty;
  }
  return totalPenalty;
}

function scoreTerm(term: Term, spelling: string, position: number): number {
  return (
    FIELD_PENALTIES[term.field] +
    (term.text === spelling ? 0 : UNFINISHED_WORD_PENALTY) +
    (term.position === position ? 0 : WORD_ORDER_PENALTY)
  );
}
