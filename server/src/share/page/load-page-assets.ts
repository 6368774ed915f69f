import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { COLORS } from '@vitrine/core';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@fontsource-variable/instrument-sans/files/instrument-sans-latin-wght-normal.woff2',
);

export async function loadPageAssets() {
  const colorVariables = Object.entries(COLORS).map(([name, value]) => `--${name}: ${value};`);
  const stylesheet = await readFile(new URL('share-page.css', import.meta.url), 'utf8');
  return [
    {
      fileName: 'share-page.css',
      contentType: 'text/css; charset=utf-8',
      body: `:root { ${colorVariables.join(' ')} }\n${stylesheet}`,
    },
    {
      fileName: 'instrument-sans.woff2',
      contentType: 'font/woff2',
      body: await readFile(FONT_PATH),
    },
    {
      fileName: 'icon.svg',
      contentType: 'image/svg+xml',
      body: await readFile(new URL('icon.svg', import.meta.url)),
    },
  ];
}
