import { mkdir, readdir } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../../dev/testLogins.js';
import { launchChromium } from '../support/chromium.js';
import { openPreview } from '../support/preview.js';
import { startPreviewServer } from '../support/previewServer.js';
import { scaleText } from './scaleText.js';
import { VARIANTS } from './variants.js';

// Usage: node capture.js [--variants fr,ar,dark] [scene name prefix...]
// Each file of scenes/ exports `scenes`, a list of `{ name, residentId?, search?, run(app) }`.
// `run` calls `app.capture(imageName)` for each state, which writes output/<imageName>.<variant>.png.

const SCENE_DIRECTORY = new URL('scenes/', import.meta.url);
const OUTPUT_DIRECTORY = fileURLToPath(new URL('output/', import.meta.url));
const ANIMATION_DURATION_MS = 500;

async function loadScenes(namePrefixes) {
  const fileNames = await readdir(SCENE_DIRECTORY);
  const modules = await Promise.all(
    fileNames.map((name) => import(new URL(name, SCENE_DIRECTORY))),
  );
  return modules
    .flatMap((module) => module.scenes)
    .filter(({ name }) => namePrefixes.some((prefix) => name.startsWith(prefix)));
}

async function captureScene(browser, scene, variantName) {
  const variant = VARIANTS[variantName];
  const residentId = scene.residentId ?? variant.residentId;
  const app = await openPreview(browser, { ...variant, search: scene.search });

  async function capture(imageName) {
    await delay(ANIMATION_DURATION_MS);
    if (variant.fontScale) await app.page.evaluate(scaleText, variant.fontScale);
    await app.page.screenshot({ path: `${OUTPUT_DIRECTORY}${imageName}.${variantName}.png` });
  }

  async function scrollDown(distance = 2_000) {
    const { width, height } = app.page.viewportSize();
    await app.page.mouse.move(width / 2, height / 2);
    await app.page.mouse.wheel(0, distance);
  }

  const login = { email: TEST_LOGINS[residentId].email, password: TEST_LOGIN_PASSWORD };
  try {
    await scene.run({ ...app, login, residentId, capture, scrollDown });
    if (app.pageErrors.length > 0) throw new Error(app.pageErrors.join('\n'));
    console.log(`captured ${scene.name} (${variantName})`);
  } catch (error) {
    await capture(`failed-${scene.name}`);
    console.error(`failed ${scene.name} (${variantName}): ${error.message}`);
    process.exitCode = 1;
  }
  await app.close();
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { variants: { type: 'string', default: Object.keys(VARIANTS).join() } },
});
const scenes = await loadScenes(positionals.length > 0 ? positionals : ['']);
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const stopPreviewServer = await startPreviewServer();
const browser = await launchChromium();
try {
  for (const scene of scenes) {
    for (const variantName of values.variants.split(',')) {
      await captureScene(browser, scene, variantName);
    }
  }
} finally {
  await browser.close();
  await stopPreviewServer();
}
