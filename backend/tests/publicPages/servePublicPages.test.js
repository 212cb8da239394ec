import { describe, expect, test } from 'vitest';
import { getFunctionsBaseUrl } from '../../../dev/addresses.js';
import { createResidentAccount } from '../../../dev/testing/emulatorData.js';
import { generateToken, writeInvitation } from '../invitations/invitationData.js';

const BASE_URL = `${getFunctionsBaseUrl()}/servePublicPages`;
const TOKEN = generateToken();

function fetchPath(path, options) {
  return fetch(BASE_URL + path, { redirect: 'manual', ...options });
}

async function fetchText(path, options) {
  return (await fetchPath(path, options)).text();
}

describe('the invitation page', () => {
  test.each(['', '.', '/'])('opens the app from a link that ends with "%s"', async (suffix) => {
    const page = await fetchText(`/invite/${TOKEN}${suffix}`);

    expect(page).toContain(`href="dwira://invite/${TOKEN}"`);
  });

  test('is the same for a valid and an unknown token', async () => {
    const validToken = await writeInvitation((await createResidentAccount()).resident);

    const validPage = await fetchText(`/invite/${validToken}`);

    expect(validPage.replaceAll(validToken, TOKEN)).toBe(await fetchText(`/invite/${TOKEN}`));
  });

  test('keeps its address out of referrers, caches and search engines', async () => {
    const { headers } = await fetchPath(`/invite/${TOKEN}`);

    expect(Object.fromEntries(headers)).toMatchObject({
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
    });
  });

  test.each([
    ['markup', encodeURIComponent('"><script>marker</script>')],
    ['an oversized token', 'marker'.repeat(500)],
  ])('answers %s with the 404 page and does not repeat it', async (_description, token) => {
    const response = await fetchPath(`/invite/${token}?lang=en`);

    const page = await response.text();
    expect(response.status).toBe(404);
    expect(page).toContain('The link may be incomplete');
    expect(page).not.toContain('marker');
  });
});

test.each([
  ['?lang=ar', 'nl', 'lang="ar" dir="rtl"'],
  ['', 'de-DE, ru-RU;q=0.8, en;q=0.5', 'lang="ru" dir="ltr"'],
  ['?lang=%22%3E', 'es-MX', 'lang="es" dir="ltr"'],
  ['?lang=de', 'de', 'lang="fr" dir="ltr"'],
])('query "%s" and Accept-Language "%s" give %s', async (query, languages, expectedAttributes) => {
  const page = await fetchText(`/privacy${query}`, { headers: { 'Accept-Language': languages } });

  expect(page).toContain(`<html ${expectedAttributes}>`);
});

test('every page link, image and font resolves under the path prefix', async () => {
  const page = await fetchText('/delete-account');
  const stylesheet = await fetchText('/assets/styles.css');
  const urls = [
    ...[...page.matchAll(/(?:href|src)="(\/[^"]+)"/g)].map(([, path]) => new URL(path, BASE_URL)),
    ...[...stylesheet.matchAll(/url\('(.+?)'\)/g)].map(([, name]) => `${BASE_URL}/assets/${name}`),
  ];

  const statuses = new Set();
  for (const url of urls) statuses.add((await fetch(url, { method: 'HEAD' })).status);

  expect([...statuses]).toEqual([200]);
});

test.each(['apple-app-site-association', 'assetlinks.json'])(
  '%s is served as JSON without a redirect',
  async (fileName) => {
    const response = await fetchPath(`/.well-known/${fileName}`);

    expect(response.status).toBe(200);
    expect(response.headers.get('content-type')).toContain('application/json');
  },
);

test.each(['/', '/unknown', '/assets/router.js'])('%s is not found', async (path) => {
  expect((await fetchPath(path)).status).toBe(404);
});

test('a POST is refused', async () => {
  expect((await fetchPath('/privacy', { method: 'POST' })).status).toBe(405);
});
