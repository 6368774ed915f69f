import SearchableMap from 'minisearch/SearchableMap';

import type { SearchDocument } from './search-document';

interface PrefixEntry {
  /** The prefix is also a complete term. */
  isTerm: boolean;
  /** The documents that have a term with this prefix, each once. */
  documents: SearchDocument[];
}

/** Keyed by every prefix of every term, so that `fuzzyGet` also corrects unfinished words. */
export type PrefixIndex = SearchableMap<PrefixEntry>;

export function buildPrefixIndex(documents: readonly SearchDocument[]): PrefixIndex {
  const index: PrefixIndex = new SearchableMap();
  const entriesByTerm = new Map<string, PrefixEntry[]>();
  for (const document of documents) {
    for (const { text } of document.terms) {
      const entries = entriesByTerm.get(text) ?? insertPrefixes(index, text);
      entriesByTerm.set(text, entries);
      for (const entry of entries) {
        if (entry.documents.at(-1) !== document) entry.documents.push(document);
      }
    }
  }
  return index;
}

function insertPrefixes(index: PrefixIndex, term: string): PrefixEntry[] {
  const entries: PrefixEntry[] = [];
  for (let length = 1; length <= term.length; length++) {
    const entry = index.fetch(term.slice(0, length), () => ({ isTerm: false, documents: [] }));
    if (length === term.length) entry.isTerm = true;
    entries.push(entry);
  }
  return entries;
}
