import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

import { findChromium } from '../backend/find-chromium';
import { BRAND_IMAGES } from './images';

const OUTPUT_DIRECTORY = new URL('../../app/assets/', import.meta.url);

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();

for (const { fileName, sizeInPixels, svg } of BRAND_IMAGES) {
  const path = fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY));
  await page.setViewportSize({ width: sizeInPixels, height: sizeInPixels });
  await page.setContent(`<body style="display: grid; margin: 0">${svg}</body>`);
  await page.screenshot({ path, omitBackground: true });
  console.log(`Wrote ${path}`);
}

await browser.close();
