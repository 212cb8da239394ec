import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastProvider';

/** Returns a function that opens a URL in another app, and shows a toast when none accepts it. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();

  return (url) => links.openUrl(url).catch(() => showToast(t('common.linkFailed'), 'danger'));
}
