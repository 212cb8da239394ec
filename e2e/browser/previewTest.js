import { expect, test as baseTest } from 'vitest';
import { launchChromium } from '../support/chromium.js';
import { openPreview } from '../support/preview.js';

/** A test whose `openApp(options)` opens the preview. An uncaught error in the page fails it. */
export const test = baseTest.extend({
  async openApp({ task }, runTest) {
    const browser = await launchChromium();
    const previews = [];
    await runTest(async (options) => {
      previews.push(await openPreview(browser, options));
      return previews.at(-1);
    });
    await browser.close();
    expect(
      previews.flatMap((preview) => preview.pageErrors),
      task.name,
    ).toEqual([]);
  },
});
