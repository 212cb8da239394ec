import { useTranslation } from 'react-i18next';
import { BrandMark } from './BrandMark';
import { Page } from './Page';
import { ScrollContent } from './ScrollContent';
import { TopBar } from './TopBar';
import { StateMessage } from './ui/StateMessage';

/** The fallback of the error boundary. */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();

  return (
    <Page>
      <TopBar title={t('common.appName')} leading={<BrandMark size={34} />} />
      <ScrollContent isRefreshable={false}>
        <StateMessage
          icon="alert-circle-outline"
          tone="danger"
          title={t('common.crashTitle')}
          hint={t('common.crashHint')}
          actionLabel={t('common.retry')}
          onAction={() => resetErrorBoundary()}
        />
      </ScrollContent>
    </Page>
  );
}
