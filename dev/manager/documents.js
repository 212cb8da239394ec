import { connectAdmin } from '../admin.js';

export function getCollection(collectionName) {
  return connectAdmin().firestore.collection(collectionName);
}

export function toDocument(snapshot) {
  return { ...snapshot.data(), id: snapshot.id };
}

/** Returns document `id` of `collectionName`, read in `transaction` if given. Throws when absent. */
export async function loadDocument(collectionName, id, transaction) {
  const reference = getCollection(collectionName).doc(id);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  if (!snapshot.exists) throw new Error(`${collectionName} has no document with id "${id}"`);
  return toDocument(snapshot);
}

/** Returns the documents of `collectionName` whose `fieldName` equals `value`. */
export async function findDocuments(collectionName, fieldName, value, transaction) {
  const query = getCollection(collectionName).where(fieldName, '==', value);
  const { docs: snapshots } = await (transaction ? transaction.get(query) : query.get());
  return snapshots.map(toDocument);
}

/** Writes `fields` under a generated id, and returns the document. */
export async function createDocument(collectionName, fields) {
  const reference = await getCollection(collectionName).add(fields);
  return { ...fields, id: reference.id };
}
