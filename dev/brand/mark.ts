import { COLORS } from '@vitrine/core';

interface MarkPalette {
  frame: string;
  centerFacet: string;
  /** Clockwise from the top left. */
  sideFacets: string[];
}

const GOLD_FACETS = [80, 58, 20, 40].map(
  (goldPercent) => `color-mix(in oklab, ${COLORS.gold} ${goldPercent}%, ${COLORS.bronze})`,
);

export const DARK_PALETTE: MarkPalette = {
  frame: COLORS.paper,
  centerFacet: COLORS.gold,
  sideFacets: GOLD_FACETS,
};

export const LIGHT_PALETTE: MarkPalette = {
  frame: COLORS.carbon,
  centerFacet: COLORS.gold,
  sideFacets: GOLD_FACETS,
};

/** Android reads only the alpha channel of themed and notification icons. */
export const MONOCHROME_PALETTE: MarkPalette = {
  frame: 'white',
  centerFacet: 'white',
  sideFacets: ['white', 'white', 'white', 'white'],
};

/** Draws a diamond under a bell jar as SVG elements, 100 units high and centred on the origin. */
export function drawMark(
  { frame, centerFacet, sideFacets }: MarkPalette,
  strokeWidth: number,
): string {
  const [topLeft, topRight, bottomRight, bottomLeft] = sideFacets;
  return `
    <circle cy="-44.5" r="5.5" fill="${frame}" />
    <g fill="none" stroke="${frame}" stroke-width="${strokeWidth}" stroke-linecap="round">
      <path d="M-37 46 V1 A37 37 0 0 1 37 1 V46" />
      <path d="M-46 46 H46" stroke-width="${strokeWidth + 2}" />
      <path d="M-27.5 -6.4 A28.5 28.5 0 0 1 -12 -24.8" stroke-width="2.5" opacity="0.35" />
    </g>
    <g transform="translate(0 11)">
      <path d="M0 -22 L22 0 L0 22 L-22 0 Z" fill="${topLeft}" />
      <path d="M0 -22 L22 0 L0 22 Z" fill="${topRight}" />
      <path d="M-22 0 H22 L0 22 Z" fill="${bottomLeft}" />
      <path d="M0 0 H22 L0 22 Z" fill="${bottomRight}" />
      <path d="M0 -11 L11 0 L0 11 L-11 0 Z" fill="${centerFacet}" />
    </g>`;
}
