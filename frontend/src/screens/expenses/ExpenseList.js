import { summarizeExpenses } from '@dwira/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '../../components/GroupedList';
import { MalformedDataNotice } from '../../components/MalformedDataNotice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { StateMessage } from '../../components/ui/StateMessage';
import { TextButton } from '../../components/ui/TextButton';
import { ExpenseRow } from './ExpenseRow';
import { MonthSummaryCard } from './MonthSummaryCard';

function createSections(expenses, categoryKey) {
  const items = expenses.filter((item) => categoryKey === null || item.categoryKey === categoryKey);
  return items.length > 0 ? [{ key: 'expenses', items }] : [];
}

/** The summary and the rows of one month. */
export function ExpenseList({ expenses, hasMalformedExpense, getLabel, onOpenYear }) {
  const { t } = useTranslation();
  const [requestedKey, setRequestedKey] = useState(null);
  // A refresh can remove the last expense of the selected category.
  const selectedKey = expenses.some(({ categoryKey }) => categoryKey === requestedKey)
    ? requestedKey
    : null;
  const summary = useMemo(() => summarizeExpenses(expenses), [expenses]);
  const sections = useMemo(() => createSections(expenses, selectedKey), [expenses, selectedKey]);

  function renderHeader() {
    if (hasMalformedExpense) return <MalformedDataNotice />;
    if (expenses.length === 0) return null;
    return (
      <MonthSummaryCard
        summary={summary}
        selectedKey={selectedKey}
        getLabel={getLabel}
        onSelectCategory={setRequestedKey}
        onOpenYear={onOpenYear}
      />
    );
  }

  return (
    <GroupedList
      header={renderHeader()}
      sections={sections}
      renderSectionTitle={({ items }) => (
        <SectionTitle title={t('expenses.count', { count: items.length })}>
          {selectedKey !== null && (
            <TextButton label={t('expenses.clearFilter')} onPress={() => setRequestedKey(null)} />
          )}
        </SectionTitle>
      )}
      renderRow={(expense) => (
        <ExpenseRow expense={expense} categoryLabel={getLabel(expense.categoryKey)} />
      )}
      empty={
        hasMalformedExpense ? null : (
          <StateMessage
            icon="pie-chart-outline"
            title={t('expenses.emptyTitle')}
            hint={t('expenses.emptyHint')}
            actionLabel={t('expenses.seeYear')}
            onAction={onOpenYear}
          />
        )
      }
    />
  );
}
