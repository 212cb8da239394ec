import { getMonthOfDate } from '@dwira/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AskManagerButton } from '../../components/AskManagerButton';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { SummaryIcon } from '../../components/SummaryIcon';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { DetailRow } from '../../components/ui/DetailRow';
import { LargeAmount } from '../../components/ui/LargeAmount';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useProfile } from '../../context/ProfileContext';
import { useExpense } from '../../hooks/useExpenses';
import { useFormats } from '../../hooks/useFormats';
import { space } from '../../theme/tokens';
import { getCategoryIcon } from './categoryIcons';
import { ExpenseAttachment } from './ExpenseAttachment';

export function ExpenseDetailScreen({ route }) {
  const { t } = useTranslation();
  const { building } = useProfile();
  const { query, getLabel } = useExpense(route.params.expenseId, route.params.month);

  return (
    <StackScreen title={t('expenses.detail.title')} subtitle={building.name}>
      <QueryContent query={query} skeleton={{ blockHeights: [180], rowCount: 3 }}>
        {(expense) => (
          <ExpenseDetail expense={expense} categoryLabel={getLabel(expense.categoryKey)} />
        )}
      </QueryContent>
    </StackScreen>
  );
}

function ExpenseDetail({ expense, categoryLabel }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatMonth } = useFormats();
  const title = expense.description || categoryLabel;
  const date = formatDate(expense.date);
  const itemLabel = `${title}, ${date}, ${formatMoney(expense.amountCents)}`;

  return (
    <ScrollContent footer={<AskManagerButton itemType="expense" itemLabel={itemLabel} />}>
      <Card variant="summary" accessible style={styles.summary}>
        <SummaryIcon name={getCategoryIcon(expense.categoryKey)} />
        <LargeAmount amountCents={expense.amountCents} isOnNavy isCentered />
        <AppText color="onNavyMuted" isCentered>
          {title}
        </AppText>
      </Card>
      {expense.amountCents < 0 && (
        <Notice
          tone="success"
          icon="arrow-undo-outline"
          title={t('expenses.refund')}
          message={t('expenses.detail.refundHint')}
        />
      )}
      <RowGroup>
        <DetailRow label={t('expenses.detail.date')} value={date} />
        <DetailRow label={t('expenses.detail.category')} value={categoryLabel} />
        {expense.month !== getMonthOfDate(expense.date) && (
          <DetailRow label={t('expenses.detail.month')} value={formatMonth(expense.month)} />
        )}
      </RowGroup>
      <View>
        <SectionTitle title={t('expenses.attachment.title')} />
        <ExpenseAttachment attachmentUrl={expense.attachmentUrl} />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
});
