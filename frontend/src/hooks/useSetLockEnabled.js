import { useTranslation } from 'react-i18next';
import { useAppLock } from '../context/AppLockContext';

/** Returns `setLockEnabled(isEnabled)`, which prompts first and resolves to the outcome. */
export function useSetLockEnabled() {
  const { t } = useTranslation();
  const appLock = useAppLock();

  return (isEnabled) =>
    appLock.verifyAndSaveEnabled(isEnabled, {
      promptMessage: t('lock.confirmPrompt'),
      cancelLabel: t('common.cancel'),
      // An empty label removes the password button of the iOS prompt.
      fallbackLabel: '',
    });
}
