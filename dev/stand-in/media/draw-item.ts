import type { Rank } from '../catalog/ranks';
import { derivePalette, type Palette } from './palettes';
import { addShadow, buildSvg } from './svg';

function buildItemSvg(palette: Palette, content: string): string {
  return buildSvg(
    256,
    256,
    palette,
    `<g stroke-linejoin="round" stroke-linecap="round">${addShadow(content)}</g>`,
  );
}

function drawShell(path: string): string {
  return `<path d="${path}" fill="url(#shell)"/><path d="${path}" fill="url(#pattern)"/>`;
}

function drawGem(centerY: number, radius: number, { accent }: Palette): string {
  return `<g transform="translate(128 ${centerY}) scale(${radius})">
    <path d="M0-1l.8 1-.8 1-.8-1z" fill="${accent}"/>
    <path d="M0-1v1h-.8z" fill="#fff" fill-opacity=".5"/>
    <path d="M0 1v-1h.8z" fill-opacity=".25"/>
  </g>`;
}

export function drawBuddy(palette: Palette): string {
  return buildItemSvg(
    palette,
    `<g fill="none" stroke="#8d8a86" stroke-width="5">
      <circle cx="128" cy="32" r="15"/><rect x="121" y="60" width="14" height="26" rx="7"/>
      <path d="M128 43v22" stroke="#57554f" stroke-width="6"/>
    </g>
    <path d="M128 80l62 35v72l-62 35-62-35v-72z" fill="url(#frame)"/>
    ${drawShell('M128 90l53 30v62l-53 30-53-30v-62z')}
    <path d="M128 108l38 21v44l-38 21-38-21v-44z" fill-opacity=".35"/>
    ${drawGem(151, 29, palette)}`,
  );
}

export function drawSpray(palette: Palette): string {
  const burst =
    'M128 24l22 34 38-16-2 42 40 12-28 30 24 34-41 6-3 42-36-20-26 32-16-38-41 8 10-40-37-20 35-22-12-40 42 6z';
  return buildItemSvg(
    palette,
    `<path d="${burst}" stroke="#fff" stroke-width="14"/>
    ${drawShell(burst)}
    <circle cx="130" cy="122" r="44" fill="${palette.accent}" stroke="#232226" stroke-width="6"/>
    <path d="M114 106v12M152 108l-11 6 11 5M108 133q22 24 45 0" fill="none" stroke="#232226" stroke-width="6"/>`,
  );
}

export function drawCard(palette: Palette): string {
  return buildItemSvg(
    palette,
    `<rect x="66" y="16" width="124" height="208" rx="9" fill="url(#frame)"/>
    ${drawShell('M72 22h112v170h-112z')}
    <circle cx="128" cy="88" r="54" fill="url(#glow)"/>
    <circle cx="128" cy="88" r="26" fill="${palette.accent}"/>
    <path d="M72 146l30-44 24 32 22-22 36 42v38h-112z" fill="${palette.dark}"/>
    <path d="M72 172l36-26 30 22 22-14 24 18v20h-112z" fill-opacity=".35"/>
    <path d="M104 208h48" stroke="${palette.accent}" stroke-width="4"/>`,
  );
}

export function drawFlex(palette: Palette): string {
  return buildItemSvg(
    palette,
    `<path d="M92 196h72l14 24h-100z" fill="url(#frame)"/>
    <path d="M104 208h48M36 122a96 24 -14 0 1 186-44" fill="none" stroke="${palette.accent}" stroke-width="4"/>
    ${drawShell('M128 18l58 56-10 62-48 48-48-48-10-62z')}
    <path d="M128 18l-24 70-34-14z" fill="#fff" fill-opacity=".35"/>
    <path d="M128 18l24 70-24 96-24-96z" fill="#fff" fill-opacity=".18"/>
    <path d="M186 74l-10 62-48 48 24-96z" fill-opacity=".25"/>
    <path d="M36 122a96 24 -14 0 0 186-44" fill="none" stroke="${palette.accent}" stroke-width="5"/>`,
  );
}

export function drawCurrency(palette: Palette): string {
  return buildItemSvg(
    palette,
    `<circle cx="128" cy="122" r="88" fill="url(#shell)"/>
    <circle cx="128" cy="122" r="70" fill-opacity=".3" stroke="${palette.accent}" stroke-width="3"/>
    ${drawGem(122, 48, palette)}`,
  );
}

export function drawRankEmblem({ color, step = 0 }: Rank): string {
  const palette = derivePalette(color);
  const pips = Array.from({ length: step }, (_, index) => {
    const centerX = 128 + (index - (step - 1) / 2) * 28;
    return `<path d="M${centerX} 206l10 11-10 11-10-11z" fill="url(#shell)"/>`;
  });
  return buildItemSvg(
    palette,
    `<path d="M18 62l58 22v66l-36-26 14-6-26-22 14-4zM238 62l-58 22v66l36-26-14-6 26-22-14-4z" fill="${palette.dark}"/>
    ${drawShell('M128 14l70 44v82l-70 56-70-56v-82z')}
    <path d="M128 14l70 44v82l-70 56z" fill-opacity=".12"/>
    <path d="M128 34l53 34v64l-53 42-53-42v-64z" fill="url(#frame)" stroke="${palette.accent}" stroke-width="2"/>
    <circle cx="128" cy="103" r="52" fill="url(#glow)"/>
    ${drawGem(103, 44, { ...palette, accent: palette.light })}
    ${pips.join('')}`,
  );
}
