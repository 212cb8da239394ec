import {
  getBusinessDate,
  MAX_DAILY_PHOTO_UPLOADS,
  MILLISECONDS_PER_DAY,
  ORPHAN_PHOTO_RETENTION_DAYS,
} from '@dwira/domain';
import { getAdminFirestore } from '../admin.js';
import { createCallableError } from '../callables.js';
import { getPhotoCollection, getPhotoDocumentId, getPhotoUrl } from './photoDocuments.js';

function countUpload(transaction, countSnapshot, date) {
  const uploadCount = countSnapshot.get('date') === date ? countSnapshot.get('uploadCount') : 0;
  if (uploadCount >= MAX_DAILY_PHOTO_UPLOADS) {
    throw createCallableError(
      'resource-exhausted',
      'photo_quota_exceeded',
      `resident has uploaded ${MAX_DAILY_PHOTO_UPLOADS} photos on ${date}`,
    );
  }
  transaction.set(countSnapshot.ref, { date, uploadCount: uploadCount + 1 });
}

/**
 * Stores `encodedPhoto` (the result of encodePhoto) and returns its URL. A repeated `photoId`
 * replaces the photo and restarts its retention period, and does not count against the quota.
 */
export async function storePhoto({ residentId, incidentId, photoId }, encodedPhoto) {
  const firestore = getAdminFirestore();
  const photoReference = getPhotoCollection().doc(
    getPhotoDocumentId({ residentId, incidentId, photoId }),
  );
  const url = getPhotoUrl(photoReference.id);
  const createdAt = new Date();
  const orphanCheckAt = new Date(
    createdAt.getTime() + ORPHAN_PHOTO_RETENTION_DAYS * MILLISECONDS_PER_DAY,
  );

  await firestore.runTransaction(async (transaction) => {
    const [incidentSnapshot, photoSnapshot, countSnapshot] = await transaction.getAll(
      firestore.doc(`incidents/${incidentId}`),
      photoReference,
      firestore.doc(`photoUploadCounts/${residentId}`),
      { fieldMask: ['date', 'uploadCount'] },
    );
    if (incidentSnapshot.exists) {
      throw createCallableError(
        'failed-precondition',
        'incident_already_submitted',
        'an incident with this incidentId exists',
      );
    }
    if (!photoSnapshot.exists) countUpload(transaction, countSnapshot, getBusinessDate(createdAt));
    transaction.set(photoReference, {
      residentId,
      incidentId,
      url,
      ...encodedPhoto,
      createdAt,
      orphanCheckAt,
    });
  });
  return url;
}
