import { expect, test } from '../support/fixtures';
import { settleScreen } from '../support/inspect-screen';
import { SCENES } from '../support/scenes';

const SCREENS_BY_SCENE = {
  'skin detail': ['skin'],
  'wishlist and planner': ['home', 'wishlist', 'planner'],
  markets: ['night-market'],
  'history and profile': ['history'],
};

for (const [sceneName, screenNames] of Object.entries(SCREENS_BY_SCENE)) {
  test(`saves the README screenshots of ${sceneName}`, async ({ phone, page, backend }) => {
    const savedNames = [];
    async function captureScreen(name: string) {
      if (!screenNames.includes(name)) return;
      await settleScreen(page);
      await page.screenshot({ path: `docs/screenshots/${name}.png` });
      savedNames.push(name);
    }
    await SCENES[sceneName]({ phone, backend, captureScreen });
    expect(savedNames).toEqual(screenNames);
  });
}
