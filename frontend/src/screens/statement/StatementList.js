import { buildStatement, getYearOfDate, listStatementYears } from '@dwira/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupedList } from '../../components/GroupedList';
import { SharePdfButton } from '../../components/SharePdfButton';
import { FilterChips } from '../../components/ui/FilterChips';
import { ListRow } from '../../components/ui/ListRow';
import { useBusinessDate } from '../../context/BusinessDateProvider';
import { useLocale } from '../../context/LocaleProvider';
import { useServices } from '../../context/ServicesContext';
import { useFormats } from '../../hooks/useFormats';
import { BalanceRow } from './BalanceRow';
import { EntryRow } from './EntryRow';
import { ReconciliationCard } from './ReconciliationCard';
import { YearTotalsCard } from './YearTotalsCard';

const getRowKey = (row) => row.key;

function listRows({ missingHistoryCents, entries }) {
  return [
    { key: 'opening' },
    ...(missingHistoryCents > 0 ? [{ key: 'missingHistory' }] : []),
    ...(entries.length > 0 ? entries : [{ key: 'noEntries' }]),
    { key: 'closing' },
  ];
}

/** Shows the current year when `requestedYear` is not a year of `ledger`. */
export function StatementList({ ledger, requestedYear, onSelectYear }) {
  const { t } = useTranslation();
  const services = useServices();
  const locale = useLocale();
  const businessDate = useBusinessDate();
  const years = useMemo(
    () => listStatementYears(ledger, businessDate).reverse(),
    [ledger, businessDate],
  );
  const year = years.includes(requestedYear) ? requestedYear : getYearOfDate(businessDate);
  const statement = useMemo(
    () => buildStatement(ledger, year, businessDate),
    [ledger, year, businessDate],
  );
  const sections = useMemo(() => [{ key: 'rows', items: listRows(statement) }], [statement]);

  return (
    <GroupedList
      header={
        <>
          <ReconciliationCard ledger={ledger} />
          <FilterChips
            options={years.map((value) => ({ value, label: String(value) }))}
            selectedValue={year}
            onSelect={onSelectYear}
          />
          <YearTotalsCard statement={statement} />
        </>
      }
      sections={sections}
      getItemKey={getRowKey}
      renderRow={(row) => <StatementRow row={row} statement={statement} />}
      footer={
        <SharePdfButton
          key={year}
          label={t('statement.download', { year })}
          dialogTitle={t('statement.title')}
          failureMessage={t('statement.unavailable')}
          fetchPdfDocument={() => services.ledger.fetchStatementPdf({ year, locale })}
        />
      }
    />
  );
}

function StatementRow({ row, statement }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormats();
  const businessDate = useBusinessDate();
  const { year, entries, openingCents, missingHistoryCents, closingCents } = statement;
  const hasFutureEntry = entries.length > 0 && entries.at(-1).date > businessDate;
  const closingDate = year === getYearOfDate(businessDate) ? businessDate : `${year}-12-31`;

  switch (row.key) {
    case 'opening':
      return (
        <BalanceRow
          testID="opening-balance"
          title={t('statement.opening')}
          subtitle={formatDate(`${year}-01-01`, 'medium')}
          balanceCents={openingCents}
        />
      );
    case 'missingHistory':
      return (
        <ListRow
          accessible
          title={t('statement.missingHistoryTitle')}
          titleVariant="secondaryStrong"
          subtitle={t('statement.missingHistory', { amount: formatMoney(missingHistoryCents) })}
        />
      );
    case 'noEntries':
      return <ListRow title={t('statement.noEntries')} titleVariant="body" />;
    case 'closing':
      return (
        <BalanceRow
          testID="closing-balance"
          title={t('statement.closing')}
          subtitle={
            hasFutureEntry ? t('statement.includesFuture') : formatDate(closingDate, 'medium')
          }
          balanceCents={closingCents}
        />
      );
    default:
      return <EntryRow entry={row} />;
  }
}
