import { assert, constantFrom, nat, property, shuffledSubarray, string } from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildSkin } from '../../test/builders';
import { createSkinSearch, MAX_QUERY_LENGTH } from './skin-search';

const SKINS = [
  ['Reaver Vandal', 'Vandal', 'Reaver', 'Soulstealer'],
  ['Reaver Phantom', 'Phantom', 'Reaver', 'Soulstealer2'],
  ['Reaver Karambit', 'Melee', 'Reaver', 'Soulstealer2'],
  ['Reverie Phantom', 'Phantom', 'Reverie', 'StainedGlass'],
  ['Prime//2.0 Odin', 'Odin', 'Prime//2.0', 'HypeBeast2'],
  ['Prime Vandal', 'Vandal', 'Prime', 'HypeBeast'],
  ['K/TAC Blade', 'Melee', 'K/TAC', 'Kingdom2'],
  ['Kingdom Spectre', 'Spectre', 'Kingdom', 'Kingdom'],
  ["Gaia's Vengeance Ghost", 'Ghost', "Gaia's Vengeance", 'Ashen'],
  ['XERØFANG Ghost', 'Ghost', 'XERØFANG', 'Hypedragon'],
  ['VCT x KRÜ Classic', 'Classic', 'VCT x KRÜ', 'VCTCaps24_KRU'],
  ['Elderflame Judge', 'Judge', 'Elderflame', 'Dragon'],
  ['Singularity Butterfly Knife', 'Melee', 'Singularity', 'Edge2'],
  ['Singularity Knife', 'Melee', 'Singularity', 'Edge'],
  ['Waveform', 'Melee', 'Spectrum', 'Atlas'],
  ['Spectrum Bulldog', 'Bulldog', 'Spectrum', 'Atlas'],
  ['Bulletbox Bulldog', 'Bulldog', 'Bulletbox', 'Counterculture'],
  ['Ion Sheriff', 'Sheriff', 'Ion', 'Oblivion'],
  ['.EXE Judge', 'Judge', '.EXE', 'Grid'],
  ['Wayfinder Shorty', 'Shorty', null, null],
].map(([name, weaponType, collection, codeName]) =>
  buildSkin({ id: name, name, weaponType, collection, codeName }),
);

const searchSkins = createSkinSearch(SKINS);
const searchNames = (query) => searchSkins(query).map((skin) => skin.name);
const nameArbitrary = constantFrom(...SKINS.map((skin) => skin.name));

describe('matching', () => {
  it.each([
    ['case', 'rEAVER vANDAL', 'Reaver Vandal'],
    ['extra whitespace', '  reaver \t vandal ', 'Reaver Vandal'],
    ['an omitted accent', 'kru', 'VCT x KRÜ Classic'],
    ['added accents', 'rëávêr vandal', 'Reaver Vandal'],
    ['O for Ø', 'xero', 'XERØFANG Ghost'],
    ['full-width forms', 'ＲＥＡＶＥＲ　ｖａｎｄａｌ', 'Reaver Vandal'],
    ['omitted punctuation', 'ktac', 'K/TAC Blade'],
    ['typed punctuation', 'k/tac', 'K/TAC Blade'],
    ['a space for punctuation', 'prime 2.0', 'Prime//2.0 Odin'],
    ['partly omitted punctuation', 'prime 20', 'Prime//2.0 Odin'],
    ['an omitted apostrophe', 'gaias', "Gaia's Vengeance Ghost"],
    ['a typographic apostrophe', 'gaia’s', "Gaia's Vengeance Ghost"],
    ['unfinished words', 'reav vand', 'Reaver Vandal'],
    ['a typo in an unfinished word', 'eldref', 'Elderflame Judge'],
    ['a typo in a short word', 'ino', 'Ion Sheriff'],
    ['a typo in each word', 'raever vnadal', 'Reaver Vandal'],
    ['a typo together with omitted punctuation', 'ktca', 'K/TAC Blade'],
  ])('tolerates %s', (_description, query, expectedName) => {
    expect(searchNames(query)).toEqual([expectedName]);
  });

  it.each(['knife', 'knives', 'melee'])('finds every melee for "%s"', (query) => {
    const melees = SKINS.filter((skin) => skin.weaponType === 'Melee');
    expect(new Set(searchSkins(query))).toEqual(new Set(melees));
  });

  it('finds a skin by a collection that its name lacks', () => {
    expect(searchNames('spectrum knife')).toEqual(['Waveform']);
  });

  it('finds a skin by its code name', () => {
    expect(searchNames('dragon')).toEqual(['Elderflame Judge']);
  });

  it('returns all matches without a limit', () => {
    const skins = Array.from({ length: 500 }, (_, index) => buildSkin({ id: `skin-${index}` }));
    expect(createSkinSearch(skins)('vandal')).toHaveLength(500);
  });

  it('keeps a skin in the results at every keystroke of its name', () => {
    for (const { name } of SKINS) {
      for (let length = 2; length <= name.length; length++) {
        expect(searchNames(name.slice(0, length))).toContain(name);
      }
    }
  });

  it('finds a name with its words in any order', () => {
    const shuffledNameArbitrary = nameArbitrary.chain((name) => {
      const words = name.split(' ');
      return shuffledSubarray(words, { minLength: words.length }).map((shuffledWords) => [
        name,
        shuffledWords.join(' '),
      ]);
    });
    assert(
      property(shuffledNameArbitrary, ([name, query]) => {
        expect(searchNames(query)[0]).toBe(name);
      }),
    );
  });

  it.each([
    ['insertion', (rest, character) => character + rest],
    ['deletion', (rest) => rest.slice(1)],
    ['substitution', (rest, character) => character + rest.slice(1)],
    ['transposition', (rest) => rest.charAt(1) + rest.charAt(0) + rest.slice(2)],
    ['stray space', (rest) => ` ${rest}`],
  ])('ranks a name in the top 3 after one %s at any index', (_description, applyTypo) => {
    assert(
      property(nameArbitrary, nat(), constantFrom(...'aeinqsx'), (name, offset, character) => {
        const index = offset % name.length;
        const query = name.slice(0, index) + applyTypo(name.slice(index), character);
        expect(searchNames(query).slice(0, 3)).toContain(name);
      }),
      { numRuns: 2000 },
    );
  });
});

