import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/ui/Dialog';
import { useSetting, useUpdateSettings } from '../../context/AppStateContext';
import { useIsLocked } from '../../context/LockedContext';
import { usePushPermission } from '../../hooks/usePushPermission';

/** Explains push before the system prompt, once per installation. */
export function PushPermissionDialog() {
  const { t } = useTranslation();
  const { status, requestPermission } = usePushPermission();
  const hasAnswered = useSetting('hasAnsweredPushPrompt');
  const updateSettings = useUpdateSettings();
  const isLocked = useIsLocked();

  return (
    <Dialog
      isVisible={status === 'undetermined' && !hasAnswered && !isLocked}
      icon="notifications-outline"
      title={t('notifications.prompt.title')}
      message={t('notifications.prompt.message')}
      confirmLabel={t('notifications.turnOn')}
      cancelLabel={t('notifications.prompt.decline')}
      onAnswer={(isConfirmed) =>
        isConfirmed ? requestPermission() : updateSettings({ hasAnsweredPushPrompt: true })
      }
    />
  );
}
