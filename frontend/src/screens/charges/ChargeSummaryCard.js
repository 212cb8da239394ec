import { getRemainingCents, isChargeUnpaid } from '@dwira/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { LargeAmount } from '../../components/ui/LargeAmount';
import { SplitRow } from '../../components/ui/SplitRow';
import { useStyles } from '../../context/ThemeProvider';
import { useFormats } from '../../hooks/useFormats';
import { radius, space, TONE_BY_STATUS } from '../../theme/tokens';

export function ChargeSummaryCard({ charge, status }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatMoney } = useFormats();
  const isUnpaid = isChargeUnpaid(charge);
  const remainingCents = getRemainingCents(charge);

  return (
    <Card variant="summary" accessible style={styles.card}>
      <SplitRow>
        <AppText variant="section" color="onNavy" style={styles.label}>
          {charge.label}
        </AppText>
        <Badge label={t(`charges.statuses.${status}`)} tone={TONE_BY_STATUS[status]} />
      </SplitRow>
      <LargeAmount
        amountCents={isUnpaid ? remainingCents : charge.amountCents}
        isOnNavy
        isVoid={status === 'cancelled'}
      />
      {isUnpaid && charge.paidCents > 0 && (
        <>
          <View style={styles.track}>
            <View style={[styles.paidPart, { flex: charge.paidCents }]} />
            <View style={{ flex: remainingCents }} />
          </View>
          <AppText variant="secondary" color="onNavyMuted">
            {t('charges.leftToPayOf', { amount: formatMoney(charge.amountCents) })}
          </AppText>
        </>
      )}
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { gap: space.sm },
    label: { flexShrink: 1 },
    track: {
      height: 6,
      flexDirection: 'row',
      borderRadius: radius.pill,
      backgroundColor: colors.navyDivider,
    },
    paidPart: { borderRadius: radius.pill, backgroundColor: colors.gold },
  });
