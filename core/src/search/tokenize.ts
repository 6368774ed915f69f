const MARKS_AND_APOSTROPHES = /[\p{M}'`‘’ʼ]/gu;
const WORD = /[\p{L}\p{N}]+/gu;
const PLAIN_TEXT = /^[A-Za-z0-9 ]*$/;

/** Splits `text` at spaces and punctuation into lowercase words without accents or apostrophes. */
export function tokenizeText(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS_AND_APOSTROPHES, '')
    // Unicode has no decomposition for this letter.
    .replace(/ø/g, 'o');
  return normalizedText.match(WORD) ?? [];
}

/** Returns the words that omitted punctuation creates: "prime20" and "20" for "Prime//2.0". */
export function listCompoundWords(text: string): string[] {
  if (PLAIN_TEXT.test(text)) return [];
  return text.split(' ').flatMap((segment) => {
    const words = tokenizeText(segment);
    return words.slice(0, -1).map((_, index) => words.slice(index).join(''));
  });
}
