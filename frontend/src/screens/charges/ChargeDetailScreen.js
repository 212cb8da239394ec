import { getChargeStatus, getRemainingCents, isChargeUnpaid } from '@dwira/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AskManagerButton } from '../../components/AskManagerButton';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { Button } from '../../components/ui/Button';
import { DetailRow } from '../../components/ui/DetailRow';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { useBusinessDate } from '../../context/BusinessDateProvider';
import { useFormats } from '../../hooks/useFormats';
import { useCharge } from '../../hooks/useLedger';
import { ChargePayments } from './ChargePayments';
import { ChargeSummaryCard } from './ChargeSummaryCard';

export function ChargeDetailScreen({ route }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormats();
  const chargeQuery = useCharge(route.params.chargeId);
  const period = chargeQuery.data?.charge.period;

  return (
    <StackScreen title={t('charges.detailTitle')} subtitle={period && formatMonth(period)}>
      <QueryContent query={chargeQuery} skeleton={{ blockHeights: [150], rowCount: 5 }}>
        {({ charge, ledger }) => <ChargeDetail charge={charge} payments={ledger.payments} />}
      </QueryContent>
    </StackScreen>
  );
}

function ChargeDetail({ charge, payments }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney, formatMonth } = useFormats();
  const status = getChargeStatus(charge, useBusinessDate());
  const period = formatMonth(charge.period);
  const amount = formatMoney(charge.amountCents);

  return (
    <ScrollContent
      footer={
        <>
          {isChargeUnpaid(charge) && (
            <Button
              label={t('common.howToPay')}
              icon="wallet-outline"
              onPress={() => navigation.push('HowToPay', { chargeId: charge.id })}
            />
          )}
          <AskManagerButton itemType="charge" itemLabel={`${charge.label}, ${period}, ${amount}`} />
        </>
      }
    >
      <ChargeSummaryCard charge={charge} status={status} />
      {status === 'cancelled' && <Notice tone="neutral" message={t('charges.cancelledHint')} />}
      <RowGroup>
        <DetailRow label={t('charges.period')} value={period} />
        <DetailRow label={t('charges.dueDate')} value={formatDate(charge.dueDate)} />
        <DetailRow label={t('charges.amount')} value={amount} />
        <DetailRow label={t('charges.amountPaid')} value={formatMoney(charge.paidCents)} />
        <DetailRow
          label={t('charges.remaining')}
          value={formatMoney(getRemainingCents(charge))}
          tone={status === 'overdue' ? 'danger' : undefined}
        />
      </RowGroup>
      <ChargePayments charge={charge} payments={payments} />
    </ScrollContent>
  );
}
