import { useTranslation } from 'react-i18next';
import { Notice } from './ui/Notice';

/** Replaces a total that a malformed document would enter. */
export function MalformedDataNotice() {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" title={t('common.malformedTitle')} message={t('common.malformedHint')} />
  );
}
