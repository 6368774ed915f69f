import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const LONGEST_ANIMATION_MS = 450;

/** Waits for pictures and animations, and hides the banners that stand in for the phone's. */
export async function settleScreen(page: Page) {
  await page.addStyleTag({
    content: '[role="alert"][aria-label="Notification"] { display: none }',
  });
  await page.getByText('Added to wishlist').waitFor({ state: 'detached' });
  await page.waitForTimeout(LONGEST_ANIMATION_MS);
}

export async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`));
}

/** Lists text that leaves the window or is cut off, other than by scrolling or an ellipsis. */
export function findClippedText(page: Page) {
  return page.evaluate(() => {
    function isClipped(element: Element) {
      const bounds = element.getBoundingClientRect();
      const scrolls = { x: false, y: false };
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        const { left, right, top, bottom } = parent.getBoundingClientRect();
        scrolls.x ||= overflowX === 'auto';
        scrolls.y ||= overflowY === 'auto';
        if (
          overflowX === 'hidden' &&
          !scrolls.x &&
          (bounds.left < left - 1 || bounds.right > right + 1)
        )
          return true;
        if (
          overflowY === 'hidden' &&
          !scrolls.y &&
          (bounds.top < top - 1 || bounds.bottom > bottom + 1)
        )
          return true;
      }
      return (
        element.scrollWidth > element.clientWidth + 1 &&
        getComputedStyle(element).textOverflow !== 'ellipsis'
      );
    }
    const texts = [...document.querySelectorAll('[dir="auto"]:not(input, [aria-hidden="true"] *)')];
    return texts
      .filter((element) => element.checkVisibility() && isClipped(element))
      .map((element) => element.textContent);
  });
}

/** A browser has no system text size, so this scales each of the app's sizes as a phone would. */
export function enlargeText(page: Page, scale: number) {
  const rules = Array.from(
    { length: 40 },
    (_, size) => `
    .text-\\[${size}px\\] { font-size: ${size * scale}px !important }
    .leading-\\[${size}px\\] { line-height: ${size * scale}px !important }`,
  );
  return page.addStyleTag({ content: rules.join('') });
}
