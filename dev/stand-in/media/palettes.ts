import { colord } from 'colord';
import seedrandom from 'seedrandom';

import { PATTERNS } from './patterns';

type PatternName = keyof typeof PATTERNS;

export interface Palette {
  light: string;
  dark: string;
  accent: string;
  pattern?: PatternName;
}

function definePalette(
  light: string,
  dark: string,
  accent: string,
  pattern?: PatternName,
): Palette {
  return { light, dark, accent, pattern };
}

const COLLECTION_PALETTES: Record<string, Palette> = {
  Arcane: definePalette('#c9a768', '#5c4526', '#ff6fc1', 'circuit'),
  'Champions 2021': definePalette('#55504a', '#1d1b1a', '#f0cc72', 'stripes'),
  Ego: definePalette('#fbfaf7', '#b9b6b0', '#23211f', 'stripes'),
  Elderflame: definePalette('#6b5647', '#2b211c', '#ff8a2b', 'scales'),
  Forsaken: definePalette('#4f8f70', '#1d4034', '#d9f28a'),
  "Fortune's Hand": definePalette('#46528f', '#1c2148', '#f2d49b', 'sparkles'),
  "Gaia's Vengeance": definePalette('#f3eee4', '#b3a895', '#e0392f'),
  Glitchpop: definePalette('#ff52c3', '#6d2fd6', '#ffe94d'),
  'Gravitational Uranium Neuroblaster': definePalette('#dfe8e6', '#6f9a9c', '#ff6a3d'),
  Ignite: definePalette('#e85a3c', '#7d1a1c', '#ffd98a', 'waves'),
  Infantry: definePalette('#a4713f', '#53331a', '#d9cfb8'),
  Ion: definePalette('#ffffff', '#bcc8d6', '#35b6ff'),
  Kingdom: definePalette('#e6e3dc', '#8f9094', '#f0a028'),
  Kuronami: definePalette('#4d6690', '#161f36', '#8fe3ff', 'waves'),
  Magepunk: definePalette('#b98a4e', '#4d3320', '#5ff0e6', 'circuit'),
  Minima: definePalette('#62646a', '#26272b', '#eadfc6'),
  Mystbloom: definePalette('#f5c9e6', '#8f68b5', '#fff6d0', 'scales'),
  Oni: definePalette('#ad3f2e', '#551814', '#7cf0b8'),
  Prime: definePalette('#ffffff', '#c4c1ba', '#e0ac2b'),
  'Protocol 781-A': definePalette('#7b818a', '#2c3037', '#ff4d4d', 'circuit'),
  Reaver: definePalette('#8676b0', '#3c3060', '#cfa6ff'),
  'RGX 11z Pro': definePalette('#5b646b', '#1f2428', '#9dff4a', 'circuit'),
  Rush: definePalette('#f4f4f2', '#a5adb8', '#f0483e', 'stripes'),
  Sakura: definePalette('#fff0f4', '#e9a9c0', '#d6457a'),
  Singularity: definePalette('#5c5178', '#1b1727', '#f08cff', 'facets'),
  Smite: definePalette('#3f74d6', '#16275e', '#b8ecff', 'facets'),
  Songsteel: definePalette('#dfe6ea', '#73889a', '#e6c06a', 'waves'),
  Sovereign: definePalette('#fffaf0', '#cbb684', '#3aa7e0'),
  Spectrum: definePalette('#ffffff', '#b9b4e6', '#ff4fa3', 'facets'),
  'VCT LOCK//IN': definePalette('#4aa89a', '#143c44', '#f2e6b8', 'stripes'),
  Velocity: definePalette('#f0704a', '#8f2420', '#fff0d6', 'stripes'),
  Wasteland: definePalette('#b0956a', '#5e4530', '#7fc4b8', 'facets'),
  Wayfinder: definePalette('#7fa070', '#2f4a38', '#f5d98a', 'waves'),
  Winterwunderland: definePalette('#a9d4f5', '#3f66ad', '#ffffff', 'sparkles'),
};

const VARIANT_PALETTES: [RegExp, Palette][] = [
  [/red|ruby|scarlet/i, definePalette('#bd4038', '#591a19', '#ffb199')],
  [/black|obsidian|onyx|tsubame/i, definePalette('#555557', '#161617', '#e4dfd3')],
  [/white|pearl|ivory|cream|tundra/i, definePalette('#ffffff', '#c6c6c8', '#57b8c9')],
  [/blue|cobalt|navy|kumo|night/i, definePalette('#4d86dc', '#1b3473', '#b0e6ff')],
  [/green|emerald|venom|camo|emea/i, definePalette('#55a668', '#1c4a2e', '#d6ffa1')],
  [/purple|violet|indigo|dusk|twilight/i, definePalette('#9a66d9', '#41237a', '#f0c4ff')],
  [/yellow/i, definePalette('#ffe26b', '#c79a1c', '#3b3320')],
  [/gold/i, definePalette('#ecca78', '#93692a', '#fff7dc')],
  [/pink|rose|hana|bubblegum/i, definePalette('#ffb3d3', '#cf558f', '#fff3f8')],
  [/orange|sunset|americas/i, definePalette('#ff9d4d', '#b04616', '#ffeec2')],
  [/silver|gr[ae]y|chrome/i, definePalette('#d5d9de', '#757c87', '#ffffff')],
  [/teal|sea|aqua|pacific/i, definePalette('#52cfc4', '#15646b', '#defff8')],
  [/tan|copper|bronze|brown|desert/i, definePalette('#cfa273', '#73502e', '#fff0d4')],
];

const PATTERN_NAMES = Object.keys(PATTERNS) as PatternName[];

function generatePalette(name: string): Palette {
  const random = seedrandom.alea(name);
  const hue = random() * 360;
  const saturation = 25 + random() * 35;
  const lightness = 42 + random() * 22;
  return {
    light: colord({ h: hue, s: saturation, l: lightness }).toHex(),
    dark: colord({ h: hue + 14, s: saturation, l: lightness - 28 }).toHex(),
    accent: colord({ h: hue + 150, s: 90, l: 82 }).toHex(),
    pattern: PATTERN_NAMES[Math.floor(random() * PATTERN_NAMES.length)],
  };
}

export function getCollectionPalette(collectionName: string): Palette {
  return COLLECTION_PALETTES[collectionName] ?? generatePalette(collectionName);
}

function getColorPalette(colorName: string): Palette {
  return (
    VARIANT_PALETTES.find(([namePattern]) => namePattern.test(colorName))?.[1] ??
    generatePalette(colorName)
  );
}

/** A name such as "Red/Blue" gives a red shell with a blue accent. */
export function getVariantPalette(variantName: string, { pattern }: Palette): Palette {
  const [shellColor = variantName, accentColor] = variantName.split('/');
  const palette = getColorPalette(shellColor);
  const accent = accentColor ? getColorPalette(accentColor).light : palette.accent;
  return { ...palette, accent, pattern };
}

export function derivePalette(color: string): Palette {
  const base = colord(color);
  return definePalette(
    base.lighten(0.1).toHex(),
    base.darken(0.24).desaturate(0.15).toHex(),
    base.lighten(0.28).toHex(),
  );
}
