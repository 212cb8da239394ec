import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

/** Returns a sharp pipeline of one colour. */
export function createPlainImage(width, height, background = 'navy') {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Returns a sharp pipeline of random pixels, which is the worst case for JPEG compression. */
export function createNoiseImage(width, height) {
  const noise = { type: 'gaussian', mean: 128, sigma: 80 };
  return sharp({ create: { width, height, channels: 3, noise } });
}

/** Returns the arguments of uploadIncidentPhoto for `imageBytes`, with new ids. */
export function buildUploadArguments(imageBytes, overrides) {
  return {
    incidentId: randomUUID(),
    photoId: randomUUID(),
    jpegBase64: imageBytes.toString('base64'),
    ...overrides,
  };
}

/** Returns an incidentPhotos document without its image fields. */
export function buildIncidentPhoto(overrides) {
  const { residentId = 'resident', incidentId = randomUUID() } = overrides ?? {};
  const id = `${residentId}_${incidentId}_${randomUUID()}`;
  return {
    id,
    residentId,
    incidentId,
    url: `https://functions.example.com/getIncidentPhoto/${id}`,
    createdAt: new Date(),
    ...overrides,
  };
}

/** Requests `url` with the ID token of `client`, a result of createResidentClient. */
export async function fetchPhoto(client, url) {
  const idToken = await client.auth.currentUser.getIdToken();
  return fetch(url, { headers: { Authorization: `Bearer ${idToken}` } });
}
