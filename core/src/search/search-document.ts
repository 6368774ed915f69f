import { MELEE_WEAPON_TYPE, type Skin } from '../schemas/catalog';
import { listCompoundWords, tokenizeText } from './tokenize';

const MELEE_KEYWORDS = 'melee knife knives';

export type SearchField = 'name' | 'collection' | 'weaponType' | 'codeName';

export interface Term {
  text: string;
  field: SearchField;
  /** The index of the term within its field. */
  position: number;
}

export interface SearchDocument {
  skin: Skin;
  /** A word that occurs in several fields is listed for the best-ranking one only. */
  terms: Term[];
}

export function createSearchDocuments(skins: readonly Skin[]): SearchDocument[] {
  const extractCollectionTerms = createCachedExtractor('collection');
  const extractWeaponTerms = createCachedExtractor('weaponType');
  const extractCodeNameTerms = createCachedExtractor('codeName');

  return skins.map((skin) => {
    const terms = extractTerms(skin.name, 'name');
    const otherTerms = extractCollectionTerms(skin.collection ?? '').concat(
      extractWeaponTerms(skin.weaponType === MELEE_WEAPON_TYPE ? MELEE_KEYWORDS : skin.weaponType),
      extractCodeNameTerms(skin.codeName ?? ''),
    );
    for (const term of otherTerms) {
      if (!terms.some(({ text }) => text === term.text)) terms.push(term);
    }
    return { skin, terms };
  });
}

/** Many skins share these fields' values, and tokenizing is the slowest part of indexing. */
function createCachedExtractor(field: SearchField): (value: string) => Term[] {
  const termsByValue = new Map<string, Term[]>();
  return (value) => {
    const terms = termsByValue.get(value) ?? extractTerms(value, field);
    termsByValue.set(value, terms);
    return terms;
  };
}

function extractTerms(value: string, field: SearchField): Term[] {
  const words = tokenizeText(value).concat(listCompoundWords(value));
  return words.map((text, position) => ({ text, field, position }));
}
