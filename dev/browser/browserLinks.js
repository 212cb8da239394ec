import { createLinksFake } from '../links-fake.js';
import { consumeQueryParameter } from './consumeQueryParameter.js';

/** `?link=<URL-encoded link>` simulates the link that launches the app. */
export function createBrowserLinks() {
  const links = createLinksFake();
  links.setInitialUrl(consumeQueryParameter('link'));
  return {
    ...links,
    async openUrl(url) {
      await links.openUrl(url);
      window.open(url, '_blank', 'noopener');
    },
  };
}
