import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { openNotificationTarget } from '../navigation/openNotificationTarget';
import { useMarkRead } from './useNotifications';

/** Returns the handler of a tap on an inbox item or a push. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMarkRead();

  return function openNotification({ notificationId, targetType, targetId, readAt }) {
    // The target can be newer than the cache. Its screen refetches a stale query on focus.
    queryClient.invalidateQueries();
    openNotificationTarget(navigation, { notificationId, targetType, targetId });
    // A failure is not reported: the item stays unread.
    if (notificationId && !readAt) markRead(notificationId);
  };
}
