import { useTranslation } from 'react-i18next';
import { useRefresh } from '../hooks/useRefresh';
import { getErrorMessageKey } from '../utils/requestErrors';
import { StateMessage } from './ui/StateMessage';

/** The state of a screen whose data failed to load: the cause and Retry. */
export function RequestFailure({ error }) {
  const { t } = useTranslation();
  const { isRefreshing, refresh } = useRefresh();
  const isOffline = error.kind === 'offline';
  const needsManager = error.kind === 'malformed' || error.kind === 'not_found';
  const retryHintKey = isOffline ? 'common.offlineHint' : 'common.unavailableHint';

  return (
    <StateMessage
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={t(getErrorMessageKey(error))}
      hint={t(needsManager ? 'common.contactManagerHint' : retryHintKey)}
      actionLabel={t('common.retry')}
      isBusy={isRefreshing}
      onAction={refresh}
    />
  );
}
