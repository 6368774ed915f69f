import type { Skin } from '../schemas/catalog';
import { findMatches, rankMatches } from './matches';
import { buildSearchIndex } from './search-index';
import { createQuery } from './query';
import { createSearchDocuments } from './search-document';
import { correctSpacing } from './spacing-corrections';
import { correctAmbiguousWords, correctSpelling } from './spelling-corrections';
import { tokenizeText } from './tokenize';

/** Characters past this length are ignored. It is about twice the longest skin name. */
export const MAX_QUERY_LENGTH = 80;

/** Indexes `skins`, and returns a function that gives all matches of a query, best first. */
export function createSkinSearch(skins: readonly Skin[]): (query: string) => Skin[] {
  const index = buildSearchIndex(createSearchDocuments(skins));

  return (query) => {
    const words = tokenizeText(query.slice(0, MAX_QUERY_LENGTH));
    const literalMatches = findMatches(index, createQuery(words, 0));
    const corrections =
      literalMatches.length > 0
        ? correctAmbiguousWords(index, words)
        : [...correctSpelling(index, words), ...correctSpacing(index, words)];
    const correctedMatches = corrections.flatMap((correction) => findMatches(index, correction));
    return rankMatches(literalMatches.concat(correctedMatches));
  };
}
