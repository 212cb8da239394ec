import { connectAdmin } from '../admin.js';
import { buildBuilding, buildResident, buildUnit } from './documentBuilders.js';

const TEST_PASSWORD = 'correct-password';

/** Writes `documentsByCollection`, a map of collection name to documents that have an `id`. */
export async function writeDocuments(documentsByCollection) {
  const { firestore } = connectAdmin();
  const batch = firestore.batch();
  for (const [collectionName, documents] of Object.entries(documentsByCollection)) {
    for (const document of documents) {
      batch.set(firestore.collection(collectionName).doc(document.id), document);
    }
  }
  await batch.commit();
}

/**
 * Creates a building, a unit, a resident and the resident's Auth user. Each option overrides the
 * fields of that document: pass another account's `building` or `unit` to share it.
 */
export async function createResidentAccount(overrides = {}) {
  const building = buildBuilding(overrides.building);
  const unit = buildUnit({ buildingId: building.id, ...overrides.unit });
  const resident = buildResident({ unitId: unit.id, ...overrides.resident });
  await connectAdmin().auth.createUser({
    uid: resident.authUserId,
    email: resident.email,
    password: TEST_PASSWORD,
  });
  await writeDocuments({ buildings: [building], units: [unit], residents: [resident] });
  return { building, unit, resident, email: resident.email, password: TEST_PASSWORD };
}

/** Resolves to the data of the document at `path`, or undefined when it does not exist. */
export async function readDocument(path) {
  return (await connectAdmin().firestore.doc(path).get()).data();
}

export async function updateDocument(path, fields) {
  await connectAdmin().firestore.doc(path).update(fields);
}

export async function deleteDocument(path) {
  await connectAdmin().firestore.doc(path).delete();
}

export async function updateAuthUser(userId, properties) {
  await connectAdmin().auth.updateUser(userId, properties);
}
