import { FUNCTIONS_REGION } from '@dwira/domain';
import { HttpsError, onRequest } from 'firebase-functions/v2/https';
import { createCallableError } from '../services/callables.js';
import { loadPhotoBytes } from '../services/photos/photoDocuments.js';
import { loadActiveResident, verifyBearerToken } from '../services/residentAccess.js';

/** Captures <residentId>_<incidentId>_<photoId>. */
const PHOTO_PATH = /^\/([^/]{1,128}(?:_[\da-f-]{36}){2})$/i;

async function loadRequestedPhoto(request) {
  const resident = await loadActiveResident(await verifyBearerToken(request));
  const photoDocumentId = request.path.match(PHOTO_PATH)?.[1];
  const fieldName = request.query.size === 'thumbnail' ? 'thumbnailBytes' : 'jpegBytes';
  const photoBytes =
    photoDocumentId &&
    (await loadPhotoBytes({ residentId: resident.id, photoDocumentId, fieldName }));
  if (!photoBytes) {
    throw createCallableError('not-found', 'photo_not_found', 'resident has no photo at this path');
  }
  return photoBytes;
}

// Any origin may call: the credential is a header, which a browser never adds by itself.
export const getIncidentPhoto = onRequest(
  { region: FUNCTIONS_REGION, cors: true },
  async (request, response) => {
    // The app's image cache is cleared at sign-out; an HTTP cache is not.
    response.set({ 'Cache-Control': 'private, no-store', 'X-Content-Type-Options': 'nosniff' });
    if (request.method !== 'GET') {
      response.set('Allow', 'GET').sendStatus(405);
      return;
    }
    try {
      const photoBytes = await loadRequestedPhoto(request);
      response.type('image/jpeg').send(photoBytes);
    } catch (error) {
      if (!(error instanceof HttpsError)) throw error;
      response.status(error.httpErrorCode.status).json({ error });
    }
  },
);
