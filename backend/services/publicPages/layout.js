import { isRightToLeftLocale, LANGUAGE_NAMES, LOCALES } from '@dwira/domain';
import { html } from './html.js';

function renderPageLink({ basePath, locale, t }, path, labelKey) {
  return html`<a href="${basePath}${path}?lang=${locale}">${t(labelKey)}</a>`;
}

function renderLanguageLink(linkLocale, currentLocale) {
  return html`<a
    href="?lang=${linkLocale}"
    lang="${linkLocale}"
    aria-current="${linkLocale === currentLocale}"
    >${LANGUAGE_NAMES[linkLocale]}</a
  >`;
}

/** Returns the HTML document of a page. `context` is `{ basePath, locale, t }`. */
export function renderDocument(context, { title, introduction, content }) {
  const { basePath, locale, t } = context;
  return html`<!doctype html>
    <html lang="${locale}" dir="${isRightToLeftLocale(locale) ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#0A1628" />
        <title>${title} · Dwira</title>
        <link rel="icon" href="${basePath}/assets/mark.svg" />
        <link rel="stylesheet" href="${basePath}/assets/styles.css" />
      </head>
      <body>
        <header>
          <div class="column">
            <p class="brand"><img src="${basePath}/assets/mark.svg" alt="" />Dwira</p>
            <details class="languages">
              <summary aria-label="${t('language')}: ${LANGUAGE_NAMES[locale]}">
                ${LANGUAGE_NAMES[locale]}
              </summary>
              <nav aria-label="${t('language')}">
                ${LOCALES.map((linkLocale) => renderLanguageLink(linkLocale, locale))}
              </nav>
            </details>
          </div>
        </header>
        <main class="column">
          <h1>${title}</h1>
          <p class="introduction">${introduction}</p>
          ${content}
        </main>
        <footer class="column">
          ${renderPageLink(context, '/privacy', 'privacy.title')}
          ${renderPageLink(context, '/delete-account', 'deletion.title')}
        </footer>
      </body>
    </html>`.source;
}
