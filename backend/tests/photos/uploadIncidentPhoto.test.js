import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { getFunctionsBaseUrl } from '../../../dev/addresses.js';
import { connectAdmin } from '../../../dev/admin.js';
import { buildIncident } from '../../../dev/testing/documentBuilders.js';
import { createResidentAccount, writeDocuments } from '../../../dev/testing/emulatorData.js';
import { createClient, createResidentClient } from '../../../dev/testing/functionClient.js';
import {
  buildUploadArguments,
  createNoiseImage,
  createPlainImage,
} from '../../../dev/testing/photoBuilders.js';
import { uploadIncidentPhoto } from '../../functions/uploadIncidentPhoto.js';

const { firestore } = connectAdmin();
const jpegBytes = await createPlainImage(80, 60).jpeg().toBuffer();
const otherJpegBase64 = (await createPlainImage(30, 30).jpeg().toBuffer()).toString('base64');

let resident;
let client;
let upload;

beforeEach(async () => {
  const account = await createResidentAccount();
  resident = account.resident;
  client = await createResidentClient(account);
  upload = buildUploadArguments(jpegBytes);
});

function uploadPhoto(data, caller = client) {
  return caller.callFunction('uploadIncidentPhoto', data);
}

async function loadStoredPhotos() {
  const query = firestore.collection('incidentPhotos').where('residentId', '==', resident.id);
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

test('the URL ends with the ids of the resident, the incident and the photo', async () => {
  const { url } = await uploadPhoto(upload);

  const photoDocumentId = `${resident.id}_${upload.incidentId}_${upload.photoId}`;
  expect(url).toBe(`${getFunctionsBaseUrl()}/getIncidentPhoto/${photoDocumentId}`);
});

test('the photo is stored with its thumbnail and dimensions', async () => {
  const { url } = await uploadPhoto(upload);

  expect(await loadStoredPhotos()).toMatchObject([
    {
      url,
      incidentId: upload.incidentId,
      jpegBytes: expect.any(Buffer),
      thumbnailBytes: expect.any(Buffer),
      width: 80,
      height: 60,
    },
  ]);
});

test('the orphan check is 7 days after the upload', async () => {
  await uploadPhoto(upload);

  const [{ createdAt, orphanCheckAt }] = await loadStoredPhotos();
  expect(orphanCheckAt.seconds - createdAt.seconds).toBe(7 * 24 * 3600);
});

test('a photo near the byte limit is stored', async () => {
  const largeBytes = await createNoiseImage(1600, 1600).jpeg({ quality: 35 }).toBuffer();

  await uploadPhoto(buildUploadArguments(largeBytes));

  expect(await loadStoredPhotos()).toMatchObject([{ width: 1600, height: 1600 }]);
});

test('a retry returns the same URL and stores one photo', async () => {
  const firstResult = await uploadPhoto(upload);

  const secondResult = await uploadPhoto(upload);

  expect(secondResult).toEqual(firstResult);
  expect(await loadStoredPhotos()).toHaveLength(1);
});

test('a retry restarts the retention period', async () => {
  await uploadPhoto(upload);
  const [firstPhoto] = await loadStoredPhotos();

  await uploadPhoto(upload);

  const [secondPhoto] = await loadStoredPhotos();
  expect(secondPhoto.orphanCheckAt.toMillis()).toBeGreaterThan(firstPhoto.orphanCheckAt.toMillis());
});

test('another resident who sends the same ids does not replace the photo', async () => {
  await uploadPhoto(upload);
  const otherClient = await createResidentClient(await createResidentAccount());

  await uploadPhoto({ ...upload, jpegBase64: otherJpegBase64 }, otherClient);

  expect(await loadStoredPhotos()).toMatchObject([{ width: 80 }]);
});

test('a photo of a submitted incident cannot be replaced', async () => {
  const { url } = await uploadPhoto(upload);
  await writeDocuments({
    incidents: [
      buildIncident({ id: upload.incidentId, residentId: resident.id, photoUrls: [url] }),
    ],
  });

  await expect(uploadPhoto({ ...upload, jpegBase64: otherJpegBase64 })).rejects.toMatchObject({
    code: 'functions/failed-precondition',
    details: { reason: 'incident_already_submitted' },
  });
  expect(await loadStoredPhotos()).toMatchObject([{ width: 80 }]);
});

test('a signed-out caller is refused', async () => {
  await expect(uploadPhoto(upload, createClient())).rejects.toMatchObject({
    details: { reason: 'sign_in_required' },
  });
});

test('a resident who requested deletion is refused', async () => {
  await firestore.doc(`residents/${resident.id}`).update({ deletionRequestedAt: new Date() });

  await expect(uploadPhoto(upload)).rejects.toMatchObject({
    details: { reason: 'deletion_pending' },
  });
});

test.each([
  ['an incidentId with a path', { incidentId: `a/b/${randomUUID()}` }, 'argument_invalid'],
  ['a numeric photoId', { photoId: 7 }, 'argument_invalid'],
  ['a null jpegBase64', { jpegBase64: null }, 'argument_invalid'],
  ['a jpegBase64 that is not base64', { jpegBase64: '<not base64>' }, 'photo_invalid'],
  ['a jpegBase64 of 3 MB', { jpegBase64: 'A'.repeat(4_000_000) }, 'photo_too_large'],
])('%s is refused', async (_, overrides, reason) => {
  await expect(uploadPhoto({ ...upload, ...overrides })).rejects.toMatchObject({
    code: 'functions/invalid-argument',
    details: { reason },
  });
});

describe('daily quota', () => {
  const TODAY = '2044-07-19';

  beforeEach(() => {
    vi.setSystemTime(`${TODAY}T23:59:59Z`);
  });
  afterEach(() => vi.useRealTimers());

  /** Runs the function in this process, because the emulator's clock cannot be set. */
  function runUpload(data) {
    const auth = { uid: resident.authUserId, token: { residentId: resident.id } };
    return uploadIncidentPhoto.run({ auth, data });
  }

  function setUploadCount(uploadCount, date = TODAY) {
    return firestore.doc(`photoUploadCounts/${resident.id}`).set({ date, uploadCount });
  }

  test('the 100th photo is stored and the 101st is refused', async () => {
    await setUploadCount(99);
    await runUpload(upload);

    await expect(runUpload(buildUploadArguments(jpegBytes))).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { reason: 'photo_quota_exceeded' },
    });
  });

  test('a retry of the 100th photo succeeds', async () => {
    await setUploadCount(99);
    const firstResult = await runUpload(upload);

    await expect(runUpload(upload)).resolves.toEqual(firstResult);
  });

  test('the count of an earlier day does not apply', async () => {
    await setUploadCount(100, '2044-07-18');

    await expect(runUpload(upload)).resolves.toHaveProperty('url');
  });

  test('concurrent uploads do not exceed the quota', async () => {
    await setUploadCount(99);

    await Promise.allSettled([runUpload(upload), runUpload(buildUploadArguments(jpegBytes))]);

    expect(await loadStoredPhotos()).toHaveLength(1);
  });
});
