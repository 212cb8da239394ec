import { readFileSync } from 'node:fs';
import { PREVIEW_URL } from './previewServer.js';

const PAGE_TIMEOUT_MS = 40_000;
const BACKEND_URL = /:(9099|8080|5001)\//;

function readTranslation(locale, key) {
  const [namespace, ...path] = key.split('.');
  const url = new URL(
    `../../frontend/src/i18n/locales/${locale}/${namespace}.json`,
    import.meta.url,
  );
  const text = path.reduce((value, name) => value?.[name], JSON.parse(readFileSync(url)));
  if (typeof text !== 'string') throw new Error(`locale ${locale} has no translation key ${key}`);
  return text;
}

/** Runs in the page, and chooses `locale` as the language sheet would. */
function storeLocale(locale) {
  if (localStorage.getItem('dwira.settings')) return;
  localStorage.setItem('dwira.settings', JSON.stringify({ chosenLocale: locale }));
  localStorage.setItem('preview.layoutDirection', locale === 'ar' ? 'rtl' : 'ltr');
}

/**
 * Opens the dev entry at phone size in a new browser context, and resolves to its `page` and the
 * actions of a user. Each action that takes a `key` finds its control by that translation key.
 */
export async function openPreview(browser, options = {}) {
  const { locale = 'en', colorScheme = 'light', width = 390, height = 844 } = options;
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: options.deviceScaleFactor ?? 1,
    colorScheme,
    reducedMotion: 'reduce',
    timezoneId: 'UTC',
  });
  context.setDefaultTimeout(PAGE_TIMEOUT_MS);
  await context.addInitScript(storeLocale, locale);
  // Metro's hot reload would restart the app whenever a source file is saved.
  await context.routeWebSocket(/\/(hot|message)/, () => {});
  const page = await context.newPage();
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  await page.goto(`${PREVIEW_URL}/${options.search ?? ''}`);

  const t = (key) => readTranslation(locale, key);
  const findControl = (key, role = 'button') =>
    page.getByRole(role, { name: t(key), exact: true }).last();
  const findText = (text) => page.getByText(text).filter({ visible: true }).first();
  const fillField = (key, text) =>
    page.getByLabel(t(key), { exact: true }).filter({ visible: true }).last().fill(text);

  async function submitSignIn({ email, password }) {
    await fillField('signIn.email', email);
    await fillField('signIn.password', password);
    await findControl('signIn.submit').click();
  }

  return {
    page,
    pageErrors,
    locale,
    t,
    findControl,
    findText,
    fillField,
    submitSignIn,
    pressControl: (key, role) => findControl(key, role).click(),
    pressText: (text) => findText(text).click(),
    openTab: (routeName) => findControl(`common.tabs.${routeName}`, 'tab').click(),
    waitForText: (text) => findText(text).waitFor(),
    waitUntilLoaded: () =>
      page.getByRole('progressbar').filter({ visible: true }).first().waitFor({ state: 'hidden' }),
    async signIn(credentials) {
      await submitSignIn(credentials);
      await page.getByTestId('balance-card').waitFor();
    },
    /** Answers with `handleRoute` the backend requests whose URL or body matches `pattern`. */
    interceptRequests: (pattern, handleRoute) =>
      page.route(BACKEND_URL, (route) =>
        pattern.test(`${route.request().url()} ${route.request().postData()}`)
          ? handleRoute(route)
          : route.fallback(),
      ),
    setOffline: (isOffline) => context.setOffline(isOffline),
    close: () => context.close(),
  };
}
