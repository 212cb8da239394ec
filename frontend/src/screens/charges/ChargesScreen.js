import { isChargeCancelled, isChargeUnpaid } from '@dwira/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChargeRow } from '../../components/ChargeRow';
import { GroupedList } from '../../components/GroupedList';
import { MalformedDataNotice } from '../../components/MalformedDataNotice';
import { QueryContent } from '../../components/QueryContent';
import { StackScreen } from '../../components/StackScreen';
import { FilterChips } from '../../components/ui/FilterChips';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { StateMessage } from '../../components/ui/StateMessage';
import { useProfile } from '../../context/ProfileContext';
import { useLedger } from '../../hooks/useLedger';
import { groupByYear } from '../../utils/groupByYear';

const PREDICATE_BY_FILTER = {
  all: () => true,
  unpaid: isChargeUnpaid,
  paid: (charge) => !isChargeUnpaid(charge) && !isChargeCancelled(charge),
};

export function ChargesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { unit } = useProfile();
  const ledgerQuery = useLedger();

  return (
    <StackScreen title={t('charges.title')} subtitle={unit.label}>
      <QueryContent query={ledgerQuery} skeleton={{ blockHeights: [44], rowCount: 7 }}>
        {(ledger) => (
          <ChargeList
            ledger={ledger}
            filter={route.params?.filter ?? 'all'}
            onSelectFilter={(filter) => navigation.setParams({ filter })}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}

function ChargeList({ ledger, filter, onSelectFilter }) {
  const { t } = useTranslation();
  const sections = useMemo(
    () =>
      groupByYear(ledger.charges.filter(PREDICATE_BY_FILTER[filter]), (charge) => charge.dueDate),
    [ledger.charges, filter],
  );
  const options = Object.keys(PREDICATE_BY_FILTER).map((value) => ({
    value,
    label: t(`charges.filters.${value}`),
  }));

  return (
    <GroupedList
      header={
        <>
          <FilterChips options={options} selectedValue={filter} onSelect={onSelectFilter} />
          {ledger.hasMalformedCharge && <MalformedDataNotice />}
        </>
      }
      sections={sections}
      renderSectionTitle={(section) => <SectionTitle title={String(section.key)} />}
      renderRow={(charge) => <ChargeRow charge={charge} />}
      empty={
        ledger.hasMalformedCharge ? null : (
          <StateMessage
            icon={filter === 'unpaid' ? 'checkmark-done-outline' : 'document-text-outline'}
            title={t(`charges.empty.${filter}.title`)}
            hint={t(`charges.empty.${filter}.hint`)}
          />
        )
      }
    />
  );
}
