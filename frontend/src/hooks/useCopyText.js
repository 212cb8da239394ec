import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastProvider';

/** Returns a function that copies its argument to the clipboard and confirms it with a toast. */
export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();

  return async (text) => {
    await clipboard.copyText(text);
    showToast(t('common.copied'));
  };
}
