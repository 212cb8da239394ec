import { isPaymentReversed } from '@dwira/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { LargeAmount } from '../../components/ui/LargeAmount';
import { useBusinessDate } from '../../context/BusinessDateProvider';
import { useStyles } from '../../context/ThemeProvider';
import { useFormats } from '../../hooks/useFormats';
import { radius, size, space } from '../../theme/tokens';

export function PaymentSummaryCard({ payment }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDate } = useFormats();
  const isPostDated = payment.date > useBusinessDate();
  const isReversed = isPaymentReversed(payment);
  const dateKey = isReversed || isPostDated ? 'payments.datedOn' : 'payments.paidOn';

  return (
    <Card variant="summary" accessible style={styles.card}>
      {isReversed ? (
        <Badge label={t('common.reversed')} tone="danger" />
      ) : (
        <View style={styles.mark}>
          <Icon name={isPostDated ? 'time-outline' : 'checkmark'} size={28} color="onGold" />
        </View>
      )}
      <LargeAmount amountCents={payment.amountCents} isOnNavy isCentered isVoid={isReversed} />
      <AppText color="onNavyMuted" isCentered>
        {t(dateKey, { date: formatDate(payment.date) })}
      </AppText>
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { alignItems: 'center', gap: space.sm },
    mark: {
      width: size.control,
      height: size.control,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.gold,
    },
  });
