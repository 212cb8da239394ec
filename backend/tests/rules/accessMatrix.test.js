import { expect, test } from 'vitest';
import { listAllowedRequests } from './allowedRequests.js';
import { writeOwnerDocuments } from './ownerDocuments.js';
import {
  adminFirestore,
  connectAsUser,
  connectSignedOut,
  createResident,
} from './rulesEnvironment.js';

const OWNER_REQUESTS = [
  'get residents',
  'update residents',
  'get incidents',
  'list incidents',
  'create incidents',
  'get notifications',
  'list notifications',
  'update notifications',
  'get deviceTokens',
  'list deviceTokens',
  'create deviceTokens',
  'update deviceTokens',
  'delete deviceTokens',
];
const UNIT_REQUESTS = [
  'get units',
  'get charges',
  'list charges',
  'get payments',
  'list payments',
  'get allocations',
  'list allocations',
];
const BUILDING_REQUESTS = ['get buildings', 'get expenses', 'list expenses'];
const RESIDENT_REQUESTS = [
  'get expenseCategories',
  'list expenseCategories',
  'listAll expenseCategories',
];

async function connectAsNewResident(options) {
  return (await createResident(options)).firestore;
}

async function connectAfterChange(owner, change) {
  await adminFirestore.doc(`residents/${owner.resident.id}`).update(change);
  return owner.firestore;
}

test.each([
  [
    'the owner',
    (owner) => connectAfterChange(owner, { deletionRequestedAt: null }),
    [...OWNER_REQUESTS, ...UNIT_REQUESTS, ...BUILDING_REQUESTS, ...RESIDENT_REQUESTS],
  ],
  [
    'a co-owner',
    ({ building, unit }) => connectAsNewResident({ building, unit }),
    [...UNIT_REQUESTS, ...BUILDING_REQUESTS, ...RESIDENT_REQUESTS],
  ],
  [
    'a neighbour',
    ({ building }) => connectAsNewResident({ building }),
    [...BUILDING_REQUESTS, ...RESIDENT_REQUESTS],
  ],
  ["another building's resident", () => connectAsNewResident(), RESIDENT_REQUESTS],
  ['a non-resident', () => connectAsUser('non-resident'), []],
  ['the owner without a claim', ({ resident }) => connectAsUser(resident.authUserId), []],
  ['a forged claim', ({ resident }) => connectAsUser('other', { residentId: resident.id }), []],
  ['a claim of a deleted resident', () => connectAsUser('other', { residentId: 'deleted' }), []],
  ['a stale claim after a sale', (owner) => connectAfterChange(owner, { authUserId: null }), []],
  ['a signed-out client', connectSignedOut, []],
  [
    'the owner after a deletion request',
    (owner) => connectAfterChange(owner, { deletionRequestedAt: new Date() }),
    [],
  ],
])("%s has exactly the listed access to the owner's data", async (_, connect, expectedRequests) => {
  const owner = await createResident();
  const documents = await writeOwnerDocuments(owner);
  const account = { ...owner, firestore: await connect(owner) };

  const allowedRequests = await listAllowedRequests(account, documents);

  expect(new Set(allowedRequests)).toEqual(new Set(expectedRequests));
});
