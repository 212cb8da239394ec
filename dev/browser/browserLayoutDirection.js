const STORAGE_KEY = 'preview.layoutDirection';

/** Like I18nManager, keeps one direction for the lifetime of the page and persists the next one. */
export function createBrowserLayoutDirection() {
  const direction = localStorage.getItem(STORAGE_KEY) ?? 'ltr';
  document.documentElement.dir = direction;

  return {
    isRightToLeft: () => direction === 'rtl',
    async reloadWithDirection(isRightToLeft) {
      localStorage.setItem(STORAGE_KEY, isRightToLeft ? 'rtl' : 'ltr');
      window.location.reload();
    },
  };
}
