import { expect, test } from 'vitest';
import {
  buildBuilding,
  buildCharge,
  buildExpense,
  buildPayment,
  buildResident,
  buildUnit,
} from '../../../dev/testing/documentBuilders.js';
import {
  buildingSchema,
  chargeSchema,
  expenseCategorySchema,
  expenseSchema,
  parseSnapshot,
  parseSnapshots,
  paymentSchema,
  residentSchema,
  unitSchema,
} from '../documentSchemas.js';

function createSnapshot(data, id = data.id) {
  return { id, data: () => data };
}

test.each([
  { amountCents: '1200' },
  { amountCents: 12.5 },
  { amountCents: NaN },
  { amountCents: 2 ** 53 },
  { paidCents: null },
  { dueDate: '2027-02-30' },
  { dueDate: '2027-3-5' },
  { dueDate: '15/03/2027' },
  { dueDate: '2027-03-15T00:00:00Z' },
  { dueDate: '+012027-03' },
  { period: '2027-13' },
])('a charge with %o is malformed', (overrides) => {
  const snapshot = createSnapshot({ ...buildCharge(), ...overrides });

  expect(parseSnapshots(chargeSchema, [snapshot]).malformedIds).toEqual([snapshot.id]);
});

test.each([
  ['unitId', 'resident', residentSchema, buildResident],
  ['unitId', 'charge', chargeSchema, buildCharge],
  ['unitId', 'payment', paymentSchema, buildPayment],
  ['buildingId', 'unit', unitSchema, buildUnit],
  ['buildingId', 'expense', expenseSchema, buildExpense],
])(
  'a slash in the %s of any %s is malformed',
  (fieldName, _documentName, schema, buildDocument) => {
    const snapshot = createSnapshot(buildDocument({ [fieldName]: 'B/12' }));

    expect(parseSnapshots(schema, [snapshot]).malformedIds).toEqual([snapshot.id]);
  },
);

test('a malformed document does not hide the valid ones', () => {
  const expense = buildExpense({ date: '2028-02-29' });
  const snapshots = [
    createSnapshot(buildExpense({ amountCents: '1200' })),
    createSnapshot(expense),
  ];

  expect(parseSnapshots(expenseSchema, snapshots).documents).toMatchObject([expense]);
});

test('a missing document throws', () => {
  expect(() => parseSnapshot(chargeSchema, createSnapshot(undefined, 'missing'))).toThrow('unitId');
});

test('the document id overrides an id field', () => {
  const snapshot = createSnapshot(buildCharge({ id: 'field' }), 'document');

  expect(parseSnapshot(chargeSchema, snapshot).id).toBe('document');
});

test('a malformed label does not hide the amount', () => {
  const snapshot = createSnapshot(buildCharge({ label: 12, amountCents: 500 }));

  expect(parseSnapshot(chargeSchema, snapshot)).toMatchObject({ label: '', amountCents: 500 });
});

test('an undefined enum value becomes "unknown"', () => {
  const snapshot = createSnapshot(buildPayment({ method: 'wallet' }));

  expect(parseSnapshot(paymentSchema, snapshot).method).toBe('unknown');
});

test.each([undefined, null, '  '])('the optional text %j becomes null', (reference) => {
  const snapshot = createSnapshot(buildPayment({ reference }));

  expect(parseSnapshot(paymentSchema, snapshot).reference).toBeNull();
});

test('a payment whose reversedAt is not a Timestamp is malformed', () => {
  const snapshot = createSnapshot(buildPayment({ reversedAt: '2027-01-05' }));

  expect(parseSnapshots(paymentSchema, [snapshot]).documents).toEqual([]);
});

test('a bank account without a RIB is absent', () => {
  const snapshot = createSnapshot(buildBuilding({ bankAccount: { bankName: 'Bank' } }));

  expect(parseSnapshot(buildingSchema, snapshot).bankAccount).toBeNull();
});

test('a resident without preferences has French and every notification', () => {
  const snapshot = createSnapshot({ id: 'resident', unitId: 'unit' });

  expect(parseSnapshot(residentSchema, snapshot)).toMatchObject({
    locale: 'fr',
    notifyReminders: true,
    notifyPayments: true,
    notifyIncidents: true,
  });
});

test('a malformed category label does not hide the other labels', () => {
  const snapshot = createSnapshot({ id: 'water', labels: { fr: 'Eau', en: null } });

  expect(parseSnapshot(expenseCategorySchema, snapshot)).toEqual({
    key: 'water',
    labels: { fr: 'Eau', en: '' },
  });
});
