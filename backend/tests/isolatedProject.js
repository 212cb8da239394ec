import { randomUUID } from 'node:crypto';
import { PROJECT_ID } from '../../dev/addresses.js';
import { connectAdmin } from '../../dev/admin.js';

/** Connects this process to an empty project, where no trigger fires. */
export function connectIsolatedProject() {
  return connectAdmin(`demo-${randomUUID().slice(0, 8)}`).firestore;
}

export async function deleteAllDocuments() {
  const { firestore } = connectAdmin();
  if (firestore.projectId === PROJECT_ID) throw new Error('call connectIsolatedProject first');
  const collections = await firestore.listCollections();
  await Promise.all(collections.map((collection) => firestore.recursiveDelete(collection)));
}
