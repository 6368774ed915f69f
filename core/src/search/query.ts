/** One reading of the typed words. */
export interface Query {
  /** The accepted spellings of each word, in the order typed. */
  spellingsByWord: readonly (readonly string[])[];
  /** How many typos this reading assumes. */
  typoCount: number;
}

export function createQuery(words: readonly string[], typoCount: number): Query {
  return { spellingsByWord: words.map((word) => [word]), typoCount };
}
