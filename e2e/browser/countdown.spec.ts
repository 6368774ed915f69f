import { expect, test } from '../support/fixtures';

/** Records, through React's DevTools hook, the text of the outermost components of each render. */
function installRenderRecorder() {
  const PERFORMED_WORK_FLAG = 1;
  const renderedTexts = [];
  const readText = (fiber) => fiber && (fiber.stateNode?.textContent ?? readText(fiber.child));

  function visitFiber(fiber) {
    if (fiber.flags & PERFORMED_WORK_FLAG) return renderedTexts.push(readText(fiber));
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visitFiber(child);
  }

  const hook = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_id, root) => visitFiber(root.current),
  };
  Object.assign(globalThis, { renderedTexts, __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
}

test('a tick of the countdown renders nothing else', async ({ phone, page }) => {
  await phone.signIn('Ava');
  await page.addInitScript(installRenderRecorder);
  await page.reload();

  await expect
    .poll(() => page.evaluate(() => globalThis.renderedTexts.slice(-4)))
    .toEqual(Array(4).fill(expect.stringMatching(/^Resets in [\d:]+$/)));
});
