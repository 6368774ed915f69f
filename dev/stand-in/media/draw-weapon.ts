import type { Palette } from './palettes';
import { addShadow, buildSvg } from './svg';
import type { WeaponShape } from './weapon-shapes';

function drawLayers(
  { frame, shell, cut, trim }: WeaponShape,
  { accent, dark }: Palette,
  transform: string,
): string {
  return addShadow(`<g transform="${transform}" stroke-linejoin="round">
    <path d="${frame}" fill="url(#frame)" stroke="#fff" stroke-opacity=".16" stroke-width="2" paint-order="stroke"/>
    <path d="${shell}" fill="url(#shell)" stroke="${dark}" stroke-opacity=".7"/>
    <path d="${shell}" fill="url(#pattern)"/>
    <path d="${cut}" fill="#1b1a1e" fill-opacity=".45"/>
    <path d="${trim}" fill="${accent}" stroke="${accent}" stroke-opacity=".16" stroke-width="3"/>
  </g>`);
}

export function drawWeapon(shape: WeaponShape, palette: Palette): string {
  return buildSvg(504, 204, palette, drawLayers(shape, palette, 'translate(12 10)'));
}

export function drawSwatch(palette: Palette): string {
  return buildSvg(
    128,
    128,
    palette,
    '<circle cx="64" cy="64" r="91" fill="url(#shell)" transform="rotate(-45 64 64)"/>',
  );
}

export function drawBundle(shape: WeaponShape, palette: Palette): string {
  return buildSvg(
    960,
    480,
    palette,
    `<rect width="960" height="480" fill="url(#shell)"/>
    <rect width="320" height="160" fill="url(#pattern)" transform="scale(3)" opacity=".45"/>
    <ellipse cx="480" cy="240" rx="560" ry="330" fill="url(#glow)"/>
    <path d="M480 30l210 210-210 210-210-210z" fill="${palette.accent}" fill-opacity=".6"/>
    <path d="M480-20l260 260-260 260-260-260z" fill="none" stroke="#fff" stroke-opacity=".4" stroke-width="2"/>
    ${drawLayers(shape, palette, 'translate(110 172) rotate(-11) scale(1.45)')}`,
  );
}
