import { isMonthInRange } from '@dwira/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MalformedDataNotice } from '../../components/MalformedDataNotice';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { LargeAmount } from '../../components/ui/LargeAmount';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { StateMessage } from '../../components/ui/StateMessage';
import { useFormats } from '../../hooks/useFormats';
import { space } from '../../theme/tokens';
import { CategoryRanking } from './CategoryRanking';
import { MonthChart } from './MonthChart';
import { ShareEstimate } from './ShareEstimate';

/** `totals` is the data of useExpenseYear. The list of months is the chart's text equivalent. */
export function YearOverview({ totals, monthRange, getLabel, onOpenMonth }) {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormats();
  const { totalCents, monthTotals, categoryTotals, hasMalformedExpense } = totals;

  if (hasMalformedExpense) return <MalformedDataNotice />;
  if (categoryTotals.length === 0) {
    return (
      <StateMessage
        icon="bar-chart-outline"
        title={t('expenses.year.emptyTitle')}
        hint={t('expenses.emptyHint')}
      />
    );
  }

  return (
    <>
      <Card style={styles.card}>
        <View accessible testID="year-total">
          <AppText variant="secondary" color="secondary">
            {t('expenses.year.total')}
          </AppText>
          <LargeAmount amountCents={totalCents} />
        </View>
        <ShareEstimate totalCents={totalCents} />
        <MonthChart monthTotals={monthTotals} monthRange={monthRange} onOpenMonth={onOpenMonth} />
      </Card>
      <View>
        <SectionTitle title={t('expenses.year.byCategory')} />
        <CategoryRanking categoryTotals={categoryTotals} getLabel={getLabel} />
      </View>
      <View testID="month-list">
        <SectionTitle title={t('expenses.year.byMonth')} />
        <RowGroup>
          {monthTotals
            .filter(({ month }) => isMonthInRange(month, monthRange))
            .map((monthTotal) => (
              <ListRow
                key={monthTotal.month}
                title={formatMonth(monthTotal.month, 'month')}
                titleVariant="body"
                amount={formatMoney(monthTotal.totalCents)}
                hasChevron
                onPress={() => onOpenMonth(monthTotal.month)}
              />
            ))}
        </RowGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
});
