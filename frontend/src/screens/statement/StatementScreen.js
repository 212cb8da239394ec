import { useTranslation } from 'react-i18next';
import { MalformedDataNotice } from '../../components/MalformedDataNotice';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useProfile } from '../../context/ProfileContext';
import { useLedger } from '../../hooks/useLedger';
import { StatementList } from './StatementList';

export function StatementScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { unit } = useProfile();
  const ledgerQuery = useLedger();

  function renderLedger(ledger) {
    // One malformed document makes every running balance unreliable.
    if (ledger.hasMalformedCharge || ledger.hasMalformedPayment) {
      return (
        <ScrollContent>
          <MalformedDataNotice />
        </ScrollContent>
      );
    }
    if (ledger.charges.length === 0 && ledger.payments.length === 0) {
      return (
        <ScrollContent>
          <StateMessage
            icon="reader-outline"
            title={t('statement.emptyTitle')}
            hint={t('statement.emptyHint')}
          />
        </ScrollContent>
      );
    }
    return (
      <StatementList
        ledger={ledger}
        requestedYear={route.params?.year}
        onSelectYear={(year) => navigation.setParams({ year })}
      />
    );
  }

  return (
    <StackScreen title={t('statement.title')} subtitle={unit.label}>
      <QueryContent query={ledgerQuery} skeleton={{ blockHeights: [190, 44, 64], rowCount: 4 }}>
        {renderLedger}
      </QueryContent>
    </StackScreen>
  );
}
