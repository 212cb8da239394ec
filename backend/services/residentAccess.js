import { buildingSchema, documentIdSchema, residentSchema, unitSchema } from '@dwira/domain';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { getAdminAuth, getAdminFirestore } from './admin.js';
import { createCallableError } from './callables.js';
import { parseValidDocument } from './notifications/validDocuments.js';

/** Returns the uid of `auth` (the `auth` of a callable request), or throws when signed out. */
export function requireUserId(auth) {
  if (!auth) {
    throw createCallableError('unauthenticated', 'sign_in_required', 'request has no ID token');
  }
  return auth.uid;
}

export function assertDeletionNotRequested(resident) {
  if (resident.deletionRequestedAt) {
    throw createCallableError(
      'permission-denied',
      'deletion_pending',
      'resident.deletionRequestedAt is set',
    );
  }
}

/** Returns the resident named by the `residentId` claim of `auth`, if linked to the same uid. */
export async function loadLinkedResident(auth) {
  const userId = requireUserId(auth);
  const { residentId } = auth.token;
  const snapshot = residentId && (await getAdminFirestore().doc(`residents/${residentId}`).get());
  if (!snapshot || snapshot.get('authUserId') !== userId) {
    throw createCallableError(
      'permission-denied',
      'resident_not_found',
      'residentId claim does not name a resident with this authUserId',
    );
  }
  const resident = parseValidDocument(residentSchema, snapshot);
  if (!resident) {
    throw createCallableError(
      'failed-precondition',
      'resident_malformed',
      'resident has a malformed field',
    );
  }
  return resident;
}

/** Returns the resident of `auth` under the same conditions as the Firestore rules. */
export async function loadActiveResident(auth) {
  const resident = await loadLinkedResident(auth);
  assertDeletionNotRequested(resident);
  return resident;
}

async function findDocument(collectionName, schema, documentId) {
  if (!v.is(documentIdSchema, documentId)) return null;
  const snapshot = await getAdminFirestore().collection(collectionName).doc(documentId).get();
  return parseValidDocument(schema, snapshot);
}

/** Returns the `{ unit, building }` of `unitId`. Each is null when missing or malformed. */
export async function findUnitAndBuilding(unitId) {
  const unit = await findDocument('units', unitSchema, unitId);
  const building = unit && (await findDocument('buildings', buildingSchema, unit.buildingId));
  return { unit, building };
}

export async function loadUnitAndBuilding(unitId) {
  const { unit, building } = await findUnitAndBuilding(unitId);
  if (!building) {
    logger.error('The unit or its building is missing or malformed', { unitId });
    throw createCallableError(
      'failed-precondition',
      'unit_malformed',
      'the unit of resident.unitId or its building is missing or malformed',
    );
  }
  return { unit, building };
}

/** Sets the `residentId` claim of `userId` and keeps the claims that other systems have set. */
export async function setResidentClaim(userId, residentId) {
  const { customClaims } = await getAdminAuth().getUser(userId);
  await getAdminAuth().setCustomUserClaims(userId, { ...customClaims, residentId });
}

/** Returns the equivalent of a callable's `auth` for an HTTPS `request`, or null when invalid. */
export async function verifyBearerToken(request) {
  const idToken = request.get('Authorization')?.match(/^Bearer (.+)$/)?.[1];
  if (!idToken) return null;
  const token = await getAdminAuth()
    .verifyIdToken(idToken)
    .catch(() => null);
  return token && { uid: token.uid, token };
}
