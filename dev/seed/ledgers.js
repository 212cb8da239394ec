import { addDaysToDate, getMonthOfDate } from '@dwira/domain';
import { getInstant, listDueDates } from './calendar.js';
import { createLedgerBuilder } from './ledgerBuilder.js';
import { RESIDENTS } from './properties.js';

const MONTHLY_LABEL = 'Cotisation mensuelle';
const ELEVATOR_WORKS_LABEL = 'Travaux de l’ascenseur';

function createResidentLedger(residentId, today) {
  const { unitId, fullName } = RESIDENTS.find((resident) => resident.id === residentId);
  return createLedgerBuilder({ unitId, payerName: fullName, today });
}

/**
 * Adds the `fees` on each due date, and a payment for all but the last `unpaidMonthCount` months.
 * Returns the charges of the unpaid months.
 */
function addMonthlyHistory(builder, today, { fees, methods, unpaidMonthCount }) {
  const dueDates = listDueDates(today);
  const unpaidCharges = [];
  dueDates.forEach((dueDate, index) => {
    const month = getMonthOfDate(dueDate);
    const charges = fees.map((fee) =>
      builder.addCharge({ ...fee, key: `${fee.key}-${month}`, dueDate }),
    );
    if (index >= dueDates.length - unpaidMonthCount) {
      unpaidCharges.push(...charges);
      return;
    }
    // At least 5 days before the due date, so that the latest payment precedes `today`.
    const date = addDaysToDate(dueDate, -5 - (index % 4));
    const method = methods[index % methods.length];
    builder.addPayment({ key: `payment-${month}`, date, method, charges });
  });
  return unpaidCharges;
}

function addElevatorWorks(builder, today, amountCents) {
  const dueDate = addDaysToDate(today, -27);
  const key = 'elevator-works';
  return builder.addCharge({ key, label: ELEVATOR_WORKS_LABEL, amountCents, dueDate });
}

function addOneTimePayment(builder, today, { daysAgo, ...fields }) {
  builder.addPayment({ date: addDaysToDate(today, -daysAgo), ...fields });
}

/** Owes 1,200.00 due in 4 days and 500.00 of an overdue 800.00. */
export function buildSalmaLedger(today) {
  const builder = createResidentLedger('salma', today);
  const [, parking] = addMonthlyHistory(builder, today, {
    fees: [
      { key: 'monthly', label: MONTHLY_LABEL, amountCents: 120_000 },
      { key: 'parking', label: 'Place de parking', amountCents: 15_000 },
    ],
    methods: ['transfer', 'transfer', 'cheque', 'transfer', 'cash'],
    unpaidMonthCount: 1,
  });
  builder.addCharge({
    key: 'cancelled-badge',
    label: 'Badge d’accès supplémentaire',
    amountCents: 20_000,
    dueDate: addDaysToDate(today, -70),
    status: 'cancelled',
  });
  const facade = builder.addCharge({
    key: 'facade-works',
    label: 'Ravalement de la façade',
    amountCents: 250_000,
    dueDate: addDaysToDate(today, -130),
  });
  const elevator = addElevatorWorks(builder, today, 80_000);
  const reversedAt = getInstant(today, -126, '11:15');
  for (const payment of [
    { key: 'reversed-cheque', daysAgo: 134, method: 'cheque', charges: [facade], reversedAt },
    { key: 'facade-payment', daysAgo: 121, method: 'transfer', charges: [facade] },
    { key: 'parking-payment', daysAgo: 7, method: 'card', charges: [parking] },
    {
      key: 'partial-payment',
      daysAgo: 3,
      method: 'cash',
      charges: [elevator],
      amountCents: 30_000,
    },
  ]) {
    addOneTimePayment(builder, today, payment);
  }
  return builder.ledger;
}

/** Adds a monthly fee and the elevator works, and pays the works with `worksPaymentCents`. */
function buildRegularLedger(residentId, today, options) {
  const { monthlyCents, worksCents, worksPaymentCents, methods, unpaidMonthCount = 0 } = options;
  const builder = createResidentLedger(residentId, today);
  const fees = [{ key: 'monthly', label: MONTHLY_LABEL, amountCents: monthlyCents }];
  addMonthlyHistory(builder, today, { fees, methods, unpaidMonthCount });
  addOneTimePayment(builder, today, {
    key: 'works-payment',
    daysAgo: 2,
    method: 'transfer',
    charges: [addElevatorWorks(builder, today, worksCents)],
    amountCents: worksPaymentCents,
  });
  return builder.ledger;
}

/** Owes nothing. */
export function buildYoussefLedger(today) {
  const methods = ['transfer', 'card', 'transfer'];
  return buildRegularLedger('youssef', today, {
    monthlyCents: 100_000,
    worksCents: 65_000,
    methods,
  });
}

/** Owes nothing, and has 4,800.00 of unapplied credit. */
export function buildIngridLedger(today) {
  return buildRegularLedger('ingrid', today, {
    monthlyCents: 160_000,
    worksCents: 105_000,
    worksPaymentCents: 585_000,
    methods: ['transfer'],
  });
}

/** Owes 800.00 due in 4 days. */
export function buildNadiaLedger(today) {
  return buildRegularLedger('nadia', today, {
    monthlyCents: 80_000,
    worksCents: 55_000,
    methods: ['cheque', 'cash'],
    unpaidMonthCount: 1,
  });
}

/** Owes 450.00 due in 4 days, an overdue 450.00, and 400.00 of an overdue 600.00. */
export function buildKhadijaLedger(today) {
  const builder = createResidentLedger('khadija', today);
  addMonthlyHistory(builder, today, {
    fees: [{ key: 'monthly', label: 'الواجب الشهري', amountCents: 45_000 }],
    methods: ['cash', 'cash', 'transfer', 'cheque'],
    unpaidMonthCount: 2,
  });
  const roof = builder.addCharge({
    key: 'roof-works',
    label: 'أشغال عزل السطح',
    amountCents: 60_000,
    dueDate: addDaysToDate(today, -45),
  });
  addOneTimePayment(builder, today, {
    key: 'partial-payment',
    daysAgo: 3,
    method: 'cash',
    charges: [roof],
    amountCents: 20_000,
  });
  return builder.ledger;
}
