import {
  addDaysToDate,
  BALANCE_WINDOW_DAYS,
  buildStatement,
  formatAmount,
  formatDate,
  formatMoney,
  formatMonth,
  getCurrencyLabel,
  reconcileStatement,
} from '@dwira/domain';
import { getPdfTranslator, joinTexts, renderLetterhead, SECTION_GAP } from './letterhead.js';
import { addTable, createRow, createTextRow, createTotalRow } from './tables.js';
import { embedCode, embedText } from './textRuns.js';
import { COLORS } from './theme.js';

const RECONCILIATION_COLUMNS = [{}, { width: 150, align: 'right' }];

function createSummaryRow({ statement, unit, formatCents, t }) {
  const figures = [
    [t('unit'), embedText(unit.label)],
    [t('statement.opening'), formatCents(statement.openingCents)],
    [t('statement.closing'), formatCents(statement.closingCents)],
  ];
  const cells = figures.map(([label, value]) => ({
    paragraphs: [
      [label, 'caption'],
      [value, 'heading'],
    ],
  }));
  return { cells, fill: COLORS.goldTint, padding: 12 };
}

/** Returns the title and the detail line of `entry`. */
function describeEntry({ kind, label, document }, { locale, formatCents, t }) {
  if (kind === 'charge') return [embedText(label), formatMonth(document.period, locale)];
  if (kind === 'cancelled_charge') {
    const amount = formatCents(document.amountCents);
    return [embedText(label), t('statement.cancelledCharge', { amount })];
  }
  const receiptText = label && t('statement.receipt', { number: embedCode(label) });
  return [t(`statement.${kind}`), joinTexts([t(`methods.${document.method}`), receiptText])];
}

function createEntryRow(columns, entry, context) {
  const { locale } = context;
  const [title, detail] = describeEntry(entry, context);
  // A reversal is a negative payment, so that each column adds up to its total.
  const isPayment = entry.kind === 'payment' || entry.kind === 'reversal';
  const chargeText = entry.kind === 'charge' ? formatAmount(entry.amountCents, locale) : '';
  const paymentText = isPayment ? formatAmount(-entry.amountCents, locale) : '';
  const description = [
    [title, 'body'],
    [detail, 'caption'],
  ];
  return createRow(
    columns,
    [
      [[formatDate(entry.date, locale, 'numeric'), 'body']],
      description,
      [[chargeText, 'body']],
      [[paymentText, 'body']],
      [[formatAmount(entry.balanceCents, locale), 'body']],
    ],
    { padding: 3 },
  );
}

function createOpeningRow(columns, { statement, locale, formatCents, t }) {
  const amount = formatCents(statement.missingHistoryCents);
  const description = [
    [t('statement.opening'), 'strong'],
    [statement.missingHistoryCents > 0 ? t('statement.missingHistory', { amount }) : '', 'caption'],
  ];
  const balance = [[formatAmount(statement.openingCents, locale), 'strong']];
  return createRow(columns, [[], description, [], [], balance], { fill: COLORS.inset, padding: 7 });
}

function addEntries(flow, context) {
  const { statement, building, locale, t } = context;
  const columns = [
    { title: t('statement.date'), width: 72 },
    { title: t('statement.description') },
    { title: t('statement.charged'), width: 84, align: 'right' },
    { title: t('statement.paid'), width: 84, align: 'right' },
    { title: t('statement.balance'), width: 88, align: 'right' },
  ];
  const entryRows = statement.entries.map((entry) => createEntryRow(columns, entry, context));
  const emptyRow = createRow(
    [{ width: columns[0].width }, {}],
    [[], [[t('statement.empty'), 'body']]],
  );
  const totals = [statement.chargedCents, statement.paidCents, statement.closingCents];
  const totalTexts = totals.map((amountCents) => formatAmount(amountCents, locale));
  addTable(flow, {
    title: t('statement.entries', { currency: getCurrencyLabel(building.currency, locale) }),
    columns,
    rows: [
      createOpeningRow(columns, context),
      ...(entryRows.length > 0 ? entryRows : [emptyRow]),
      createTotalRow(columns, ['', t('statement.totals'), ...totalTexts]),
    ],
  });
}

function createReconciliationRows({ ledger, issueDate, locale, formatCents, t }) {
  const figures = reconcileStatement(ledger, issueDate);
  const date = formatDate(issueDate, locale);
  const lastDueDate = formatDate(addDaysToDate(issueDate, BALANCE_WINDOW_DAYS), locale);
  const createFigureRow = (label, amountCents) =>
    createRow(RECONCILIATION_COLUMNS, [[[label, 'body']], [[formatCents(amountCents), 'body']]]);
  return [
    createTextRow(t('statement.position', { date }), 'heading'),
    createFigureRow(t('statement.outstanding', { lastDueDate }), figures.outstandingCents),
    createFigureRow(t('statement.dueLater', { lastDueDate }), figures.dueLaterCents),
    createFigureRow(t('statement.credit'), -figures.creditCents),
    createTotalRow(RECONCILIATION_COLUMNS, [
      t('statement.finalBalance'),
      formatCents(figures.finalBalanceCents),
    ]),
  ];
}

/** Resolves to the PDF bytes of the statement of `ledger` for `year`, as of `issueDate`. */
export function renderStatementPdf({ ledger, year, building, unit, locale, issueDate }) {
  const t = getPdfTranslator(locale);
  const context = {
    ledger,
    statement: buildStatement(ledger, year, issueDate),
    building,
    unit,
    locale,
    issueDate,
    formatCents: (amountCents) => formatMoney(amountCents, locale, building.currency),
    t,
  };
  const options = {
    ...context,
    title: t('statement.title', { year }),
    footerNote: t('statement.footerNote'),
    closingRows: createReconciliationRows(context),
    notes: [t('statement.clearanceNote'), t('statement.signNote')],
  };
  return renderLetterhead(options, (flow) => {
    flow.addRows([createSummaryRow(context)]);
    flow.addSpace(SECTION_GAP);
    addEntries(flow, context);
  });
}
