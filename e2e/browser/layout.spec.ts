import { expect, test } from '../support/fixtures';
import {
  enlargeText,
  findClippedText,
  findSeriousViolations,
  settleScreen,
} from '../support/inspect-screen';
import { SCENES } from '../support/scenes';

const LAYOUTS = [
  { label: '390', width: 390, height: 844, textScale: 1 },
  { label: '320', width: 320, height: 568, textScale: 1 },
  { label: '1280', width: 1280, height: 844, textScale: 1 },
  { label: 'large-text', width: 390, height: 844, textScale: 1.4 },
];

for (const [sceneName, playScene] of Object.entries(SCENES)) {
  test(`${sceneName}: nothing is clipped or seriously inaccessible`, async ({
    phone,
    page,
    backend,
  }, testInfo) => {
    test.slow();
    async function captureScreen(name: string) {
      for (const { label, width, height, textScale } of LAYOUTS) {
        await page.setViewportSize({ width, height });
        const textStyle = await enlargeText(page, textScale);
        await settleScreen(page);
        await page.screenshot({
          path: `${testInfo.project.outputDir}/screens/${label}/${name}.png`,
        });
        await expect
          .configure({ soft: true })
          .poll(() => findClippedText(page), { message: `${name} at ${label}`, timeout: 3000 })
          .toEqual([]);
        await textStyle.evaluate((element) => element.remove());
      }
      expect.soft(await findSeriousViolations(page), name).toEqual([]);
    }
    await playScene({ phone, backend, captureScreen });
  });
}
