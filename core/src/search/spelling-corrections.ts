import type { Query } from './matches';
import type { PrefixIndex } from './prefix-index';

// Almost any short string is one edit from some term, so a correction needs a minimum word length.
// Each other word of the query narrows the results, and therefore counts as one more letter.
const MIN_LENGTH_TO_CORRECT_TO_TERM = 3;
const MIN_LENGTH_TO_CORRECT_TO_PREFIX = 5;
/** A shorter last word that matches as typed is taken as unfinished, never as a typo. */
const MIN_AMBIGUOUS_LAST_WORD_LENGTH = 5;

/** For `words` that match no skin as typed, returns the queries that allow one typo in a word. */
export function correctSpelling(index: PrefixIndex, words: readonly string[]): Query[] {
  const findSpellings = (word: string) => {
    const effectiveLength = word.length + words.length - 1;
    if (effectiveLength >= MIN_LENGTH_TO_CORRECT_TO_PREFIX) return findSimilarPrefixes(index, word);
    if (effectiveLength >= MIN_LENGTH_TO_CORRECT_TO_TERM) return findSimilarTerms(index, word);
    return [];
  };

  if (words.some((word) => !index.has(word))) {
    return [words.map((word) => (index.has(word) ? [word] : findSpellings(word)))];
  }
  // Every word occurs in the catalog, so any one of them may be the typo.
  return words.map((word, position) => replaceWord(words, position, findSpellings(word)));
}

/**
 * For `words` that match as typed, returns the queries that read an unfinished word as a typo
 * instead: "rever" starts "Reverie", but is also "Reaver" with a letter missing.
 */
export function correctAmbiguousWords(index: PrefixIndex, words: readonly string[]): Query[] {
  return words.flatMap((word, position) => {
    const isLastWord = position === words.length - 1;
    const minLength = isLastWord ? MIN_AMBIGUOUS_LAST_WORD_LENGTH : MIN_LENGTH_TO_CORRECT_TO_TERM;
    if (word.length < minLength || index.get(word)?.isTerm) return [];
    return [replaceWord(words, position, findSimilarTerms(index, word))];
  });
}

function replaceWord(words: readonly string[], position: number, spellings: string[]): Query {
  return words.map((word, index) => (index === position ? spellings : [word]));
}

function findSimilarTerms(index: PrefixIndex, word: string): string[] {
  return findSimilarPrefixes(index, word).filter((prefix) => index.get(prefix)?.isTerm);
}

function findSimilarPrefixes(index: PrefixIndex, word: string): string[] {
  // `fuzzyGet` uses Levenshtein distance, in which a transposition is two edits.
  const transpositions = listTranspositions(word).filter((spelling) => index.has(spelling));
  return [...transpositions, ...index.fuzzyGet(word, 1).keys()];
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}
