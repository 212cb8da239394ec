import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useStyles, useTheme } from '../context/ThemeProvider';
import { useFormats } from '../hooks/useFormats';
import { useIsOnline } from '../hooks/useIsOnline';
import { useRefresh } from '../hooks/useRefresh';
import { size, space } from '../theme/tokens';
import { LiveText } from './ui/LiveText';
import { Icon } from './ui/Icon';
import { TextButton } from './ui/TextButton';

/** States the age of the data of `query` when the device is offline or the last fetch failed. */
export function OfflineBanner({ query }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { clock } = useServices();
  const { formatDate, formatShortDate } = useFormats();
  const { isRefreshing, refresh } = useRefresh();
  if (useIsOnline() && !query.isError) return null;

  const fetchedAt = new Date(query.dataUpdatedAt).toISOString();
  const timeOfDay = formatDate(fetchedAt, 'time');
  const time = isSameDay(query.dataUpdatedAt, clock.getCurrentTime())
    ? timeOfDay
    : `${formatShortDate(fetchedAt)} ${timeOfDay}`;

  return (
    <View style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} tone="warning" />
      <LiveText isAlert variant="secondaryStrong" tone="warning" style={styles.message}>
        {t('common.offlineBanner', { time })}
      </LiveText>
      {isRefreshing ? (
        <ActivityIndicator color={colors.tones.warning.text} />
      ) : (
        <TextButton label={t('common.retry')} tone="warning" isUnderlined onPress={refresh} />
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    banner: {
      minHeight: size.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingHorizontal: space.lg,
      borderBottomWidth: 1,
      borderColor: colors.tones.warning.border,
      backgroundColor: colors.tones.warning.fill,
    },
    message: { flex: 1, paddingVertical: space.xs },
  });
