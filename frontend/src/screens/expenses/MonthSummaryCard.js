import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { LargeAmount } from '../../components/ui/LargeAmount';
import { SplitRow } from '../../components/ui/SplitRow';
import { TextButton } from '../../components/ui/TextButton';
import { space } from '../../theme/tokens';
import { CategoryBar } from './CategoryBar';
import { CategoryLegend } from './CategoryLegend';
import { ShareEstimate } from './ShareEstimate';

/** `summary` is the result of summarizeExpenses. */
export function MonthSummaryCard({ summary, selectedKey, getLabel, onSelectCategory, onOpenYear }) {
  const { t } = useTranslation();
  const chartProps = { categoryTotals: summary.categoryTotals, selectedKey, getLabel };

  return (
    <Card style={styles.card}>
      <View>
        <SplitRow>
          <AppText variant="secondary" color="secondary">
            {t('expenses.monthTotal')}
          </AppText>
          <TextButton label={t('expenses.seeYear')} onPress={onOpenYear} />
        </SplitRow>
        <View testID="month-total">
          <LargeAmount amountCents={summary.totalCents} />
        </View>
      </View>
      <ShareEstimate totalCents={summary.totalCents} />
      <View style={styles.chart}>
        <CategoryBar {...chartProps} />
        <CategoryLegend {...chartProps} onSelect={onSelectCategory} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.xs },
  chart: { gap: space.sm, marginTop: space.sm },
});
