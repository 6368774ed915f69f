import {
  findSimilarPrefixes,
  findSimilarTermsWithSameInitial,
  isPrefix,
  isTerm,
  type SearchIndex,
} from './search-index';
import type { Query } from './query';

// Almost any short string is one edit from some term, so a correction needs a minimum word length.
const MIN_LENGTH_TO_CORRECT_TO_TERM = 3;
const MIN_LENGTH_TO_CORRECT_TO_PREFIX = 5;
/** A shorter last word that matches as typed is read as unfinished, never as a typo. */
const MIN_AMBIGUOUS_LAST_WORD_LENGTH = 5;

/** For `words` that match no skin as typed, returns the queries that allow one typo in a word. */
export function correctSpelling(index: SearchIndex, words: readonly string[]): Query[] {
  const correctWord = (word: string) => findSpellings(index, word, words.length - 1);

  const unknownWords = words.filter((word) => !isPrefix(index, word));
  if (unknownWords.length > 0) {
    const spellingsByWord = words.map((word) =>
      unknownWords.includes(word) ? correctWord(word) : [word],
    );
    return [{ spellingsByWord, typoCount: unknownWords.length }];
  }
  // Every word occurs in the catalog, so any one of them may be the typo.
  return words.map((word, position) => replaceWord(words, position, correctWord(word)));
}

/**
 * For `words` that match as typed, returns the queries that read an unfinished word as a typo
 * instead: "rever" starts "Reverie", but is also "Reaver" with a letter missing.
 */
export function correctAmbiguousWords(index: SearchIndex, words: readonly string[]): Query[] {
  return words.flatMap((word, position) => {
    if (isTerm(index, word)) return [];
    const isLastWord = position === words.length - 1;
    if (isLastWord && word.length < MIN_AMBIGUOUS_LAST_WORD_LENGTH) return [];
    // The last word is unfinished on most keystrokes, so it gets the faster, narrower lookup.
    const terms = isLastWord
      ? findSimilarTermsWithSameInitial(index, word)
      : filterTerms(index, findSpellings(index, word, words.length - 1));
    return terms.length > 0 ? [replaceWord(words, position, terms)] : [];
  });
}

function findSpellings(index: SearchIndex, word: string, otherWordCount: number): string[] {
  // Each other word narrows the results, so it counts as one more letter.
  const effectiveLength = word.length + otherWordCount;
  if (effectiveLength < MIN_LENGTH_TO_CORRECT_TO_TERM) return [];

  const prefixes = findSimilarPrefixes(index, word);
  const terms = filterTerms(index, prefixes);
  if (effectiveLength < MIN_LENGTH_TO_CORRECT_TO_PREFIX) return terms;
  // Alone, "raever" means "Reaver", and not also the start of "Reverie".
  return otherWordCount === 0 && terms.length > 0 ? terms : prefixes;
}

function filterTerms(index: SearchIndex, prefixes: readonly string[]): string[] {
  return prefixes.filter((prefix) => isTerm(index, prefix));
}

function replaceWord(words: readonly string[], position: number, spellings: string[]): Query {
  const spellingsByWord = words.map((word, index) => (index === position ? spellings : [word]));
  return { spellingsByWord, typoCount: 1 };
}
