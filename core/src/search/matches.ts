import type { Skin } from '../schemas/catalog';
import { findDocuments, type SearchIndex } from './search-index';
import type { Query } from './query';
import { scoreDocument } from './scoring';

interface Match {
  skin: Skin;
  penalty: number;
}

/** Finds the skins in which each word of `query` is a prefix of a different term. */
export function findMatches(index: SearchIndex, query: Query): Match[] {
  // The rarest word goes first: it has the fewest candidates, and "s" must not use up the term
  // that "sheriff" needs.
  const words = query.spellingsByWord
    .map((spellings, position) => ({
      spellings,
      position,
      documents: findDocuments(index, spellings),
    }))
    .sort((left, right) => left.documents.length - right.documents.length);

  const matches: Match[] = [];
  for (const document of new Set(words[0]?.documents)) {
    const penalty = scoreDocument(document, words, query.typoCount);
    if (penalty !== null) matches.push({ skin: document.skin, penalty });
  }
  return matches;
}

/** Returns each matched skin once, best first. */
export function rankMatches(matches: readonly Match[]): Skin[] {
  const sortedMatches = [...matches].sort((left, right) => left.penalty - right.penalty);
  return [...new Set(sortedMatches.map((match) => match.skin))];
}
