import { FUNCTIONS_REGION } from '@dwira/domain';
import { getAdminFirestore } from '../admin.js';

export function getPhotoCollection() {
  return getAdminFirestore().collection('incidentPhotos');
}

/** The id includes `residentId`, so an upload can never replace another resident's photo. */
export function getPhotoDocumentId({ residentId, incidentId, photoId }) {
  return `${residentId}_${incidentId}_${photoId}`;
}

/** The Firestore rules read `photoDocumentId` from the last segment of this URL. */
export function getPhotoUrl(photoDocumentId) {
  const baseUrl =
    process.env.FUNCTIONS_BASE_URL ||
    `https://${FUNCTIONS_REGION}-${process.env.GCLOUD_PROJECT}.cloudfunctions.net`;
  return `${baseUrl}/getIncidentPhoto/${photoDocumentId}`;
}

/** Returns the bytes in `fieldName` of a photo, or null unless `residentId` uploaded it. */
export async function loadPhotoBytes({ residentId, photoDocumentId, fieldName }) {
  const [snapshot] = await getAdminFirestore().getAll(getPhotoCollection().doc(photoDocumentId), {
    fieldMask: ['residentId', fieldName],
  });
  return snapshot.get('residentId') === residentId ? snapshot.get(fieldName) : null;
}
