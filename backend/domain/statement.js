import {
  calculateUnappliedCents,
  selectBalanceCharges,
  sumNetCents,
  summarizeBalance,
} from './balance.js';
import { compareDates, getBusinessDate, getYearOfDate } from './businessDate.js';
import { isChargeCancelled } from './chargeStatus.js';
import { isPaymentReversed } from './payments.js';
import { sumBy } from './sum.js';

// A `ledger` is `{ charges, payments }`. A positive amount or balance is owed by the resident,
// and a negative one is in the resident's favour.

const SAME_DATE_ORDER = { charge: 0, cancelled_charge: 0, payment: 1, reversal: 2 };

function createChargeEntry(charge) {
  const isCancelled = isChargeCancelled(charge);
  return {
    key: `charge:${charge.id}`,
    kind: isCancelled ? 'cancelled_charge' : 'charge',
    date: charge.dueDate,
    documentId: charge.id,
    document: charge,
    label: charge.label,
    amountCents: isCancelled ? 0 : charge.amountCents,
  };
}

function createPaymentEntries(payment) {
  const createEntry = (kind, date, amountCents) => ({
    key: `${kind}:${payment.id}`,
    kind,
    date,
    documentId: payment.id,
    document: payment,
    label: payment.receiptNumber,
    amountCents,
  });
  const paymentEntry = createEntry('payment', payment.date, -payment.amountCents);
  if (!isPaymentReversed(payment)) return [paymentEntry];
  // A post-dated cheque can be reversed before its date, and an earlier entry would show a debt.
  const reversalDate = [payment.date, getBusinessDate(payment.reversedAt)]
    .sort(compareDates)
    .at(-1);
  return [paymentEntry, createEntry('reversal', reversalDate, payment.amountCents)];
}

function listEntries({ charges, payments }) {
  return [...charges.map(createChargeEntry), ...payments.flatMap(createPaymentEntries)];
}

/** The key breaks ties, so that the screen and the PDF agree for any order of the documents. */
function compareEntries(first, second) {
  return (
    compareDates(first.date, second.date) ||
    SAME_DATE_ORDER[first.kind] - SAME_DATE_ORDER[second.kind] ||
    (first.key < second.key ? -1 : 1)
  );
}

function sumEntries(entries) {
  return sumBy(entries, (entry) => entry.amountCents);
}

function listYears(entries, businessDate) {
  const years = new Set(entries.map((entry) => getYearOfDate(entry.date)));
  years.add(getYearOfDate(businessDate));
  return [...years].sort((first, second) => first - second);
}

/** Returns the cents that the charges record as paid in excess of the payments, at least 0. */
function calculateMissingHistory({ charges, payments }) {
  return Math.max(0, -calculateUnappliedCents(charges, payments));
}

/** Returns the years that have an entry and the year of `businessDate`, earliest first. */
export function listStatementYears(ledger, businessDate) {
  return listYears(listEntries(ledger), businessDate);
}

/**
 * Returns the statement of `year`, where openingCents + chargedCents − paidCents = closingCents.
 *
 * - `missingHistoryCents` is positive when the first year's `openingCents` deducts payments that
 *   the ledger lacks. It is 0 for later years, which carry that deduction forward.
 * - `entries` are `{ key, kind, date, documentId, document, label, amountCents, balanceCents }`,
 *   earliest first. `kind` is charge, cancelled_charge (`amountCents` 0), payment or reversal.
 *   `document` is the charge or the payment, and `label` its label or its receipt number.
 */
export function buildStatement(ledger, year, businessDate) {
  const allEntries = listEntries(ledger);
  const [firstYear] = listYears(allEntries, businessDate);
  const missingHistoryCents = calculateMissingHistory(ledger);
  const earlierEntries = allEntries.filter((entry) => getYearOfDate(entry.date) < year);
  const yearEntries = allEntries.filter((entry) => getYearOfDate(entry.date) === year);

  const openingCents = sumEntries(earlierEntries) - missingHistoryCents;
  const entries = [];
  let balanceCents = openingCents;
  for (const entry of yearEntries.sort(compareEntries)) {
    balanceCents += entry.amountCents;
    entries.push({ ...entry, balanceCents });
  }

  const chargedCents = sumEntries(entries.filter((entry) => entry.kind === 'charge'));
  return {
    year,
    openingCents,
    missingHistoryCents: year <= firstYear ? missingHistoryCents : 0,
    entries,
    chargedCents,
    paidCents: chargedCents - sumEntries(entries),
    closingCents: balanceCents,
  };
}

/**
 * Returns the figures for which outstandingCents + dueLaterCents − creditCents equals
 * `finalBalanceCents`, the closing balance of the last year. `outstandingCents` and `creditCents`
 * are those of the Dashboard. `dueLaterCents` is what remains on the charges due after the
 * balance window; it is negative when they are overpaid.
 */
export function reconcileStatement(ledger, businessDate) {
  const { outstandingCents, creditCents } = summarizeBalance(ledger, businessDate);
  const dueLaterCents =
    sumNetCents(ledger.charges.filter((charge) => !isChargeCancelled(charge))) -
    sumNetCents(selectBalanceCharges(ledger.charges, businessDate));
  return {
    outstandingCents,
    dueLaterCents,
    creditCents,
    finalBalanceCents: outstandingCents + dueLaterCents - creditCents,
  };
}