describe('ranking', () => {
  it('puts an exact name above a longer name with the same words', () => {
    expect(searchNames('singularity knife')).toEqual([
      'Singularity Knife',
      'Singularity Butterfly Knife',
    ]);
  });

  it('puts a name above a collection', () => {
    expect(searchNames('spectrum')).toEqual(['Spectrum Bulldog', 'Waveform']);
  });

  it('puts a name above a code name', () => {
    expect(searchNames('kingdom')).toEqual(['Kingdom Spectre', 'K/TAC Blade']);
  });

  it('puts a name that starts with the query above one that contains it', () => {
    expect(searchNames('bull')).toEqual(['Bulletbox Bulldog', 'Spectrum Bulldog']);
  });

  it('puts an unfinished word above the same letters read as a typo', () => {
    expect(searchNames('rever phantom')).toEqual(['Reverie Phantom', 'Reaver Phantom']);
    expect(searchNames('phantom rever')).toEqual(['Reverie Phantom', 'Reaver Phantom']);
  });
});

describe('precision', () => {
  it.each(['reaver', 'reav', 'raever'])('lists only the Reaver skins for "%s"', (query) => {
    expect(searchNames(query)).toEqual(['Reaver Vandal', 'Reaver Phantom', 'Reaver Karambit']);
  });

  it('matches each query word to a different word of the skin', () => {
    expect(searchNames('bull bull')).toEqual(['Bulletbox Bulldog']);
  });

  it('ignores a short prefix of a code name', () => {
    expect(searchNames('dr')).toEqual([]);
  });

  it.each(['qwerty', 'zzz', 'z z', 'hello world', '龙', 'reaver judge', 'constructor'])(
    'finds nothing for "%s"',
    (query) => {
      expect(searchNames(query)).toEqual([]);
    },
  );
});

describe('input limits', () => {
  it.each(['', '   ', '//.', '’', '🔥'])('finds nothing for "%s", which has no word', (query) => {
    expect(searchNames(query)).toEqual([]);
  });

  it('ignores the characters past MAX_QUERY_LENGTH', () => {
    const query = 'waveform'.padEnd(MAX_QUERY_LENGTH) + 'z'.repeat(100_000);
    expect(searchNames(query)).toEqual(['Waveform']);
  });

  it('finds nothing in an empty catalog', () => {
    expect(createSkinSearch([])('reaver')).toEqual([]);
  });

  it('returns no skin twice for any string', () => {
    assert(
      property(string({ unit: constantFrom(...'reavs k/é\ud83d') }), (query) => {
        const skins = searchSkins(query);
        expect(new Set(skins).size).toBe(skins.length);
      }),
    );
  });
});
