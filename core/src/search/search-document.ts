import { MELEE_WEAPON_TYPE, type Skin } from '../schemas/catalog';
import { listCompoundWords, tokenizeText } from './tokenize';

const MELEE_SYNONYMS = 'knife knives';

export type SearchField = 'name' | 'collection' | 'weaponType' | 'codeName';

export interface Term {
  text: string;
  field: SearchField;
  /** The index of the term within its field. */
  position: number;
}

export interface SearchDocument {
  skin: Skin;
  terms: Term[];
}

export function createSearchDocument(skin: Skin): SearchDocument {
  const terms = extractTerms(skin.name, 'name');
  const otherTerms = [
    ...extractTerms(skin.collection ?? '', 'collection'),
    ...extractTerms(skin.weaponType, 'weaponType'),
    ...extractTerms(skin.weaponType === MELEE_WEAPON_TYPE ? MELEE_SYNONYMS : '', 'weaponType'),
    ...extractTerms(skin.codeName ?? '', 'codeName'),
  ];
  for (const term of otherTerms) {
    if (!terms.some(({ text }) => text === term.text)) terms.push(term);
  }
  return { skin, terms };
}

function extractTerms(value: string, field: SearchField): Term[] {
  const words = [...tokenizeText(value), ...listCompoundWords(value)];
  return words.map((text, position) => ({ text, field, position }));
}
