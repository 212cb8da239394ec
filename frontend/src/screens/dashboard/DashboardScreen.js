import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../../components/BrandMark';
import { ChargeRow } from '../../components/ChargeRow';
import { GroupedList } from '../../components/GroupedList';
import { MalformedDataNotice } from '../../components/MalformedDataNotice';
import { QueryContent } from '../../components/QueryContent';
import { TabScreen } from '../../components/TabScreen';
import { StateMessage } from '../../components/ui/StateMessage';
import { useBusinessDate } from '../../context/BusinessDateProvider';
import { useProfile } from '../../context/ProfileContext';
import { useLedger } from '../../hooks/useLedger';
import { useOfflinePrefetch } from '../../hooks/useOfflinePrefetch';
import { createDashboardSections } from '../../utils/dashboardSections';
import { BalanceCard } from './BalanceCard';
import { DashboardSectionTitle } from './DashboardSectionTitle';
import { DASHBOARD_SKELETON } from './dashboardSkeleton';
import { NextDueCard } from './NextDueCard';
import { Shortcuts } from './Shortcuts';

export function DashboardScreen() {
  const { unit, building } = useProfile();
  const ledgerQuery = useLedger();
  useOfflinePrefetch(ledgerQuery);

  return (
    <TabScreen
      title={unit.label}
      subtitle={[building.name, building.city].filter(Boolean).join(' · ')}
      leading={<BrandMark size={34} />}
    >
      <QueryContent query={ledgerQuery} skeleton={DASHBOARD_SKELETON}>
        {(ledger) => <DashboardContent ledger={ledger} />}
      </QueryContent>
    </TabScreen>
  );
}

function DashboardContent({ ledger }) {
  const { t } = useTranslation();
  const businessDate = useBusinessDate();
  const { charges, hasMalformedCharge } = ledger;
  const sections = useMemo(
    () => (charges.length > 0 ? createDashboardSections(charges, businessDate) : []),
    [charges, businessDate],
  );

  return (
    <GroupedList
      header={
        <>
          {hasMalformedCharge ? (
            <MalformedDataNotice />
          ) : (
            <>
              <BalanceCard ledger={ledger} />
              <NextDueCard charges={charges} />
            </>
          )}
          <Shortcuts />
        </>
      }
      sections={sections}
      renderSectionTitle={(section) => <DashboardSectionTitle section={section} />}
      renderRow={(charge) => <ChargeRow charge={charge} />}
      empty={
        hasMalformedCharge ? null : (
          <StateMessage
            icon="document-text-outline"
            title={t('charges.empty.all.title')}
            hint={t('charges.empty.all.hint')}
          />
        )
      }
    />
  );
}
