import { getMonthOfDate } from '@dwira/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MalformedDataNotice } from '../../components/MalformedDataNotice';
import { ManagerContactSheet } from '../../components/ManagerContactSheet';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { Button } from '../../components/ui/Button';
import { StateMessage } from '../../components/ui/StateMessage';
import { useBusinessDate } from '../../context/BusinessDateProvider';
import { useProfile } from '../../context/ProfileContext';
import { useFormats } from '../../hooks/useFormats';
import { useLedger } from '../../hooks/useLedger';
import { calculateBalanceTransfer, calculateChargeTransfer } from '../../utils/amountToPay';
import { createTransferReference } from '../../utils/bankTransfer';
import { AmountCard } from './AmountCard';
import { BankDetails } from './BankDetails';
import { ChargeAmount } from './ChargeAmount';

/** Returns null when `chargeId` was deleted. A malformed charge is absent too, but still exists. */
function selectLedgerAndCharge(ledger, chargeId) {
  const charge = ledger.charges.find(({ id }) => id === chargeId);
  return chargeId && !charge && !ledger.hasMalformedCharge ? null : { ledger, charge };
}

export function HowToPayScreen({ route }) {
  const { t } = useTranslation();
  const { unit } = useProfile();
  const { formatMonth } = useFormats();
  const query = useLedger({
    select: (ledger) => selectLedgerAndCharge(ledger, route.params?.chargeId),
  });
  const charge = query.data?.charge;

  return (
    <StackScreen
      title={t('common.howToPay')}
      subtitle={charge ? `${charge.label} · ${formatMonth(charge.period)}` : unit.label}
    >
      <QueryContent query={query} skeleton={{ blockHeights: [104], rowCount: 5 }}>
        {(data) => <PaymentInstructions {...data} />}
      </QueryContent>
    </StackScreen>
  );
}

function PaymentInstructions({ ledger, charge }) {
  const { t } = useTranslation();
  const { unit, building } = useProfile();
  const businessDate = useBusinessDate();
  const [isContactVisible, setIsContactVisible] = useState(false);

  const isMalformed = ledger.hasMalformedCharge || ledger.hasMalformedPayment;
  const transfer = charge
    ? calculateChargeTransfer(ledger, charge, businessDate)
    : calculateBalanceTransfer(ledger, businessDate);
  const periods = isMalformed && !charge ? [getMonthOfDate(businessDate)] : transfer.periods;
  const isTransferNeeded = !isMalformed && transfer.amountCents > 0;

  function renderAmount() {
    if (isMalformed) return <MalformedDataNotice />;
    if (charge) return <ChargeAmount charge={charge} transfer={transfer} />;
    return <AmountCard transfer={transfer} owedLabel={t('dashboard.outstandingBalance')} />;
  }

  return (
    <>
      <ScrollContent
        footer={
          <Button
            label={t('contact.contactManager')}
            icon="chatbubble-ellipses-outline"
            variant={building.bankAccount ? 'secondary' : 'primary'}
            onPress={() => setIsContactVisible(true)}
          />
        }
      >
        {renderAmount()}
        {building.bankAccount ? (
          <BankDetails
            title={t(isTransferNeeded ? 'howToPay.bankTransfer' : 'howToPay.bankDetails')}
            bankAccount={building.bankAccount}
            reference={createTransferReference(unit.label, periods)}
          />
        ) : (
          <StateMessage
            icon="business-outline"
            title={t('howToPay.noBankTitle')}
            hint={t('howToPay.noBankHint')}
          />
        )}
      </ScrollContent>
      <ManagerContactSheet
        isVisible={isContactVisible}
        onClose={() => setIsContactVisible(false)}
      />
    </>
  );
}
