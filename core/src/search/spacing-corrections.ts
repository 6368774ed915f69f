import type { Query } from './matches';
import type { PrefixIndex } from './prefix-index';

/** Returns the queries that differ from `words` by one missing, stray or misplaced space. */
export function correctSpacing(index: PrefixIndex, words: readonly string[]): Query[] {
  const corrections = words.flatMap((word, position) => {
    const replaceWords = (count: number, replacement: string[]) => [
      ...words.slice(0, position),
      ...replacement,
      ...words.slice(position + count),
    ];
    const withSpaceAdded = listSplits(index, word).map((split) => replaceWords(1, split));
    const nextWord = words[position + 1];
    if (nextWord === undefined) return withSpaceAdded;

    const joinedWord = word + nextWord;
    const withSpaceRemoved = replaceWords(2, [joinedWord]);
    const withSpaceMoved = listSplits(index, joinedWord).map((split) => replaceWords(2, split));
    return [...withSpaceAdded, withSpaceRemoved, ...withSpaceMoved];
  });

  return corrections
    .filter((correction) => correction.every((word) => index.has(word)))
    .map((correction) => correction.map((word) => [word]));
}

/** Returns the ways to split `word` into a complete term and a remainder. */
function listSplits(index: PrefixIndex, word: string): string[][] {
  const splits: string[][] = [];
  for (let length = 1; length < word.length; length++) {
    const head = word.slice(0, length);
    const entry = index.get(head);
    if (!entry) break;
    if (!entry.isTerm) continue;

    const tail = word.slice(length);
    splits.push([head, tail]);
    // A letter typed instead of the space, as in "reavernvandal".
    if (tail.length > 1) splits.push([head, tail.slice(1)]);
  }
  return splits;
}
