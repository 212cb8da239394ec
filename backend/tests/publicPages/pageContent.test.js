import { readFileSync } from 'node:fs';
import { LOCALES } from '@dwira/domain';
import { beforeEach, expect, test, vi } from 'vitest';
import { findTranslationProblems } from '../../../dev/testing/translationChecks.js';
import {
  buildAndroidAssetLinks,
  buildAppleAppSiteAssociation,
} from '../../services/publicPages/appLinks.js';
import {
  renderDeletionPage,
  renderInvitationPage,
  renderPrivacyPage,
} from '../../services/publicPages/pages.js';
import { loadTranslations } from '../../services/translation.js';

const getTranslator = loadTranslations('pages');

function createContext(locale = 'en') {
  return { basePath: '', locale, t: getTranslator(locale) };
}

beforeEach(() => {
  vi.stubEnv('OPERATOR_NAME', 'Atlas Gestion');
  vi.stubEnv('OPERATOR_EMAIL', 'privacy@example.com');
  vi.stubEnv('APPLICATION_ID', 'com.example.app');
});

test('the six languages have the same texts and full plural sets', () => {
  const readResources = (locale) =>
    JSON.parse(readFileSync(new URL(`../../locales/${locale}/pages.json`, import.meta.url)));
  const resources = Object.fromEntries(LOCALES.map((locale) => [locale, readResources(locale)]));

  expect(findTranslationProblems(resources)).toEqual([]);
});

test.each(LOCALES)('the %s pages have no unresolved value', (locale) => {
  const context = createContext(locale);

  const pages = renderPrivacyPage(context) + renderDeletionPage(context);

  expect(pages).not.toMatch(/{{|undefined|dayCount|\[object/);
});

test("the privacy notice gives the operator's address, the host and the erasure delay", () => {
  const page = renderPrivacyPage(createContext());

  expect(page).toContain('href="mailto:privacy@example.com"');
  expect(page).toContain('Google hosts the service');
  expect(page).toContain('erased 30 days after your request');
});

test("markup in the operator's name stays text", () => {
  vi.stubEnv('OPERATOR_NAME', '<b>A & B</b> $t(language)');

  const page = renderPrivacyPage(createContext());

  expect(page).toContain('&lt;b&gt;A &amp; B&lt;/b&gt; $t(language)\u2069 runs Dwira');
  expect(page).not.toContain('<b>');
});

test('a missing setting is named in the error', () => {
  vi.stubEnv('OPERATOR_EMAIL', '');

  expect(() => renderPrivacyPage(createContext())).toThrow('OPERATOR_EMAIL');
});

test("links start at the root when the function has the host's root", () => {
  expect(renderDeletionPage(createContext('nl'))).toContain('href="/privacy?lang=nl"');
});

test('the invitation page links to the configured stores only', () => {
  vi.stubEnv('APP_STORE_URL', '');
  vi.stubEnv('PLAY_STORE_URL', 'https://example.com/play');

  const page = renderInvitationPage(createContext(), 'token');

  expect(page).toContain('href="https://example.com/play"');
  expect(page).not.toContain('App Store');
});

test('iOS opens the app for invitations only', () => {
  vi.stubEnv('APPLE_TEAM_ID', 'TEAM');

  expect(buildAppleAppSiteAssociation().applinks.details).toEqual([
    { appIDs: ['TEAM.com.example.app'], components: [{ '/': '/invite/*' }] },
  ]);
});

test('Android trusts each listed certificate', () => {
  vi.stubEnv('ANDROID_CERTIFICATE_FINGERPRINTS', 'aa:01, BB:02');

  expect(buildAndroidAssetLinks()[0].target).toMatchObject({
    package_name: 'com.example.app',
    sha256_cert_fingerprints: ['AA:01', 'BB:02'],
  });
});
