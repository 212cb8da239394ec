import { getYearOfDate, resolveExpenseMonth } from '@dwira/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/QueryContent';
import { TabScreen } from '../../components/TabScreen';
import { useProfile } from '../../context/ProfileContext';
import { useExpenseMonth, useExpenseMonthRange } from '../../hooks/useExpenses';
import { ExpenseList } from './ExpenseList';
import { MonthStepper } from './MonthStepper';
import { PeriodToolbar } from './PeriodToolbar';

export function ExpensesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { building } = useProfile();
  const monthRange = useExpenseMonthRange();
  const month = resolveExpenseMonth(route.params?.month, monthRange);

  return (
    <TabScreen title={t('expenses.title')} subtitle={building.name}>
      <PeriodToolbar>
        <MonthStepper
          month={month}
          monthRange={monthRange}
          onChange={(nextMonth) => navigation.setParams({ month: nextMonth })}
        />
      </PeriodToolbar>
      {/* The key resets the category filter and the scroll position. */}
      <MonthContent key={month} month={month} />
    </TabScreen>
  );
}

function MonthContent({ month }) {
  const navigation = useNavigation();
  const { query, getLabel } = useExpenseMonth(month);

  return (
    <QueryContent query={query} skeleton={{ blockHeights: [340], rowCount: 4 }}>
      {({ expenses, hasMalformedExpense }) => (
        <ExpenseList
          expenses={expenses}
          hasMalformedExpense={hasMalformedExpense}
          getLabel={getLabel}
          onOpenYear={() => navigation.navigate('ExpenseYear', { year: getYearOfDate(month) })}
        />
      )}
    </QueryContent>
  );
}
