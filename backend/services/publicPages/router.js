import { extractInvitationToken, LOCALES, selectLocale } from '@dwira/domain';
import { requireSetting } from '../../config/requiredSettings.js';
import { loadTranslations } from '../translation.js';
import { buildAndroidAssetLinks, buildAppleAppSiteAssociation } from './appLinks.js';
import { findAssetFile } from './assetFiles.js';
import {
  renderDeletionPage,
  renderInvitationPage,
  renderNotFoundPage,
  renderPrivacyPage,
} from './pages.js';

const getTranslator = loadTranslations('pages');

const SECURITY_HEADERS = {
  'Content-Security-Policy': [
    "default-src 'none'",
    "style-src 'self'",
    "font-src 'self'",
    "img-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'Referrer-Policy': 'no-referrer',
  'Strict-Transport-Security': 'max-age=31536000',
  'X-Content-Type-Options': 'nosniff',
};

const APP_LINK_BUILDERS = new Map([
  ['/.well-known/apple-app-site-association', buildAppleAppSiteAssociation],
  ['/.well-known/assetlinks.json', buildAndroidAssetLinks],
]);

const PAGE_RENDERERS = new Map([
  ['/privacy', renderPrivacyPage],
  ['/delete-account', renderDeletionPage],
]);

function removeFinalSlash(path) {
  return path.replace(/\/$/, '');
}

function createPageContext(request) {
  const locale = selectLocale([request.query.lang, request.acceptsLanguages(LOCALES)]);
  // The host can serve the function under a path prefix, which `request.path` does not include.
  const basePath = removeFinalSlash(new URL(requireSetting('PUBLIC_BASE_URL')).pathname);
  return { basePath, locale, t: getTranslator(locale) };
}

function sendPage(request, response) {
  const context = createPageContext(request);
  const renderPage = PAGE_RENDERERS.get(removeFinalSlash(request.path));
  const token = request.path.startsWith('/invite/') && extractInvitationToken(request.path);
  response.vary('Accept-Language');
  if (renderPage) {
    response.set('Cache-Control', 'public, max-age=3600').send(renderPage(context));
    return;
  }
  response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' });
  if (token) response.send(renderInvitationPage(context, token));
  else response.status(404).send(renderNotFoundPage(context));
}

export function handlePublicRequest(request, response) {
  response.set(SECURITY_HEADERS);
  const buildAppLinkFile = APP_LINK_BUILDERS.get(request.path);
  const assetFile = findAssetFile(request.path);
  if (!['GET', 'HEAD'].includes(request.method)) {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
  } else if (buildAppLinkFile) {
    response.json(buildAppLinkFile());
  } else if (assetFile) {
    // By default sendFile refuses a path in which any directory name starts with a dot.
    response.sendFile(assetFile, { maxAge: '1d', dotfiles: 'allow' });
  } else {
    sendPage(request, response);
  }
}
