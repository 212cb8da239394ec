import { useTranslation } from 'react-i18next';
import { getErrorMessageKey } from '../utils/requestErrors';
import { Notice } from './ui/Notice';
import { Skeleton } from './ui/Skeleton';

/** Renders `children(data)` for one section of a screen, or the state of its `query` inline. */
export function QuerySection({ query, children }) {
  const { t } = useTranslation();
  // The offline banner dates the cached data. Any other failure would leave it undated.
  const canShowData = !query.isError || query.error.kind === 'offline';
  if (query.data !== undefined && canShowData) return children(query.data);
  if (!query.isError) return <Skeleton rowCount={1} isInline />;

  return (
    <Notice
      tone="warning"
      icon={query.error.kind === 'offline' ? 'cloud-offline-outline' : undefined}
      message={t(getErrorMessageKey(query.error))}
      actionLabel={t('common.retry')}
      onAction={() => query.refetch()}
    />
  );
}
