import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { useFormats } from '../../hooks/useFormats';
import { AmountCard } from './AmountCard';

/** The amount for one charge, and why it differs from the Dashboard's balance or credit. */
export function ChargeAmount({ charge, transfer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormats();
  const { deductedCents, reservedCents, overpaidCents, otherChargesCents } = transfer;

  const explanations = [
    transfer.isBeyondBalance && t('howToPay.beyondBalance', { date: formatDate(charge.dueDate) }),
    deductedCents + reservedCents > 0 &&
      overpaidCents > 0 &&
      t('howToPay.overpaidCredit', { amount: formatMoney(overpaidCents) }),
    reservedCents > 0 && t('howToPay.reservedCredit', { amount: formatMoney(reservedCents) }),
  ].filter(Boolean);

  return (
    <>
      <AmountCard transfer={transfer} owedLabel={t('howToPay.leftOnCharge')} />
      {explanations.length > 0 && <Notice tone="info" message={explanations.join(' ')} />}
      {otherChargesCents > 0 && (
        <Notice
          message={t('howToPay.otherCharges', { amount: formatMoney(otherChargesCents) })}
          actionLabel={t('howToPay.payBalance')}
          onAction={() => navigation.push('HowToPay')}
        />
      )}
    </>
  );
}
