import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../context/ThemeProvider';
import { useUnreadCount } from '../hooks/useNotifications';
import { radius, space } from '../theme/tokens';
import { AppText } from './ui/AppText';
import { IconButton } from './ui/IconButton';

const MAX_DISPLAYED_COUNT = 99;

/** The bell in the header of each tab, with the number of unread notifications. */
export function InboxButton() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  const title = t('notifications.title');
  const countText = t('notifications.unreadCount', { count: unreadCount });

  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `${title}, ${countText}` : title}
      color="onNavy"
      onPress={() => navigation.navigate('Inbox')}
      style={styles.button}
    >
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="tabLabelStrong" color="onNavy" maxFontSizeMultiplier={1.2}>
            {unreadCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    button: { backgroundColor: colors.navyControl },
    badge: {
      position: 'absolute',
      top: space.xxs,
      end: space.xxs,
      minWidth: 18,
      minHeight: 18,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: space.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.countBadge,
    },
  });
