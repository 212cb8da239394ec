import { isChargeCancelled, isPaymentReversed } from '@dwira/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MalformedDataNotice } from '../../components/MalformedDataNotice';
import { QuerySection } from '../../components/QuerySection';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useFormats } from '../../hooks/useFormats';
import { useAllocations } from '../../hooks/useLedger';
import { buildPaymentBreakdown } from '../../utils/paymentBreakdown';

/** The charges that `payment` covers, and the part of it that covers none. */
export function PaymentAllocations({ payment, ledger }) {
  const { t } = useTranslation();
  const allocationsQuery = useAllocations('paymentId', payment.id);
  const isReversed = isPaymentReversed(payment);

  function renderBreakdown(allocations) {
    const breakdown = buildPaymentBreakdown(payment, allocations, ledger);
    const { shares, remainderCents, isRemainderCredit } = breakdown;
    if (remainderCents < 0) return <MalformedDataNotice />;

    return (
      <RowGroup>
        {shares.map((share) => (
          <ShareRow key={share.id} share={share} isReversed={isReversed} />
        ))}
        {!isReversed && remainderCents > 0 && (
          <RemainderRow amountCents={remainderCents} isCredit={isRemainderCredit} />
        )}
        {isReversed && shares.length === 0 && (
          <ListRow title={t('payments.noAllocations')} titleVariant="body" />
        )}
      </RowGroup>
    );
  }

  return (
    <View testID="payment-allocations">
      <SectionTitle title={t(isReversed ? 'payments.wasAppliedTo' : 'payments.appliedTo')} />
      <QuerySection query={allocationsQuery}>{renderBreakdown}</QuerySection>
    </View>
  );
}

function ShareRow({ share: { charge, amountCents }, isReversed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatMonth } = useFormats();
  const amount = formatMoney(amountCents);

  if (!charge) {
    return (
      <ListRow
        accessible
        title={t('payments.missingCharge')}
        subtitle={t('payments.missingChargeHint')}
        amount={amount}
        isVoid={isReversed}
      />
    );
  }

  const period = formatMonth(charge.period);
  const hasBecomeCredit = isChargeCancelled(charge) && !isReversed;
  return (
    <ListRow
      title={charge.label || t('charges.detailTitle')}
      subtitle={hasBecomeCredit ? t('payments.cancelledCharge', { period }) : period}
      amount={amount}
      isVoid={isReversed}
      hasChevron
      onPress={() => navigation.push('ChargeDetail', { chargeId: charge.id })}
    />
  );
}

function RemainderRow({ amountCents, isCredit }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();

  return (
    <ListRow
      accessible
      title={t(isCredit ? 'payments.unapplied' : 'payments.unlinked')}
      subtitle={isCredit && t('payments.unappliedHint')}
      amount={formatMoney(amountCents)}
    />
  );
}
