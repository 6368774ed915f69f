import type { SearchDocument, SearchField, Term } from './search-document';

const FIELD_PENALTIES: Record<SearchField, number> = {
  name: 0,
  collection: 1_000,
  weaponType: 1_000,
  codeName: 100_000,
};
const TYPO_PENALTY = 20_000;
const UNFINISHED_WORD_PENALTY = 2_000;
const WORD_ORDER_PENALTY = 100;

/** Players never see code names, so a match on a shorter prefix would look arbitrary. */
const MIN_CODE_NAME_PREFIX_LENGTH = 3;

export interface QueryWord {
  spellings: readonly string[];
  position: number;
}

/**
 * Assigns each word its best unused term, and returns the total penalty: lower is better, and null
 * means that a word has no term. The name's length breaks ties, so an exact name ranks above every
 * longer name that contains it.
 */
export function scoreDocument(
  { skin, terms }: SearchDocument,
  words: readonly QueryWord[],
  typoCount: number,
): number | null {
  const usedTerms: Term[] = [];
  let totalPenalty = typoCount * TYPO_PENALTY + skin.name.length;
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

function scoreTerm(term: Term, prefix: string, position: number): number {
  if (
    term.field === 'codeName' &&
    prefix.length < MIN_CODE_NAME_PREFIX_LENGTH &&
    prefix !== term.text
  ) {
    return Infinity;
  }
  return (
    FIELD_PENALTIES[term.field] +
    (prefix === term.text ? 0 : UNFINISHED_WORD_PENALTY) +
    (position === term.position ? 0 : WORD_ORDER_PENALTY)
  );
}
