import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../../components/BrandMark';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Notice } from '../../components/ui/Notice';
import { useStyles } from '../../context/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';

const EMBLEM_SIZE = 120;

/** The navy page of the lock screen and the opt-in. `children` are its buttons. */
export function LockLayout({ icon, title, hint, errorMessage, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <BrandMark size={34} />
          <AppText variant="title" color="onNavy">
            {t('common.appName')}
          </AppText>
        </View>
        <View style={styles.message}>
          <View style={styles.emblem}>
            <Icon name={icon} size={56} color="gold" />
          </View>
          <AppText
            role="heading"
            variant="headline"
            color="onNavy"
            isCentered
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
          <AppText color="onNavyMuted" isCentered>
            {hint}
          </AppText>
        </View>
        {Boolean(errorMessage) && <Notice tone="danger" message={errorMessage} />}
        {children}
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.header },
    content: {
      flexGrow: 1,
      width: '100%',
      maxWidth: size.maxContentWidth,
      alignSelf: 'center',
      gap: space.md,
      padding: space.xxl,
    },
    brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
    message: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      paddingVertical: space.md,
    },
    emblem: {
      width: EMBLEM_SIZE,
      height: EMBLEM_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: space.lg,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.gold,
      backgroundColor: colors.navyControl,
    },
  });
