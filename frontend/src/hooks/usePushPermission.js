import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useUpdateSettings } from '../context/AppStateContext';
import { useServices } from '../context/ServicesContext';

/** Returns a function that calls `push.register` with the channel name in the current language. */
export function useRegisterPush() {
  const { t } = useTranslation();
  const { push } = useServices();
  return () => push.register({ channelName: t('notifications.title') });
}

/**
 * `status` is "granted", "denied", "undetermined", or undefined until it is known. It is read
 * again when the app returns to the foreground, so it follows a change in system settings.
 */
export function usePushPermission() {
  const { push } = useServices();
  const registerPush = useRegisterPush();
  const updateSettings = useUpdateSettings();
  const { data: status, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.getPermissionStatus(),
    meta: { isPersisted: false },
  });

  async function requestPermission() {
    updateSettings({ hasAnsweredPushPrompt: true });
    await registerPush();
    await refetch();
  }

  return { status, requestPermission };
}
