import { getYearOfDate, resolveExpenseMonth } from '@dwira/domain';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { useProfile } from '../../context/ProfileContext';
import { useExpenseMonthRange, useExpenseYear } from '../../hooks/useExpenses';
import { openTab } from '../../navigation/openTab';
import { YearStepper } from './PeriodStepper';
import { PeriodToolbar } from './PeriodToolbar';
import { YearOverview } from './YearOverview';

export function ExpenseYearScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { building } = useProfile();
  const monthRange = useExpenseMonthRange();
  const year = getYearOfDate(resolveExpenseMonth(`${route.params.year}-01`, monthRange));
  const { query, getLabel } = useExpenseYear(year);

  return (
    <StackScreen title={t('expenses.year.title')} subtitle={building.name}>
      <PeriodToolbar>
        <YearStepper
          year={year}
          monthRange={monthRange}
          onChange={(nextYear) => navigation.setParams({ year: nextYear })}
        />
      </PeriodToolbar>
      <QueryContent query={query} skeleton={{ blockHeights: [330], rowCount: 4 }}>
        {(totals) => (
          <ScrollContent>
            <YearOverview
              totals={totals}
              monthRange={monthRange}
              getLabel={getLabel}
              onOpenMonth={(month) => openTab(navigation, 'Expenses', { month })}
            />
          </ScrollContent>
        )}
      </QueryContent>
    </StackScreen>
  );
}
