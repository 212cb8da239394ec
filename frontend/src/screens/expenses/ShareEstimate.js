import { estimateShareCents } from '@dwira/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { SplitRow } from '../../components/ui/SplitRow';
import { useProfile } from '../../context/ProfileContext';
import { useStyles } from '../../context/ThemeProvider';
import { useFormats } from '../../hooks/useFormats';
import { radius, space } from '../../theme/tokens';

/** The resident's part of `totalCents`. It is absent when the unit has no share on record. */
export function ShareEstimate({ totalCents }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatMoney } = useFormats();
  const { sharePermille } = useProfile().unit;
  if (!sharePermille) return null;

  return (
    <View accessible testID="share-estimate" style={styles.estimate}>
      <SplitRow>
        <AppText variant="secondaryStrong" color="heading" style={styles.label}>
          {t('expenses.share')}
        </AppText>
        <AppText variant="bodyStrong">
          {formatMoney(estimateShareCents(totalCents, sharePermille))}
        </AppText>
      </SplitRow>
      <AppText variant="caption" color="secondary">
        {t('expenses.shareHint', { permille: sharePermille })}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    estimate: {
      gap: space.xxs,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderRadius: radius.control,
      backgroundColor: colors.selected,
    },
    label: { flexShrink: 1 },
  });
