import { isPrefix, isTerm, type SearchIndex } from './search-index';
import { createQuery, type Query } from './query';

/** Returns the queries that undo one typo which changed where `words` begin and end. */
export function correctSpacing(index: SearchIndex, words: readonly string[]): Query[] {
  const corrections: string[][] = [];
  words.forEach((word, position) => {
    const before = words.slice(0, position);
    const after = words.slice(position + 1);

    // A missing space: "reavervandal".
    for (const split of listSplits(index, word)) corrections.push([...before, ...split, ...after]);

    // A stray or misplaced space: "rea ver", "reaverv andal".
    const [nextWord, ...afterNext] = after;
    if (nextWord) {
      const joinedWord = word + nextWord;
      for (const replacement of [[joinedWord], ...listSplits(index, joinedWord)]) {
        corrections.push([...before, ...replacement, ...afterNext]);
      }
    }

    // A stray letter that punctuation made into a word: "c.exe vandal".
    const otherWords = [...before, ...after];
    if (word.length === 1 && otherWords.every((otherWord) => isTerm(index, otherWord))) {
      corrections.push(otherWords);
    }
  });

  return corrections
    .filter((correction) => correction.every((word) => isPrefix(index, word)))
    .map((correction) => createQuery(correction, 1));
}

/** Returns the ways to split `word` into a complete term and a remainder. */
function listSplits(index: SearchIndex, word: string): string[][] {
  const splits: string[][] = [];
  for (let length = 1; length < word.length; length++) {
    const head = word.slice(0, length);
    if (!isTerm(index, head)) continue;
    splits.push([head, word.slice(length)]);

    // A letter typed instead of the space: "reavernvandal".
    const tail = word.slice(length + 1);
    if (isTerm(index, tail)) splits.push([head, tail]);
  }
  return splits;
}
