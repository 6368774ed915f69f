import { InputError } from '../input-error';
import type { OwnedSkin } from '../players';
import { parseVariantName, type WireCatalog, type WireSkin } from './wire-catalog';

const SUGGESTION_COUNT = 5;

function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function listSkins(catalog: WireCatalog): WireSkin[] {
  return catalog.weapons.flatMap((weapon) => weapon.skins);
}

/** Ignores case, spaces, accents and punctuation in `name`. */
export function getSkinByName(catalog: WireCatalog, name: string): WireSkin {
  const skins = listSkins(catalog);
  const normalizedName = normalizeName(name);
  const skin = skins.find(({ displayName }) => normalizeName(displayName) === normalizedName);
  if (skin) return skin;

  const suggestions = skins
    .map(({ displayName }) => displayName)
    .filter((candidate) => normalizeName(candidate).startsWith(normalizedName.slice(0, 3)))
    .slice(0, SUGGESTION_COUNT);
  const hint = suggestions.length > 0 ? ` Similar names: ${suggestions.join(', ')}.` : '';
  throw new InputError(`No skin is named "${name}".${hint}`);
}

function getVariantId(skin: WireSkin, name: string): string {
  const chroma = skin.chromas.find(
    ({ displayName }) => normalizeName(parseVariantName(displayName)) === normalizeName(name),
  );
  if (!chroma) throw new InputError(`${skin.displayName} has no variant "${name}".`);
  return chroma.uuid;
}

export function resolveOwnedIds(
  catalog: WireCatalog,
  { skin: name, level = 1, variants = [] }: OwnedSkin,
) {
  const skin = getSkinByName(catalog, name);
  if (level > skin.levels.length) {
    throw new InputError(
      `level is ${level}, but the top level of ${skin.displayName} is ${skin.levels.length}.`,
    );
  }
  return {
    levelIds: skin.levels.slice(0, level).map(({ uuid }) => uuid),
    variantIds: variants.map((variant) => getVariantId(skin, variant)),
  };
}
