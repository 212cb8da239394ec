import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { getFunctionsBaseUrl } from '../../../dev/addresses.js';
import { connectAdmin } from '../../../dev/admin.js';
import { createResidentAccount } from '../../../dev/testing/emulatorData.js';
import { createResidentClient } from '../../../dev/testing/functionClient.js';
import {
  buildUploadArguments,
  createPlainImage,
  fetchPhoto,
} from '../../../dev/testing/photoBuilders.js';

async function createPhotoOwner() {
  const account = await createResidentAccount();
  const client = await createResidentClient(account);
  const upload = buildUploadArguments(await createPlainImage(800, 600).jpeg().toBuffer());
  const { url } = await client.callFunction('uploadIncidentPhoto', upload);
  return { ...account, client, url };
}

async function readImageMetadata(response) {
  return sharp(Buffer.from(await response.arrayBuffer())).metadata();
}

let owner;

beforeAll(async () => {
  owner = await createPhotoOwner();
});

test('the owner receives the JPEG', async () => {
  const response = await fetchPhoto(owner.client, owner.url);

  expect(response.headers.get('Content-Type')).toBe('image/jpeg');
  expect(await readImageMetadata(response)).toMatchObject({ format: 'jpeg', width: 800 });
});

test('size=thumbnail returns the thumbnail', async () => {
  const response = await fetchPhoto(owner.client, `${owner.url}?size=thumbnail`);

  expect(await readImageMetadata(response)).toMatchObject({ format: 'jpeg', width: 400 });
});

test('no HTTP cache may store the photo', async () => {
  const response = await fetchPhoto(owner.client, owner.url);

  expect(response.headers.get('Cache-Control')).toBe('private, no-store');
});

test('a co-owner of the same unit gets 404', async () => {
  const coOwner = await createResidentAccount({ building: owner.building, unit: owner.unit });

  const response = await fetchPhoto(await createResidentClient(coOwner), owner.url);

  expect(response.status).toBe(404);
});

test.each([
  ['no Authorization header', {}],
  ['a malformed ID token', { Authorization: 'Bearer not-a-token' }],
])('a request with %s gets 401', async (_, headers) => {
  const response = await fetch(owner.url, { headers });

  expect(response.status).toBe(401);
});

test('an owner who requested deletion gets 403', async () => {
  const { resident, client, url } = await createPhotoOwner();
  await connectAdmin()
    .firestore.doc(`residents/${resident.id}`)
    .update({ deletionRequestedAt: new Date() });

  const response = await fetchPhoto(client, url);

  expect(response.status).toBe(403);
});

test.each([
  ['no id', ''],
  ['an unknown id', `resident_${randomUUID()}_${randomUUID()}`],
  ['a nested path', 'a/b'],
  ['an id of 2,000 characters', 'a'.repeat(2000)],
])('a URL with %s gets 404', async (_, path) => {
  const url = `${getFunctionsBaseUrl()}/getIncidentPhoto/${path}`;

  const response = await fetchPhoto(owner.client, url);

  expect(response.status).toBe(404);
});

test('a POST gets 405', async () => {
  const response = await fetch(owner.url, { method: 'POST' });

  expect(response.status).toBe(405);
});

test('a CORS preflight allows the Authorization header', async () => {
  const response = await fetch(owner.url, {
    method: 'OPTIONS',
    headers: {
      Origin: 'http://localhost:8081',
      'Access-Control-Request-Method': 'GET',
      'Access-Control-Request-Headers': 'authorization',
    },
  });

  expect(response.headers.get('Access-Control-Allow-Headers')).toBe('authorization');
});
