import { countDaysBetween, findNextDue } from '@dwira/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useBusinessDate } from '../../context/BusinessDateProvider';
import { useStyles } from '../../context/ThemeProvider';
import { useFormats } from '../../hooks/useFormats';
import { radius, size, space } from '../../theme/tokens';

export function NextDueCard({ charges }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormats();
  const businessDate = useBusinessDate();
  const nextDue = findNextDue(charges, businessDate);
  if (!nextDue) return null;

  const dayCount = countDaysBetween(businessDate, nextDue.dueDate);

  function openCharges() {
    if (nextDue.charges.length > 1) navigation.navigate('Charges', { filter: 'unpaid' });
    else navigation.navigate('ChargeDetail', { chargeId: nextDue.charges[0].id });
  }

  return (
    <RowGroup>
      <ListRow
        leading={
          <View style={styles.dateTile}>
            <AppText variant="section">{formatDate(nextDue.dueDate, 'day')}</AppText>
            <AppText variant="caption" style={styles.month}>
              {formatDate(nextDue.dueDate, 'monthShort')}
            </AppText>
          </View>
        }
        isLeadingRequired
        title={t('dashboard.nextDue')}
        subtitle={
          dayCount === 0 ? t('dashboard.today') : t('dashboard.inDays', { count: dayCount })
        }
        amount={formatMoney(nextDue.remainingCents)}
        onPress={openCharges}
      />
    </RowGroup>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    dateTile: {
      minWidth: size.touchTarget,
      alignItems: 'center',
      padding: space.xs,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.goldBorder,
      backgroundColor: colors.selected,
    },
    month: { marginTop: -space.xs },
  });
