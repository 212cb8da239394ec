import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CopyButton } from '../../components/CopyButton';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { LargeAmount } from '../../components/ui/LargeAmount';
import { SplitRow } from '../../components/ui/SplitRow';
import { useLocale } from '../../context/LocaleProvider';
import { useFormats } from '../../hooks/useFormats';
import { space } from '../../theme/tokens';
import { formatTransferAmount } from '../../utils/bankTransfer';

/** `transfer` comes from utils/amountToPay. `owedLabel` names its `owedCents`. */
export function AmountCard({ transfer, owedLabel }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { amountCents, owedCents, deductedCents, noPaymentReason } = transfer;

  return (
    <Card variant="summary" testID="amount-card" style={styles.card}>
      <View style={styles.amountRow}>
        <View accessible style={styles.amount}>
          <SplitRow>
            <AppText color="onNavyMuted">{t('howToPay.amountToPay')}</AppText>
            {noPaymentReason && <Badge label={t('howToPay.nothingToPay')} tone="success" />}
          </SplitRow>
          <LargeAmount amountCents={amountCents} isOnNavy />
        </View>
        {!noPaymentReason && (
          <CopyButton
            label={t('howToPay.amount')}
            text={formatTransferAmount(amountCents, locale)}
            isOnNavy
          />
        )}
      </View>
      {noPaymentReason && (
        <AppText color="onNavy">{t(`howToPay.reasons.${noPaymentReason}`)}</AppText>
      )}
      {deductedCents > 0 && (
        <>
          <Divider color="navyDivider" />
          <BreakdownLine label={owedLabel} amountCents={owedCents} />
          <BreakdownLine label={t('howToPay.creditDeducted')} amountCents={-deductedCents} />
        </>
      )}
    </Card>
  );
}

function BreakdownLine({ label, amountCents }) {
  const { formatMoney } = useFormats();

  return (
    <SplitRow accessible>
      <AppText color="onNavyMuted" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" color="onNavy">
        {formatMoney(amountCents)}
      </AppText>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  amountRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  amount: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
