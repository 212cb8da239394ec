import { ERASURE_DELAY_DAYS, isolateText, ORPHAN_PHOTO_RETENTION_DAYS } from '@dwira/domain';
import { requireSetting } from '../../config/requiredSettings.js';
import { html } from './html.js';
import { renderDocument } from './layout.js';

/** The default retention of Cloud Logging. */
const LOG_RETENTION_DAYS = 30;

function renderSection({ heading, text, steps, items }) {
  const renderItem = (item) => html`<li>${item}</li>`;
  return html`<section>
    <h2>${heading}</h2>
    ${text ? html`<p>${text}</p>` : ''}
    ${
      steps
        ? html`<ol>
            ${steps.map(renderItem)}
          </ol>`
        : ''
    }
    ${
      items
        ? html`<ul>
            ${items.map(renderItem)}
          </ul>`
        : ''
    }
  </section>`;
}

/** Renders the page `pageKey` of pages.json: its sections, then the operator's contact. */
function renderPolicyPage(context, pageKey) {
  const { t } = context;
  const operatorName = requireSetting('OPERATOR_NAME');
  const operatorEmail = requireSetting('OPERATOR_EMAIL');
  const { title, introduction, sections, contactHeading, contactText } = t(pageKey, {
    returnObjects: true,
    operatorName: isolateText(operatorName),
    erasureDelay: t('dayCount', { count: ERASURE_DELAY_DAYS }),
    photoRetention: t('dayCount', { count: ORPHAN_PHOTO_RETENTION_DAYS }),
    logRetention: t('dayCount', { count: LOG_RETENTION_DAYS }),
  });
  const content = html`${sections.map(renderSection)}
    <section class="highlight">
      <h2>${contactHeading}</h2>
      <p>${contactText}</p>
      <address>
        <bdi>${operatorName}</bdi>
        <a href="mailto:${operatorEmail}" dir="ltr">${operatorEmail}</a>
      </address>
    </section>`;
  return renderDocument(context, { title, introduction, content });
}

export function renderPrivacyPage(context) {
  return renderPolicyPage(context, 'privacy');
}

export function renderDeletionPage(context) {
  return renderPolicyPage(context, 'deletion');
}

function renderStoreLinks() {
  const stores = [
    { name: 'App Store', url: process.env.APP_STORE_URL },
    { name: 'Google Play', url: process.env.PLAY_STORE_URL },
  ];
  return stores
    .filter(({ url }) => url)
    .map(({ name, url }) => html`<a class="button" href="${url}">${name}</a>`);
}

/** Reads no document, so the page is the same for a valid, a used and an unknown `token`. */
export function renderInvitationPage(context, token) {
  const { t } = context;
  const content = html`
    <a class="button primary" href="dwira://invite/${token}">${t('invitation.openApp')}</a>
    <section>
      <h2>${t('invitation.installHeading')}</h2>
      <ol>
        <li>
          ${t('invitation.installStep')}
          <div class="stores">${renderStoreLinks()}</div>
        </li>
        <li>${t('invitation.returnStep')}</li>
        <li>${t('invitation.passwordStep')}</li>
      </ol>
    </section>
    <section class="highlight"><p>${t('invitation.personalLink')}</p></section>
  `;
  return renderDocument(context, {
    title: t('invitation.title'),
    introduction: t('invitation.introduction'),
    content,
  });
}

export function renderNotFoundPage(context) {
  const { t } = context;
  return renderDocument(context, {
    title: t('notFound.title'),
    introduction: t('notFound.introduction'),
    content: html`<section class="highlight"><p>${t('notFound.invitationHint')}</p></section>`,
  });
}
