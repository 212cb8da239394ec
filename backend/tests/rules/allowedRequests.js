import { randomUUID } from 'node:crypto';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { writeDeviceToken, writeIncident } from './residentWrites.js';
import { isAllowed } from './rulesEnvironment.js';

/** The field that scopes a list request to the owner's documents. */
const SCOPE_FIELDS = {
  units: 'buildingId',
  charges: 'unitId',
  payments: 'unitId',
  allocations: 'chargeId',
  expenses: 'buildingId',
  incidents: 'residentId',
  notifications: 'residentId',
  deviceTokens: 'residentId',
  invitations: 'residentId',
  incidentPhotos: 'residentId',
};

/** The updates that an owner may make. Every other collection is sent a change of `id`. */
const UPDATES = {
  residents: { locale: 'ar' },
  notifications: { readAt: serverTimestamp() },
  deviceTokens: { token: 'new-token', updatedAt: serverTimestamp() },
};

function createDocument(account, name, document) {
  if (name === 'incidents') return writeIncident(account);
  if (name === 'deviceTokens') return writeDeviceToken(account);
  const id = randomUUID();
  return setDoc(doc(account.firestore, name, id), { ...document, id });
}

/** Sends every operation on one of the owner's documents, and returns those that are allowed. */
async function listAllowedOperations(account, name, { id, ...fields }) {
  const { firestore } = account;
  const reference = doc(firestore, name, id);
  const scopeField = SCOPE_FIELDS[name] ?? 'id';
  const scope = where(scopeField, '==', fields[scopeField] ?? id);
  const operations = {
    get: () => getDoc(reference),
    list: () => getDocs(query(collection(firestore, name), scope)),
    listAll: () => getDocs(collection(firestore, name)),
    create: () => createDocument(account, name, fields),
    update: () => updateDoc(reference, UPDATES[name] ?? { id: 'changed' }),
    delete: () => deleteDoc(reference),
  };
  const allowedOperations = [];
  for (const [operationName, sendRequest] of Object.entries(operations)) {
    if (await isAllowed(sendRequest())) allowedOperations.push(`${operationName} ${name}`);
  }
  return allowedOperations;
}

/** Returns "<operation> <collection>" for each request on `documents` that `account` may send. */
export async function listAllowedRequests(account, documents) {
  const operationLists = await Promise.all(
    Object.entries(documents).map(([name, document]) =>
      listAllowedOperations(account, name, document),
    ),
  );
  return operationLists.flat();
}
