import { summarizeBalance } from '@dwira/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MalformedDataNotice } from '../../components/MalformedDataNotice';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { LargeAmount } from '../../components/ui/LargeAmount';
import { SplitRow } from '../../components/ui/SplitRow';
import { useBusinessDate } from '../../context/BusinessDateProvider';
import { useFormats } from '../../hooks/useFormats';
import { space } from '../../theme/tokens';

export function BalanceCard({ ledger }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balance = summarizeBalance(ledger, useBusinessDate());
  const hasDebt = balance.outstandingCents > 0;
  const hasCredit = balance.creditCents > 0 && !ledger.hasMalformedPayment;

  return (
    <Card variant="summary" testID="balance-card" style={styles.card}>
      <View accessible>
        <SplitRow>
          <AppText color="onNavyMuted">{t('dashboard.outstandingBalance')}</AppText>
          {balance.isOverdue && <Badge label={t('charges.statuses.overdue')} tone="danger" />}
          {!hasDebt && <Badge label={t('dashboard.upToDate')} tone="success" />}
        </SplitRow>
        <LargeAmount amountCents={balance.outstandingCents} isOnNavy />
      </View>
      {(hasDebt || hasCredit) && (
        <>
          <Divider color="navyDivider" />
          <View style={styles.columns}>
            {hasDebt && (
              <>
                <BalancePart label={t('dashboard.overdue')} amountCents={balance.overdueCents} />
                <BalancePart label={t('dashboard.dueSoon')} amountCents={balance.dueSoonCents} />
              </>
            )}
            {hasCredit && (
              <BalancePart label={t('dashboard.credit')} amountCents={balance.creditCents} />
            )}
          </View>
        </>
      )}
      {ledger.hasMalformedPayment && <MalformedDataNotice />}
      <View style={styles.columns}>
        <Button
          label={t('common.howToPay')}
          icon="wallet-outline"
          variant={hasDebt ? 'gold' : 'outlineOnNavy'}
          onPress={() => navigation.navigate('HowToPay')}
          style={styles.column}
        />
        <Button
          label={t('dashboard.statement')}
          variant="outlineOnNavy"
          onPress={() => navigation.navigate('Statement')}
          style={styles.column}
        />
      </View>
    </Card>
  );
}

function BalancePart({ label, amountCents }) {
  const { formatMoney } = useFormats();

  return (
    <View accessible style={styles.column}>
      <AppText variant="caption" color="onNavyMuted">
        {label}
      </AppText>
      <AppText variant="bodyStrong" color="onNavy">
        {formatMoney(amountCents)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm + space.xxs },
  column: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});
