import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';

export function AttachmentFailure({ onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Notice
      tone="warning"
      icon={isOnline ? undefined : 'cloud-offline-outline'}
      title={isOnline ? t('expenses.attachment.brokenTitle') : undefined}
      message={t(isOnline ? 'expenses.attachment.brokenHint' : 'common.errors.offline')}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}
