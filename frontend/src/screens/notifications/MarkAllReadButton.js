import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/ui/TextButton';
import { useMarkAllRead } from '../../hooks/useNotifications';
import { useReportSaveFailure } from '../../hooks/useReportSaveFailure';

export function MarkAllReadButton() {
  const { t } = useTranslation();
  const { mutateAsync: markAllRead, isPending } = useMarkAllRead();
  const reportSaveFailure = useReportSaveFailure();

  return (
    <TextButton
      label={t('notifications.markAllRead')}
      isUnderlined
      isDisabled={isPending}
      aria-busy={isPending}
      onPress={() => markAllRead().catch(reportSaveFailure)}
    />
  );
}
