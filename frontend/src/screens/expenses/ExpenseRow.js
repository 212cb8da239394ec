import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { useFormats } from '../../hooks/useFormats';
import { getCategoryIcon } from './categoryIcons';

export function ExpenseRow({ expense, categoryLabel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormats();
  const isRefund = expense.amountCents < 0;
  const hasAttachment = expense.attachmentUrl !== null;
  const title = expense.description || categoryLabel;
  const subtitleParts = [formatDate(expense.date, 'dayMonthShort'), categoryLabel];
  if (isRefund) subtitleParts.push(t('expenses.refund'));
  const labelParts = [title, ...subtitleParts, formatMoney(expense.amountCents)];
  if (hasAttachment) labelParts.push(t('expenses.attachment.present'));

  return (
    <ListRow
      testID="expense-row"
      aria-label={labelParts.join(', ')}
      leading={
        isRefund ? (
          <IconTile icon="arrow-undo-outline" tone="success" />
        ) : (
          <IconTile icon={getCategoryIcon(expense.categoryKey)} />
        )
      }
      title={title}
      subtitle={subtitleParts.join(' · ')}
      amount={formatMoney(expense.amountCents)}
      trailing={hasAttachment && <Icon name="attach" size={18} color="muted" />}
      onPress={() =>
        navigation.navigate('ExpenseDetail', { expenseId: expense.id, month: expense.month })
      }
    />
  );
}
