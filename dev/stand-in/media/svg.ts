import type { Palette } from './palettes';
import { PATTERNS } from './patterns';

/** The shadow is a separate layer: a filter on `content` itself would rasterize and blur it. */
export function addShadow(content: string): string {
  return `<g filter="url(#shadow)" opacity=".22">${content}</g>${content}`;
}

/** `content` may reference the paints #shell, #frame, #pattern and #glow. */
export function buildSvg(width: number, height: number, palette: Palette, content: string): string {
  const { light, dark, accent, pattern } = palette;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
  <defs>
    <linearGradient id="shell" x2="0" y2="1"><stop stop-color="${light}"/><stop offset="1" stop-color="${dark}"/></linearGradient>
    <linearGradient id="frame" x2="0" y2="1"><stop stop-color="#39383e"/><stop offset="1" stop-color="#232226"/></linearGradient>
    <radialGradient id="glow"><stop stop-color="${accent}" stop-opacity=".55"/><stop offset="1" stop-color="${accent}" stop-opacity="0"/></radialGradient>
    <pattern id="pattern" width="36" height="36" patternUnits="userSpaceOnUse" patternTransform="scale(.7)">
      <path d="${pattern ? PATTERNS[pattern] : ''}" fill="none" stroke="${accent}" stroke-opacity=".2" stroke-width="1.5" stroke-linecap="round"/>
    </pattern>
    <filter id="shadow" x="-30%" y="-40%" width="160%" height="200%"><feGaussianBlur in="SourceAlpha" stdDeviation="8"/><feOffset dy="11"/></filter>
  </defs>
  ${content}
</svg>`;
}
