import { isPaymentReversed } from '@dwira/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { useBusinessDate } from '../../context/BusinessDateProvider';
import { useFormats } from '../../hooks/useFormats';
import { getBalancePosition } from '../../utils/balancePosition';

const TILE_BY_KIND = {
  charge: { icon: 'document-text-outline', tone: 'neutral' },
  cancelled_charge: { icon: 'close-circle-outline', tone: 'neutral' },
  payment: { icon: 'checkmark-circle-outline', tone: 'success' },
  reversal: { icon: 'arrow-undo-outline', tone: 'danger' },
};

function getNoteKey({ kind, date, document }, businessDate) {
  if (kind === 'cancelled_charge') return 'statement.notes.cancelled';
  if (kind === 'reversal') return 'statement.notes.addedBack';
  if (kind === 'charge') {
    return date > businessDate ? 'statement.notes.upcoming' : 'statement.notes.charge';
  }
  if (isPaymentReversed(document)) return 'statement.notes.laterReversed';
  return `common.paymentMethods.${document.method}`;
}

/** An entry of buildStatement with the balance after it. Words give the direction, not a sign. */
export function EntryRow({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDate, formatMoney } = useFormats();
  const { kind, date, label, documentId, document, balanceCents } = entry;
  const note = t(getNoteKey(entry, useBusinessDate()));
  const isCharge = kind === 'charge' || kind === 'cancelled_charge';
  const amount = formatMoney(document.amountCents);
  const position = getBalancePosition(balanceCents);

  function openDetail() {
    if (isCharge) navigation.push('ChargeDetail', { chargeId: documentId });
    else navigation.push('PaymentDetail', { paymentId: documentId });
  }

  return (
    <ListRow
      testID="statement-entry"
      leading={<IconTile {...TILE_BY_KIND[kind]} />}
      title={isCharge ? label || t('charges.detailTitle') : t(`statement.${kind}`)}
      subtitle={`${formatDate(date, 'dayMonthShort')} · ${note}`}
      amount={
        kind === 'payment' ? (
          <AppText variant="bodyStrong" tone="success">
            {amount}
          </AppText>
        ) : (
          amount
        )
      }
      isVoid={kind === 'cancelled_charge'}
      trailing={
        <AppText variant="caption" color="muted">
          {t(`statement.runningBalance.${position}`, {
            amount: formatAmount(Math.abs(balanceCents)),
          })}
        </AppText>
      }
      onPress={openDetail}
    />
  );
}
