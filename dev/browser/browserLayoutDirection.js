const STORAGE_KEY = 'preview.layoutDirection';

/** React Native mirrors the `textAlign: 'left'` of a Text, and a browser does not. */
const MIRRORED_TEXT_STYLE =
  '<style>[dir=rtl] :is(div, h1, span)[style*="text-align: left"] { text-align: right !important }</style>';

/** Like I18nManager, keeps one direction for the lifetime of the page and persists the next one. */
export function createBrowserLayoutDirection() {
  const direction = localStorage.getItem(STORAGE_KEY) ?? 'ltr';
  document.documentElement.dir = direction;
  document.head.insertAdjacentHTML('beforeend', MIRRORED_TEXT_STYLE);

  return {
    isRightToLeft: () => direction === 'rtl',
    async reloadWithDirection(isRightToLeft) {
      localStorage.setItem(STORAGE_KEY, isRightToLeft ? 'rtl' : 'ltr');
      window.location.reload();
    },
  };
}
