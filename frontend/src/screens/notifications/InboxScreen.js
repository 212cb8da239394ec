import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { PullToRefresh } from '../../components/PullToRefresh';
import { QueryContent } from '../../components/QueryContent';
import { StackScreen } from '../../components/StackScreen';
import { Button } from '../../components/ui/Button';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { StateMessage } from '../../components/ui/StateMessage';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useInbox, useUnreadCount } from '../../hooks/useNotifications';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { openTab } from '../../navigation/openTab';
import { createInboxSections } from '../../utils/inboxSections';
import { InboxItem } from './InboxItem';
import { MarkAllReadButton } from './MarkAllReadButton';

const SKELETON = { blockHeights: [28, 88, 88, 88, 88, 88], rowCount: 0 };

export function InboxScreen() {
  const { t } = useTranslation();
  const inboxQuery = useInbox();
  const unreadCount = useUnreadCount();

  return (
    <StackScreen
      title={t('notifications.title')}
      subtitle={unreadCount > 0 && t('notifications.unreadCount', { count: unreadCount })}
    >
      <QueryContent query={inboxQuery} skeleton={SKELETON}>
        {({ pages }) => <InboxList pages={pages} inboxQuery={inboxQuery} />}
      </QueryContent>
    </StackScreen>
  );
}

function InboxList({ pages, inboxQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentStyle = useContentStyle(false);
  const currentTime = useCurrentTime();
  const openNotification = useOpenNotification();
  const sections = useMemo(() => createInboxSections(pages), [pages]);
  const { hasNextPage, isFetching, isError, fetchNextPage } = inboxQuery;

  // A page request would cancel a refetch. After a failure, only the button requests a page.
  function handleEndReached() {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }

  return (
    <SectionList
      testID="inbox-list"
      sections={sections}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <SectionTitle title={t(`notifications.sections.${section.key}`)}>
          {section.key === 'unread' && <MarkAllReadButton />}
        </SectionTitle>
      )}
      renderItem={({ item }) => (
        <InboxItem
          item={item}
          currentTime={currentTime}
          onPress={() => openNotification({ ...item, notificationId: item.id })}
        />
      )}
      onEndReached={handleEndReached}
      ListFooterComponent={
        hasNextPage ? (
          <Button
            label={t('notifications.showMore')}
            variant="secondary"
            isBusy={isFetching}
            onPress={() => fetchNextPage()}
          />
        ) : null
      }
      ListEmptyComponent={
        <StateMessage
          icon="notifications-outline"
          title={t('notifications.empty.title')}
          hint={t('notifications.empty.hint')}
          actionLabel={t('notifications.empty.action')}
          onAction={() => openTab(navigation, 'Settings')}
        />
      }
      refreshControl={<PullToRefresh />}
      contentContainerStyle={contentStyle}
    />
  );
}
