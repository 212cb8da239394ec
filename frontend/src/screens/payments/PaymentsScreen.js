import { sumPayments } from '@dwira/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '../../components/GroupedList';
import { MalformedDataNotice } from '../../components/MalformedDataNotice';
import { PaymentRow } from '../../components/PaymentRow';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { TabScreen } from '../../components/TabScreen';
import { AppText } from '../../components/ui/AppText';
import { FilterChips } from '../../components/ui/FilterChips';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { StateMessage } from '../../components/ui/StateMessage';
import { useProfile } from '../../context/ProfileContext';
import { useFormats } from '../../hooks/useFormats';
import { useLedger } from '../../hooks/useLedger';
import { groupByYear } from '../../utils/groupByYear';

const ALL_YEARS = 'all';

export function PaymentsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { unit } = useProfile();
  const ledgerQuery = useLedger();

  function renderLedger(ledger) {
    if (ledger.payments.length > 0) {
      return (
        <PaymentList
          ledger={ledger}
          requestedYear={route.params?.year}
          onSelectYear={(year) => navigation.setParams({ year })}
        />
      );
    }
    return (
      <ScrollContent>
        {ledger.hasMalformedPayment ? (
          <MalformedDataNotice />
        ) : (
          <StateMessage
            icon="receipt-outline"
            title={t('payments.emptyTitle')}
            hint={t('payments.emptyHint')}
            actionLabel={t('common.howToPay')}
            onAction={() => navigation.navigate('HowToPay')}
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <TabScreen title={t('payments.title')} subtitle={unit.label}>
      <QueryContent query={ledgerQuery} skeleton={{ blockHeights: [44], rowCount: 7 }}>
        {renderLedger}
      </QueryContent>
    </TabScreen>
  );
}

/** Lists every year when `requestedYear` has no payment. */
function PaymentList({ ledger: { payments, hasMalformedPayment }, requestedYear, onSelectYear }) {
  const { t } = useTranslation();
  const allSections = useMemo(() => groupByYear(payments, (payment) => payment.date), [payments]);
  const yearSection = allSections.find((section) => section.key === requestedYear);
  const options = [
    { value: ALL_YEARS, label: t('payments.allYears') },
    ...allSections.map(({ key }) => ({ value: key, label: String(key) })),
  ];

  return (
    <GroupedList
      header={
        <>
          <FilterChips
            options={options}
            selectedValue={yearSection?.key ?? ALL_YEARS}
            onSelect={onSelectYear}
          />
          {hasMalformedPayment && <MalformedDataNotice />}
        </>
      }
      sections={yearSection ? [yearSection] : allSections}
      renderSectionTitle={(section) => (
        <SectionTitle title={String(section.key)}>
          {!hasMalformedPayment && <YearTotal year={section.key} payments={section.items} />}
        </SectionTitle>
      )}
      renderRow={(payment) => <PaymentRow payment={payment} />}
    />
  );
}

function YearTotal({ year, payments }) {
  const { t } = useTranslation();
  const amount = useFormats().formatMoney(sumPayments(payments));

  return (
    <AppText variant="bodyStrong" aria-label={t('payments.yearTotal', { year, amount })}>
      {amount}
    </AppText>
  );
}
