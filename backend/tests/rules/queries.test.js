import {
  collection,
  doc,
  getCountFromServer,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import { expect, test } from 'vitest';
import { writeOwnerDocuments } from './ownerDocuments.js';
import { createResident, isAllowed } from './rulesEnvironment.js';

const owner = await createResident();
const ownDocuments = await writeOwnerDocuments(owner);
const neighbour = await createResident({ building: owner.building });
const neighbourDocuments = await writeOwnerDocuments(neighbour);

const ownBuilding = where('buildingId', '==', owner.building.id);
const ownResident = where('residentId', '==', owner.resident.id);
const newestFirst = orderBy('createdAt', 'desc');

function buildQuery(collectionName, constraints) {
  return query(collection(owner.firestore, collectionName), ...constraints);
}

test.each([
  ['allocations', 'an own payment', [where('paymentId', '==', ownDocuments.payments.id)]],
  ['expenses', 'a month', [ownBuilding, where('month', '==', '2027-01')]],
  [
    'expenses',
    'a year',
    [ownBuilding, where('month', '>=', '2027-01'), where('month', '<=', '2027-12')],
  ],
  ['notifications', 'a page', [ownResident, newestFirst, limit(30)]],
  ['notifications', 'the unread page', [ownResident, where('readAt', '==', null), newestFirst]],
])('the query for the %s of %s is allowed', async (collectionName, _, constraints) => {
  expect(await isAllowed(getDocs(buildQuery(collectionName, constraints)))).toBe(true);
});

test.each([
  [
    'allocations',
    "a neighbour's payment",
    [where('paymentId', '==', neighbourDocuments.payments.id)],
  ],
  ['allocations', 'a missing charge', [where('chargeId', '==', 'missing')]],
  ['charges', 'two units', [where('unitId', 'in', [owner.unit.id, neighbour.unit.id])]],
  ['incidents', 'the whole building', [ownBuilding]],
  ['expenses', 'a month in every building', [where('month', '==', '2027-01')]],
])('the query for the %s of %s is refused', async (collectionName, _, constraints) => {
  expect(await isAllowed(getDocs(buildQuery(collectionName, constraints)))).toBe(false);
});

test.each([
  ['own', owner, true],
  ["a neighbour's", neighbour, false],
])('counting %s unread notifications', async (_, { resident }, expected) => {
  const constraints = [where('residentId', '==', resident.id), where('readAt', '==', null)];

  const request = getCountFromServer(buildQuery('notifications', constraints));

  expect(await isAllowed(request)).toBe(expected);
});

test("a missing incident is refused like another resident's", async () => {
  expect(await isAllowed(getDoc(doc(owner.firestore, 'incidents', 'missing')))).toBe(false);
});
