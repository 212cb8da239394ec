import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { useFormats } from '../../hooks/useFormats';
import { space } from '../../theme/tokens';

export function YearTotalsCard({ statement: { year, chargedCents, paidCents } }) {
  const { t } = useTranslation();
  // paidCents is negative when the reversals of the year exceed its payments.
  const paidKey = paidCents < 0 ? 'statement.netReversed' : 'statement.paid';

  return (
    <Card testID="year-totals" style={styles.card}>
      <View style={styles.totals}>
        <YearTotal label={t('statement.charged', { year })} amountCents={chargedCents} />
        <YearTotal
          label={t(paidKey, { year })}
          amountCents={Math.abs(paidCents)}
          tone={paidCents > 0 ? 'success' : undefined}
        />
      </View>
    </Card>
  );
}

function YearTotal({ label, amountCents, tone }) {
  const { formatMoney } = useFormats();

  return (
    <View accessible style={styles.total}>
      <AppText variant="secondary" color="secondary">
        {label}
      </AppText>
      <AppText variant="bodyStrong" tone={tone}>
        {formatMoney(amountCents)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  // Yoga resolves a child's percentage width against the padded size, so this view has no padding.
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  total: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
});
