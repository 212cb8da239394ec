import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useSessionState } from '../../context/AppStateContext';
import { getErrorMessageKey } from '../../utils/requestErrors';

/** Shows the wait, else the `error` of the last attempt, else why the last session ended. */
export function SignInNotice({ error, remainingSeconds }) {
  const { t } = useTranslation();
  const endReason = useSessionState((state) => state.endReason);
  const translateReason = (reason) =>
    t([`signIn.endReasons.${reason}`, 'common.errors.unavailable']);

  if (remainingSeconds > 0) {
    const message = t('signIn.wait', { count: remainingSeconds });
    return <Notice tone="warning" icon="time-outline" message={message} />;
  }
  if (error) {
    const message = error.reason ? translateReason(error.reason) : t(getErrorMessageKey(error));
    return <Notice tone="danger" message={message} />;
  }
  return endReason && <Notice tone="info" message={translateReason(endReason)} />;
}
