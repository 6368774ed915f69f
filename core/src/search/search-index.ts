import SearchableMap from 'minisearch/SearchableMap';

import type { SearchDocument } from './search-document';

export interface SearchIndex {
  /** Keyed by every prefix of every term, so that `fuzzyGet` also corrects unfinished words. */
  documentsByPrefix: SearchableMap<SearchDocument[]>;
  /** The complete terms by first character. These small trees are quick to search for typos. */
  termsByInitial: Map<string, SearchableMap<true>>;
}

export function buildSearchIndex(documents: readonly SearchDocument[]): SearchIndex {
  const index: SearchIndex = { documentsByPrefix: new SearchableMap(), termsByInitial: new Map() };
  const documentListsByTerm = new Map<string, SearchDocument[][]>();
  for (const document of documents) {
    for (const { text } of document.terms) {
      const documentLists = documentListsByTerm.get(text) ?? insertTerm(index, text);
      documentListsByTerm.set(text, documentLists);
      for (const documentList of documentLists) documentList.push(document);
    }
  }
  return index;
}

export function isPrefix(index: SearchIndex, word: string): boolean {
  return index.documentsByPrefix.has(word);
}

export function isTerm(index: SearchIndex, word: string): boolean {
  return index.termsByInitial.get(word.charAt(0))?.has(word) ?? false;
}

/** Returns the documents that have a term with one of `prefixes`. A document may be repeated. */
export function findDocuments(index: SearchIndex, prefixes: readonly string[]): SearchDocument[] {
  // `concat` copies in bulk. `flatMap` visits each element, which is much slower without a JIT.
  return prefixes.reduce<SearchDocument[]>(
    (documents, prefix) => documents.concat(index.documentsByPrefix.get(prefix) ?? []),
    [],
  );
}

/** Returns the prefixes, complete terms included, within one typo of `word`. */
export function findSimilarPrefixes(index: SearchIndex, word: string): string[] {
  return findSimilarKeys(index.documentsByPrefix, word);
}

/** Returns the complete terms within one typo of `word` that share its first character. */
export function findSimilarTermsWithSameInitial(index: SearchIndex, word: string): string[] {
  const terms = index.termsByInitial.get(word.charAt(0));
  return terms ? findSimilarKeys(terms, word) : [];
}

function findSimilarKeys(tree: SearchableMap<unknown>, word: string): string[] {
  const keys = [...tree.fuzzyGet(word, 1).keys()];
  // `fuzzyGet` uses Levenshtein distance, in which a transposition is two edits.
  for (let offset = 0; offset < word.length - 1; offset++) {
    const transposedPair = word.charAt(offset + 1) + word.charAt(offset);
    const transposedWord = word.slice(0, offset) + transposedPair + word.slice(offset + 2);
    if (tree.has(transposedWord)) keys.push(transposedWord);
  }
  return keys;
}

/** Adds `term` to `index`, and returns the document list of each of its prefixes. */
function insertTerm(index: SearchIndex, term: string): SearchDocument[][] {
  const initial = term.charAt(0);
  const terms = index.termsByInitial.get(initial) ?? new SearchableMap<true>();
  index.termsByInitial.set(initial, terms.set(term, true));

  const documentLists: SearchDocument[][] = [];
  for (let length = 1; length <= term.length; length++) {
    documentLists.push(index.documentsByPrefix.fetch(term.slice(0, length), () => []));
  }
  return documentLists;
}
