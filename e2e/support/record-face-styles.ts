import type { Page } from '@playwright/test';

/** Records each inline style that a Night Market card's revealed face goes through. */
export async function recordFaceStyles(page: Page) {
  const styles = await page.evaluateHandle(() => {
    const recorded: string[] = [];
    new MutationObserver(() => {
      const face = document.querySelector('[data-testid="revealed-face"]');
      if (face) recorded.push(face.getAttribute('style'));
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return recorded;
  });
  return () => styles.jsonValue();
}
