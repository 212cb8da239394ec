import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { useProfile } from '../../context/ProfileContext';
import { useFormats } from '../../hooks/useFormats';
import { useNotification } from '../../hooks/useNotifications';
import { space } from '../../theme/tokens';
import { NotificationIcon } from './NotificationIcon';

export function NotificationDetailScreen({ route }) {
  const { t } = useTranslation();
  const { building } = useProfile();
  const notificationQuery = useNotification(route.params.notificationId);
  const type = notificationQuery.data?.type ?? 'unknown';

  return (
    <StackScreen title={t(`notifications.types.${type}`)} subtitle={building.name}>
      <QueryContent query={notificationQuery} skeleton={{ blockHeights: [220], rowCount: 0 }}>
        {(notification) => <NotificationText notification={notification} />}
      </QueryContent>
    </StackScreen>
  );
}

function NotificationText({ notification }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { type, isReversal, title, body, createdAt } = notification;

  return (
    <ScrollContent>
      <Card style={styles.card}>
        <View style={styles.header}>
          <NotificationIcon type={type} isReversal={isReversal} />
          <View style={styles.titles}>
            <AppText role="heading" variant="section">
              {title || t(`notifications.types.${type}`)}
            </AppText>
            <AppText variant="secondary" color="muted">
              {`${formatDate(createdAt)} · ${formatDate(createdAt, 'time')}`}
            </AppText>
          </View>
        </View>
        {Boolean(body) && (
          <>
            <Divider />
            <AppText isFreeText selectable>
              {body}
            </AppText>
          </>
        )}
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1, gap: space.xxs },
});
