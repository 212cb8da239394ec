import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { useFormats } from '../../hooks/useFormats';
import { space } from '../../theme/tokens';
import { getCategoryIcon } from './categoryIcons';

export function ExpenseRow({ expense, categoryLabel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatMoney, formatShortDate } = useFormats();
  const title = expense.description || categoryLabel;
  const subtitle = `${formatShortDate(expense.date)} · ${categoryLabel}`;
  const isRefund = expense.amountCents < 0;
  const hasAttachment = expense.attachmentUrl !== null;
  const labelParts = [
    title,
    subtitle,
    formatMoney(expense.amountCents),
    isRefund && t('expenses.refund'),
    hasAttachment && t('expenses.attachment.present'),
  ];

  return (
    <ListRow
      testID="expense-row"
      aria-label={labelParts.filter(Boolean).join(', ')}
      leading={<IconTile icon={getCategoryIcon(expense.categoryKey)} />}
      title={title}
      subtitle={subtitle}
      amount={formatAmount(expense.amountCents)}
      trailing={
        (isRefund || hasAttachment) && (
          <View style={styles.marks}>
            {isRefund && <Badge label={t('expenses.refund')} tone="success" />}
            {hasAttachment && <Icon name="attach" size={18} color="muted" />}
          </View>
        )
      }
      onPress={() =>
        navigation.navigate('ExpenseDetail', { expenseId: expense.id, month: expense.month })
      }
    />
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
