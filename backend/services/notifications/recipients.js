import { residentSchema } from '@dwira/domain';
import { getAdminFirestore } from '../admin.js';
import { parseValidDocument, parseValidDocuments } from './validDocuments.js';

/** False for a seller, who has no authUserId, and for a resident who requested deletion. */
export function isRecipient(resident) {
  return resident.authUserId !== null && resident.deletionRequestedAt === null;
}

/** Returns the resident with `residentId`, or null when absent or not a recipient. */
export async function loadRecipient(residentId) {
  const snapshot = await getAdminFirestore().collection('residents').doc(residentId).get();
  const resident = parseValidDocument(residentSchema, snapshot);
  return resident && isRecipient(resident) ? resident : null;
}

export async function loadUnitRecipients(unitId) {
  const query = getAdminFirestore().collection('residents').where('unitId', '==', unitId);
  return parseValidDocuments(residentSchema, (await query.get()).docs).filter(isRecipient);
}
