import { LANGUAGE_NAMES } from '@dwira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { LanguageSheet } from '../../components/LanguageSheet';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { useLocale } from '../../context/LocaleProvider';
import { useStyles } from '../../context/ThemeProvider';
import { radius, size, space } from '../../theme/tokens';

export function SignInHero() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const languageName = LANGUAGE_NAMES[useLocale()];
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <View style={styles.hero}>
      <Touchable
        aria-label={`${t('common.language')}: ${languageName}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.languageButton}
      >
        <Icon name="language-outline" size={18} color="onNavy" />
        <AppText color="onNavy">{languageName}</AppText>
      </Touchable>
      <BrandMark size={76} />
      <AppText variant="amount" color="onNavy" style={styles.name}>
        {t('common.appName')}
      </AppText>
      <AppText color="onNavyMuted" isCentered>
        {t('signIn.tagline')}
      </AppText>
      <LanguageSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    hero: {
      alignItems: 'center',
      paddingTop: space.sm,
      paddingBottom: space.xxl,
      paddingHorizontal: space.lg,
      borderBottomWidth: 2,
      borderColor: colors.gold,
      backgroundColor: colors.header,
    },
    languageButton: {
      minHeight: size.touchTarget,
      alignSelf: 'flex-end',
      marginBottom: space.xs,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingHorizontal: space.lg,
      borderRadius: radius.pill,
      backgroundColor: colors.navyControl,
    },
    name: { marginTop: space.xs },
  });
