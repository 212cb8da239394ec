import { useTranslation } from 'react-i18next';
import { useToast } from '../context/ToastProvider';
import { getErrorMessageKey } from '../utils/requestErrors';

/** Returns the `onError` of a mutation: a toast that names the cause. */
export function useReportSaveFailure() {
  const { t } = useTranslation();
  const showToast = useToast();
  return (error) =>
    showToast(t('notifications.notSaved', { reason: t(getErrorMessageKey(error)) }), 'danger');
}
