import * as domain from '@dwira/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { buildSeedDocuments } from '../seed/seedDocuments.js';

const TODAY = '2027-03-01';
const seed = await buildSeedDocuments({ today: TODAY });

function toSnapshot({ id, ...fields }) {
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    value instanceof Date ? Timestamp.fromDate(value) : value,
  ]);
  return { id, data: () => Object.fromEntries(entries) };
}

function collectValues(documents, fieldName) {
  return new Set(documents.map((document) => document[fieldName]));
}

test.each([
  ['buildings', domain.buildingSchema],
  ['units', domain.unitSchema],
  ['residents', domain.residentSchema],
  ['invitations', domain.invitationSchema],
  ['charges', domain.chargeSchema],
  ['payments', domain.paymentSchema],
  ['allocations', domain.allocationSchema],
  ['expenses', domain.expenseSchema],
  ['incidents', domain.incidentSchema],
  ['notifications', domain.notificationSchema],
])('the %s match their schema', (collectionName, schema) => {
  const snapshots = seed[collectionName].map(toSnapshot);

  expect(domain.parseSnapshots(schema, snapshots).malformedIds).toEqual([]);
});

test.each(Object.keys(seed))('the ids of %s are unique', (collectionName) => {
  expect(collectValues(seed[collectionName], 'id').size).toBe(seed[collectionName].length);
});

test('the expenses use all 12 categories', () => {
  expect(collectValues(seed.expenses, 'categoryKey')).toEqual(
    collectValues(seed.expenseCategories, 'id'),
  );
  expect(seed.expenseCategories).toHaveLength(12);
});

test('every category has a label in each language', () => {
  for (const { labels } of seed.expenseCategories) {
    expect(new Set(Object.keys(labels))).toEqual(new Set(domain.LOCALES));
  }
});

test('the incidents cover every status', () => {
  expect(collectValues(seed.incidents, 'status')).toEqual(new Set(domain.INCIDENT_STATUSES));
});

test.each([
  ['charge', 'charges', 'id'],
  ['payment', 'payments', 'id'],
  ['incident', 'incidents', 'id'],
  ['expense_month', 'expenses', 'month'],
])('notifications target an existing %s', (targetType, collectionName, fieldName) => {
  const notifications = seed.notifications.filter((item) => item.targetType === targetType);
  const targetIds = [...collectValues(notifications, 'targetId')];

  expect(targetIds).not.toEqual([]);
  expect([...collectValues(seed[collectionName], fieldName)]).toEqual(
    expect.arrayContaining(targetIds),
  );
});

test.each(['charge', 'payment', 'incident', 'expense_month'])(
  'a read and an unread notification have target type %s',
  (targetType) => {
    const notifications = seed.notifications.filter((item) => item.targetType === targetType);

    expect(new Set(notifications.map((item) => item.readAt === null))).toEqual(
      new Set([true, false]),
    );
  },
);

test('no notification is dated after the start of today', () => {
  expect(seed.notifications.filter((item) => item.createdAt > new Date(TODAY))).toEqual([]);
});

test('the attachment and photo addresses follow the host', async () => {
  const { expenses, incidents } = await buildSeedDocuments({
    today: TODAY,
    host: 'phone-host.test',
  });

  const urls = [
    ...expenses.map((expense) => expense.attachmentUrl),
    ...incidents.flatMap((incident) => incident.photoUrls),
  ];
  const hostnames = urls.filter(Boolean).map((url) => new URL(url).hostname);
  expect(new Set(hostnames)).toEqual(new Set(['phone-host.test']));
});
