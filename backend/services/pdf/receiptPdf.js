import {
  formatAmount,
  formatDate,
  formatMoney,
  formatMonth,
  getCurrencyLabel,
  isChargeCancelled,
} from '@dwira/domain';
import { getPdfTranslator, renderLetterhead, SECTION_GAP } from './letterhead.js';
import { addTable, createRow, createTextRow, createTotalRow } from './tables.js';
import { embedCode, embedText } from './textRuns.js';
import { COLORS } from './theme.js';

const DETAIL_COLUMNS = [{}, {}];

function createAmountRow({ payment, building, locale }, t) {
  const amountText = formatMoney(payment.amountCents, locale, building.currency);
  return createRow(
    DETAIL_COLUMNS,
    [
      [
        [t('receipt.amountReceived'), 'caption'],
        [amountText, 'figure'],
      ],
      [
        [t('receipt.number'), 'caption'],
        [embedCode(payment.receiptNumber || '—'), 'figure'],
      ],
    ],
    { fill: COLORS.goldTint, hasRule: false, padding: 12 },
  );
}

function createDetailRows({ payment, unit, locale }, t) {
  const details = [
    [t('receipt.payer'), payment.payerName && embedText(payment.payerName)],
    [t('unit'), embedText(unit.label)],
    [t('receipt.date'), formatDate(payment.date, locale)],
    [t('receipt.method'), t(`methods.${payment.method}`)],
    [t('receipt.reference'), payment.reference && embedCode(payment.reference)],
  ];
  return details
    .filter(([, value]) => value)
    .map(([label, value]) =>
      createRow(DETAIL_COLUMNS, [[[label, 'body']], [[value, 'strong']]], { padding: 6 }),
    );
}

function describeCharge(charge, locale, t) {
  if (!charge) return [[[t('receipt.deletedCharge'), 'body']], [], []];
  return [
    [
      [embedText(charge.label), 'body'],
      [isChargeCancelled(charge) ? t('receipt.cancelledCharge') : '', 'caption'],
    ],
    [[formatMonth(charge.period, locale), 'body']],
    [[formatDate(charge.dueDate, locale, 'numeric'), 'body']],
  ];
}

function addAllocations(flow, { payment, allocations, unallocatedCents, building, locale }, t) {
  if (allocations.length === 0) {
    flow.addRows([createTextRow(t('receipt.noAllocations'), 'body')]);
    return;
  }
  const currency = getCurrencyLabel(building.currency, locale);
  const columns = [
    { title: t('receipt.charge') },
    { title: t('receipt.period'), width: 112 },
    { title: t('receipt.dueDate'), width: 80 },
    { title: t('receipt.amount', { currency }), width: 96, align: 'right' },
  ];
  const createAllocationRow = (description, amountCents) =>
    createRow(columns, [...description, [[formatAmount(amountCents, locale), 'body']]]);
  const rows = allocations.map(({ charge, amountCents }) =>
    createAllocationRow(describeCharge(charge, locale, t), amountCents),
  );
  if (unallocatedCents > 0) {
    rows.push(
      createAllocationRow([[[t('receipt.unallocated'), 'body']], [], []], unallocatedCents),
    );
  }
  const totalText = formatAmount(payment.amountCents, locale);
  rows.push(createTotalRow(columns, [t('receipt.total'), '', '', totalText]));
  addTable(flow, { title: t('receipt.allocations'), columns, rows });
}

/**
 * Resolves to the PDF bytes of `receipt`: the result of loadReceipt, with `building`, `unit`,
 * `locale` and `issueDate`.
 */
export function renderReceiptPdf(receipt) {
  const { payment, locale } = receipt;
  const t = getPdfTranslator(locale);
  const chequeNotes = payment.method === 'cheque' ? [t('receipt.chequeNote')] : [];
  const options = {
    ...receipt,
    title: t('receipt.title'),
    identifier: payment.receiptNumber && embedCode(payment.receiptNumber),
    notes: [...chequeNotes, t('receipt.scopeNote')],
  };
  return renderLetterhead(options, (flow) => {
    flow.addRows([createAmountRow(receipt, t)]);
    flow.addSpace(SECTION_GAP / 2);
    flow.addRows(createDetailRows(receipt, t));
    flow.addSpace(SECTION_GAP);
    addAllocations(flow, receipt, t);
  });
}
