import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../context/ThemeProvider';
import { space } from '../theme/tokens';
import { AppText } from './ui/AppText';
import { IconButton } from './ui/IconButton';

/** The navy header. It shows a back arrow when `onBack` is set. */
export function TopBar({ title, subtitle, leading, trailing, onBack }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        {onBack && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            color="onNavy"
            iconSize={24}
            onPress={onBack}
            style={styles.backButton}
          />
        )}
        {leading}
        <View style={styles.titles}>
          <AppText role="heading" variant="title" color="onNavy" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="secondary" color="onNavyMuted" maxFontSizeMultiplier={1.4}>
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    header: { borderBottomWidth: 2, borderColor: colors.gold, backgroundColor: colors.header },
    row: {
      minHeight: 64,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
    },
    backButton: { marginStart: -space.md, marginEnd: -space.sm },
    titles: { flex: 1 },
  });
