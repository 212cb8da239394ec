import { useIsFocused } from '@react-navigation/native';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useProfile } from '../context/ProfileContext';
import { useServices } from '../context/ServicesContext';
import { useScreenQuery } from './useScreenQuery';

const INBOX_QUERY_KEY = ['inbox'];
const UNREAD_COUNT_QUERY_KEY = ['unreadCount'];

function useInboxQueryOptions() {
  const { notifications } = useServices();
  const { resident } = useProfile();
  return infiniteQueryOptions({
    queryKey: INBOX_QUERY_KEY,
    queryFn: ({ pageParam }) => notifications.fetchInboxPage(resident.id, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** The data is `{ pages }`, each with `items`. The query is active while its screen is focused. */
export function useInbox() {
  return useInfiniteQuery({ ...useInboxQueryOptions(), subscribed: useIsFocused() });
}

/** Returns a function that loads the first page of the inbox, and drops the later ones. */
export function usePrefetchNotifications() {
  const queryClient = useQueryClient();
  const inboxQueryOptions = useInboxQueryOptions();
  return () => queryClient.prefetchInfiniteQuery({ ...inboxQueryOptions, pages: 1 });
}

/** The data is null when the notification does not exist. Offline it is the inbox's copy. */
export function useNotification(notificationId) {
  const { notifications } = useServices();
  const inboxState = useQueryClient().getQueryState(INBOX_QUERY_KEY);
  return useScreenQuery({
    queryKey: ['notification', notificationId],
    queryFn: () => notifications.fetchNotification(notificationId),
    initialData: () =>
      inboxState?.data?.pages.flatMap((page) => page.items).find(({ id }) => id === notificationId),
    initialDataUpdatedAt: inboxState?.dataUpdatedAt,
    staleTime: 0,
    meta: { isPersisted: false },
  });
}

/** Returns the number of unread items. When it rises, every other query is refreshed. */
export function useUnreadCount(options) {
  const { notifications } = useServices();
  const { resident } = useProfile();

  async function fetchUnreadCount({ client }) {
    const unreadCount = await notifications.fetchUnreadCount(resident.id);
    if (unreadCount > (client.getQueryData(UNREAD_COUNT_QUERY_KEY) ?? Infinity)) {
      client.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] !== UNREAD_COUNT_QUERY_KEY[0],
      });
    }
    return unreadCount;
  }

  const query = useQuery({
    queryKey: UNREAD_COUNT_QUERY_KEY,
    queryFn: fetchUnreadCount,
    ...options,
  });
  return query.data ?? 0;
}

/** Returns a function that marks the cached items that match `isMarked` as read. */
function useUpdateCachedInbox() {
  const queryClient = useQueryClient();
  const { clock } = useServices();

  return async function updateCachedInbox({ isMarked, getUnreadCount }) {
    // A read that began before the write would restore the unread state.
    await queryClient.cancelQueries({ queryKey: INBOX_QUERY_KEY });
    const readAt = new Date(clock.getCurrentTime()).toISOString();
    const markItem = (item) => (isMarked(item) ? { ...item, readAt } : item);
    const markPage = (page) => ({ ...page, items: page.items.map(markItem) });
    queryClient.setQueryData(
      INBOX_QUERY_KEY,
      (inbox) => inbox && { ...inbox, pages: inbox.pages.map(markPage) },
    );
    queryClient.setQueryData(UNREAD_COUNT_QUERY_KEY, getUnreadCount);
    queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY });
    queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_QUERY_KEY });
  };
}

/** The mutation takes a notification id. */
export function useMarkRead() {
  const { notifications } = useServices();
  const updateCachedInbox = useUpdateCachedInbox();
  return useMutation({
    mutationFn: (notificationId) => notifications.markRead(notificationId),
    onSuccess: (result, notificationId) =>
      updateCachedInbox({
        isMarked: (item) => item.id === notificationId,
        getUnreadCount: (unreadCount) => unreadCount && unreadCount - 1,
      }),
  });
}

export function useMarkAllRead() {
  const { notifications } = useServices();
  const { resident } = useProfile();
  const updateCachedInbox = useUpdateCachedInbox();
  return useMutation({
    mutationFn: () => notifications.markAllRead(resident.id),
    onSuccess: () => updateCachedInbox({ isMarked: () => true, getUnreadCount: () => 0 }),
  });
}
