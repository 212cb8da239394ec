import { MAX_PHOTO_BYTES } from '@dwira/domain';
import * as v from 'valibot';
import { defineCallable, parseArguments } from '../services/callables.js';
import { storePhoto } from '../services/photos/photoUploads.js';
import { loadActiveResident } from '../services/residentAccess.js';

const MAX_BASE64_LENGTH = Math.ceil(MAX_PHOTO_BYTES / 3) * 4;

const uuidSchema = v.pipe(v.string(), v.uuid());
const ARGUMENT_SCHEMAS = {
  incidentId: uuidSchema,
  photoId: uuidSchema,
  jpegBase64: v.pipe(v.string(), v.maxLength(MAX_BASE64_LENGTH, 'photo_too_large')),
};

export const uploadIncidentPhoto = defineCallable(
  async (request) => {
    const resident = await loadActiveResident(request.auth);
    const { incidentId, photoId, jpegBase64 } = parseArguments(ARGUMENT_SCHEMAS, request.data);
    // Every function loads index.js; a dynamic import keeps sharp out of their cold starts.
    const { encodePhoto } = await import('../services/photos/photoEncoding.js');
    const encodedPhoto = await encodePhoto(Buffer.from(jpegBase64, 'base64'));
    const url = await storePhoto({ residentId: resident.id, incidentId, photoId }, encodedPhoto);
    return { url };
  },
  // Eight concurrent uploads of the largest photo peak at about 450 MiB, too near the limit.
  { memory: '512MiB', concurrency: 4 },
);
