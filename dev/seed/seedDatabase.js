import { getBusinessDate } from '@dwira/domain';
import { connectAdmin } from '../admin.js';
import { writeDocuments } from '../testing/emulatorData.js';
import { TEST_LOGIN_PASSWORD, TEST_LOGINS } from '../testLogins.js';
import { buildSeedDocuments } from './seedDocuments.js';

const MAX_IN_FILTER_VALUES = 30;

async function findReferences(collectionName, fieldName, parents) {
  const collection = connectAdmin().firestore.collection(collectionName);
  const references = [];
  for (let index = 0; index < parents.length; index += MAX_IN_FILTER_VALUES) {
    const parentIds = parents.slice(index, index + MAX_IN_FILTER_VALUES).map(({ id }) => id);
    const { docs: snapshots } = await collection.where(fieldName, 'in', parentIds).select().get();
    references.push(...snapshots.map((snapshot) => snapshot.ref));
  }
  return references;
}

/** Returns every document that belongs to a seed building, unit or resident. */
async function findDependentReferences({ buildings, units, residents }) {
  const payments = await findReferences('payments', 'unitId', units);
  const referenceLists = await Promise.all([
    findReferences('allocations', 'paymentId', payments),
    findReferences('charges', 'unitId', units),
    ...['expenses', 'receiptCounters'].map((name) => findReferences(name, 'buildingId', buildings)),
    ...['incidents', 'incidentPhotos', 'invitations', 'notifications'].map((name) =>
      findReferences(name, 'residentId', residents),
    ),
  ]);
  return [...payments, ...referenceLists.flat()];
}

async function replaceAuthUsers(residents) {
  const { auth } = connectAdmin();
  await auth.deleteUsers(residents.map((resident) => resident.authUserId));
  for (const { id, authUserId, email } of residents) {
    const password = TEST_LOGINS[id] ? TEST_LOGIN_PASSWORD : undefined;
    await auth.createUser({ uid: authUserId, email, password });
  }
}

/**
 * Writes `documentsByCollection`, the result of buildSeedDocuments. It first deletes what belongs
 * to the seed buildings, units and residents, so that a rerun leaves consistent ledgers.
 */
export async function writeSeedDocuments(documentsByCollection) {
  const { firestore } = connectAdmin();
  const deletionBatch = firestore.batch();
  for (const reference of await findDependentReferences(documentsByCollection)) {
    deletionBatch.delete(reference);
  }
  await deletionBatch.commit();

  await writeDocuments(documentsByCollection);
}

/** Replaces the seed documents and Auth users in the emulators. `host` defaults to loopback. */
export async function seedDatabase({ host } = {}) {
  const documentsByCollection = await buildSeedDocuments({
    today: getBusinessDate(Date.now()),
    host,
  });
  await writeSeedDocuments(documentsByCollection);
  await replaceAuthUsers(documentsByCollection.residents);
}
