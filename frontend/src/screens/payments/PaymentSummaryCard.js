import { isPaymentReversed } from '@dwira/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SummaryIcon } from '../../components/SummaryIcon';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { LargeAmount } from '../../components/ui/LargeAmount';
import { useBusinessDate } from '../../context/BusinessDateProvider';
import { useFormats } from '../../hooks/useFormats';
import { space } from '../../theme/tokens';

export function PaymentSummaryCard({ payment }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const isPostDated = payment.date > useBusinessDate();
  const isReversed = isPaymentReversed(payment);
  const dateKey = isReversed || isPostDated ? 'payments.datedOn' : 'payments.paidOn';

  return (
    <Card variant="summary" accessible style={styles.card}>
      {isReversed ? (
        <Badge label={t('common.reversed')} tone="danger" />
      ) : (
        <SummaryIcon name={isPostDated ? 'time-outline' : 'checkmark'} />
      )}
      <LargeAmount amountCents={payment.amountCents} isOnNavy isCentered isVoid={isReversed} />
      <AppText color="onNavyMuted" isCentered>
        {t(dateKey, { date: formatDate(payment.date) })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm },
});
