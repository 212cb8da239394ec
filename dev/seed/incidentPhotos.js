import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { getPhotoDocumentId } from '../../backend/services/photos/photoDocuments.js';
import { encodePhoto } from '../../backend/services/photos/photoEncoding.js';
import { PHOTO_SCENES } from './photoScenes.js';

/** getIncidentPhoto serves only ids that end with two UUIDs, and seed ids are readable names. */
function deriveUuid(name) {
  const digest = createHash('md5').update(name).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

async function buildPhoto(incident, sceneName, functionsBaseUrl) {
  const { id: incidentId, residentId, createdAt } = incident;
  const id = getPhotoDocumentId({
    residentId,
    incidentId: deriveUuid(incidentId),
    photoId: deriveUuid(sceneName),
  });
  const jpegBytes = await sharp(Buffer.from(PHOTO_SCENES[sceneName])).jpeg().toBuffer();
  const url = `${functionsBaseUrl}/getIncidentPhoto/${id}`;
  return { id, residentId, incidentId, url, createdAt, ...(await encodePhoto(jpegBytes)) };
}

/** Renders the `sceneNames` of each of `incidentEntries`. Returns `{ incidents, incidentPhotos }`. */
export async function attachIncidentPhotos(incidentEntries, functionsBaseUrl) {
  const incidents = [];
  const incidentPhotos = [];
  for (const { sceneNames, ...incident } of incidentEntries) {
    const photos = await Promise.all(
      sceneNames.map((sceneName) => buildPhoto(incident, sceneName, functionsBaseUrl)),
    );
    incidents.push({ ...incident, photoUrls: photos.map((photo) => photo.url) });
    incidentPhotos.push(...photos);
  }
  return { incidents, incidentPhotos };
}
