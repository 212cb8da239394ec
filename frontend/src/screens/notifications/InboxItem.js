import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Touchable } from '../../components/ui/Touchable';
import { useStyles } from '../../context/ThemeProvider';
import { useFormats } from '../../hooks/useFormats';
import { getTargetRoute } from '../../navigation/openNotificationTarget';
import { radius, space } from '../../theme/tokens';
import { formatAge } from '../../utils/relativeTime';
import { NotificationIcon } from './NotificationIcon';

const PREVIEW_LINE_COUNT = 2;

export function InboxItem({ item, currentTime, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatShortDate } = useFormats();
  const isUnread = !item.readAt;
  const title = item.title || t(`notifications.types.${item.type}`);
  const age =
    formatAge(currentTime - Date.parse(item.createdAt), t) ?? formatShortDate(item.createdAt);
  const labelParts = [isUnread && t('notifications.unreadItem'), title, item.body, age];
  // Only an item without a target has a screen that shows the rest of its text.
  const isPreview = getTargetRoute(item) === null;

  return (
    <Touchable aria-label={labelParts.filter(Boolean).join(', ')} onPress={onPress}>
      <Card style={[styles.card, isUnread && styles.unreadCard]}>
        <NotificationIcon type={item.type} isReversal={item.isReversal} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {Boolean(item.body) && (
            <AppText
              variant="secondary"
              color="secondary"
              numberOfLines={isPreview ? PREVIEW_LINE_COUNT : undefined}
              isFreeText={item.type === 'announcement'}
            >
              {isPreview ? item.body.replace(/\s*\n\s*/g, ' ') : item.body}
            </AppText>
          )}
          <AppText variant="caption" color="muted" style={styles.age}>
            {age}
          </AppText>
        </View>
        {isUnread && <View style={styles.unreadDot} />}
      </Card>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: space.md,
      marginBottom: space.sm,
      padding: space.md,
    },
    unreadCard: { borderColor: colors.goldBorder, backgroundColor: colors.selected },
    text: { flex: 1, gap: space.xxs },
    age: { marginTop: space.xxs },
    unreadDot: {
      width: 10,
      height: 10,
      marginTop: space.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.goldIcon,
    },
  });
