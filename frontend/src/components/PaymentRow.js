import { isolateLeftToRight, isPaymentReversed } from '@dwira/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../hooks/useFormats';
import { Badge } from './ui/Badge';
import { IconTile } from './ui/IconTile';
import { ListRow } from './ui/ListRow';

const ICON_BY_METHOD = {
  cash: 'cash-outline',
  transfer: 'swap-horizontal-outline',
  cheque: 'document-text-outline',
  card: 'card-outline',
  other: 'wallet-outline',
  unknown: 'wallet-outline',
};

/** `amountCents` is the part of `payment` to show, by default all of it. */
export function PaymentRow({ payment, amountCents = payment.amountCents, dateStyle = 'dayMonth' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormats();
  const isReversed = isPaymentReversed(payment);
  const method = t(`common.paymentMethods.${payment.method}`);

  return (
    <ListRow
      testID="payment-row"
      leading={
        <IconTile icon={ICON_BY_METHOD[payment.method]} tone={isReversed ? 'neutral' : 'success'} />
      }
      title={formatDate(payment.date, dateStyle)}
      subtitle={payment.reference ? `${method} · ${isolateLeftToRight(payment.reference)}` : method}
      amount={formatMoney(amountCents)}
      isVoid={isReversed}
      trailing={isReversed && <Badge label={t('common.reversed')} tone="danger" />}
      onPress={() => navigation.push('PaymentDetail', { paymentId: payment.id })}
    />
  );
}
