import { COLORS } from '@vitrine/core';

import { DARK_PALETTE, drawMark, LIGHT_PALETTE, MONOCHROME_PALETTE } from './mark';

interface BrandImage {
  fileName: string;
  sizeInPixels: number;
  svg: string;
}

const BACKGROUND = `<circle r="100%" fill="${COLORS.carbon}" />`;

const GLOW = `
  <radialGradient id="glow">
    <stop offset="0" stop-color="${COLORS.bronze}" stop-opacity="0.6" />
    <stop offset="0.5" stop-color="${COLORS.bronze}" stop-opacity="0.18" />
    <stop offset="1" stop-color="${COLORS.bronze}" stop-opacity="0" />
  </radialGradient>
  <circle cy="10" r="70" fill="url(#glow)" />`;

/** `markHeightRatio` is the mark's height as a fraction of the square image. */
function buildSvg(markHeightRatio: number, ...layers: string[]) {
  const size = 100 / markHeightRatio;
  return `<svg viewBox="${-size / 2} ${-size / 2} ${size} ${size}">${layers.join('')}</svg>`;
}

/** Keeps the mark inside the 66 dp circle that no launcher masks on a 108 dp layer. */
const ADAPTIVE_HEIGHT_RATIO = 0.38;

export const BRAND_IMAGES: BrandImage[] = [
  {
    fileName: 'icon.png',
    sizeInPixels: 1024,
    svg: buildSvg(0.6, BACKGROUND, GLOW, drawMark(DARK_PALETTE, 3.5)),
  },
  {
    fileName: 'adaptive-icon.png',
    sizeInPixels: 1024,
    svg: buildSvg(ADAPTIVE_HEIGHT_RATIO, GLOW, drawMark(DARK_PALETTE, 3.5)),
  },
  {
    fileName: 'monochrome-icon.png',
    sizeInPixels: 1024,
    svg: buildSvg(ADAPTIVE_HEIGHT_RATIO, drawMark(MONOCHROME_PALETTE, 5)),
  },
  {
    fileName: 'notification-icon.png',
    sizeInPixels: 96,
    svg: buildSvg(0.9, drawMark(MONOCHROME_PALETTE, 7)),
  },
  {
    fileName: 'splash-icon.png',
    sizeInPixels: 1024,
    svg: buildSvg(0.56, drawMark(LIGHT_PALETTE, 3)),
  },
];
