import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from './OfflineBanner';
import { RequestFailure } from './RequestFailure';
import { ScrollContent } from './ScrollContent';
import { Skeleton } from './ui/Skeleton';
import { StateMessage } from './ui/StateMessage';

/**
 * Renders `children(data)` under the offline banner, or the loading, failed or not-found state of
 * `query`. Null data means that the document does not exist. `header` (a notice, for
 * example) stays above the states that replace the content.
 */
export function QueryContent({ query, skeleton, header, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error, isPending, isFetching } = query;

  // A document that has become malformed leaves its previous value in `data`.
  if (data !== undefined && data !== null && error?.kind !== 'malformed') {
    return (
      <>
        <OfflineBanner query={query} />
        {children(data)}
      </>
    );
  }

  function renderState() {
    if (isPending || isFetching) return <Skeleton isInline {...skeleton} />;
    if (error) return <RequestFailure error={error} />;
    return (
      <StateMessage
        icon="search-outline"
        tone="neutral"
        title={t('common.errors.not_found')}
        hint={t('common.notFoundHint')}
        actionLabel={t('common.back')}
        onAction={() => navigation.goBack()}
      />
    );
  }

  return (
    <ScrollContent>
      {header}
      {renderState()}
    </ScrollContent>
  );
}
