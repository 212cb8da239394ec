import { getChargeStatus, getRemainingCents, isChargeUnpaid } from '@dwira/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBusinessDate } from '../context/BusinessDateProvider';
import { useFormats } from '../hooks/useFormats';
import { TONE_BY_STATUS } from '../theme/tokens';
import { Badge } from './ui/Badge';
import { ListRow } from './ui/ListRow';

/** An unpaid charge shows what remains; any other charge shows its full amount. */
export function ChargeRow({ charge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatMoney, formatShortDate } = useFormats();
  const status = getChargeStatus(charge, useBusinessDate());
  const isUnpaid = isChargeUnpaid(charge);
  const date = formatShortDate(charge.dueDate);

  function getSubtitle() {
    if (isUnpaid && charge.paidCents !== 0) {
      return t('charges.leftOf', { amount: formatAmount(charge.amountCents), date });
    }
    if (status === 'paid' && charge.paidCents > charge.amountCents) {
      const amount = formatAmount(charge.paidCents - charge.amountCents);
      return t('charges.overpaidBy', { amount, date });
    }
    return t('charges.dueOn', { date });
  }

  return (
    <ListRow
      title={charge.label || t('charges.detailTitle')}
      subtitle={getSubtitle()}
      amount={formatMoney(isUnpaid ? getRemainingCents(charge) : charge.amountCents)}
      isVoid={status === 'cancelled'}
      trailing={<Badge label={t(`charges.statuses.${status}`)} tone={TONE_BY_STATUS[status]} />}
      onPress={() => navigation.push('ChargeDetail', { chargeId: charge.id })}
    />
  );
}
