import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { useStyles, useTheme } from '../../context/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';
import { AttachmentFailure } from './AttachmentFailure';

/** A preview of the image `source`. */
export function ImageAttachment({ source, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const [status, setStatus] = useState('loading');

  if (status === 'failed') return <AttachmentFailure onRetry={() => setStatus('loading')} />;

  return (
    <Touchable
      aria-label={t('expenses.attachment.viewImage')}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.preview}>
        <Image
          testID="attachment-preview"
          source={source}
          contentFit="cover"
          contentPosition="top"
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
          style={StyleSheet.absoluteFill}
        />
        {status === 'loading' && <ActivityIndicator color={colors.goldIcon} />}
      </View>
      <View style={styles.caption}>
        <Icon name="expand-outline" size={18} />
        <AppText variant="bodyStrong" style={styles.label}>
          {t('expenses.attachment.viewImage')}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      overflow: 'hidden',
    },
    preview: { height: 180, justifyContent: 'center', backgroundColor: colors.inset },
    caption: {
      minHeight: size.control,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      padding: space.sm,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    label: { flexShrink: 1 },
  });
