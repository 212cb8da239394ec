import { addDaysToDate, BALANCE_WINDOW_DAYS, reconcileStatement } from '@dwira/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { LargeAmount } from '../../components/ui/LargeAmount';
import { SplitRow } from '../../components/ui/SplitRow';
import { useBusinessDate } from '../../context/BusinessDateProvider';
import { useFormats } from '../../hooks/useFormats';
import { space } from '../../theme/tokens';
import { getBalancePosition } from '../../utils/balancePosition';

/** The balance over all years, and the three figures that lead to it from the Dashboard's. */
export function ReconciliationCard({ ledger }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormats();
  const businessDate = useBusinessDate();
  const { outstandingCents, dueLaterCents, creditCents, finalBalanceCents } = useMemo(
    () => reconcileStatement(ledger, businessDate),
    [ledger, businessDate],
  );
  const position = getBalancePosition(finalBalanceCents);
  const date = formatShortDate(addDaysToDate(businessDate, BALANCE_WINDOW_DAYS));
  const dueLaterKey = dueLaterCents < 0 ? 'statement.overpaidLater' : 'statement.dueLater';

  return (
    <Card variant="summary" testID="reconciliation-card" style={styles.card}>
      <View accessible>
        <SplitRow>
          <AppText color="onNavyMuted">{t('statement.finalBalance')}</AppText>
          <Badge
            label={t(`statement.positions.${position}`)}
            tone={position === 'owed' ? 'warning' : 'success'}
          />
        </SplitRow>
        <LargeAmount amountCents={Math.abs(finalBalanceCents)} isOnNavy />
      </View>
      <Divider color="navyDivider" />
      <FigureLine label={t('statement.outstanding')} amountCents={outstandingCents} />
      <FigureLine label={t(dueLaterKey, { date })} amountCents={Math.abs(dueLaterCents)} />
      <FigureLine label={t('statement.credit')} amountCents={creditCents} />
    </Card>
  );
}

function FigureLine({ label, amountCents }) {
  const { formatMoney } = useFormats();

  return (
    <SplitRow accessible>
      <AppText variant="secondary" color="onNavyMuted" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="secondaryStrong" color="onNavy">
        {formatMoney(amountCents)}
      </AppText>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
});
