import { expect, test, vi } from 'vitest';
import { LOOPBACK_HOST, PORTS } from '../../../dev/addresses.js';
import { connectAdmin } from '../../../dev/admin.js';
import { createResidentAccount, writeDocuments } from '../../../dev/testing/emulatorData.js';
import { createClient, createResidentClient } from '../../../dev/testing/functionClient.js';

const { firestore, auth } = connectAdmin();
const TRIGGER_WAIT = { timeout: 50_000, interval: 250 };

async function createSignedInAccount() {
  const account = await createResidentAccount();
  const { callFunction } = await createResidentClient(account);
  return { ...account, callFunction, reference: firestore.doc(`residents/${account.resident.id}`) };
}

async function listManagerMails({ building }) {
  const mails = await (await fetch(`http://${LOOPBACK_HOST}:${PORTS.mailInbox}/mails`)).json();
  return mails.filter((mail) => mail.to.includes(building.managerEmail));
}

function waitUntilMailRecorded({ reference }) {
  return vi.waitUntil(async () => (await reference.get()).get('deletionMailSentAt'), TRIGGER_WAIT);
}

test('a request ends access for an ID token that is still valid', async () => {
  const { callFunction } = await createSignedInAccount();

  await callFunction('requestDataDeletion');

  await expect(callFunction('linkResidentAccount')).rejects.toMatchObject({
    details: { reason: 'deletion_pending' },
  });
});

test('a request revokes the refresh tokens', async () => {
  const { callFunction, resident } = await createSignedInAccount();
  const getRevocationTime = async () =>
    Date.parse((await auth.getUser(resident.authUserId)).tokensValidAfterTime);
  const initialTime = await getRevocationTime();
  // tokensValidAfterTime has a resolution of one second.
  await vi.waitUntil(() => Date.now() >= initialTime + 1000, TRIGGER_WAIT);

  await callFunction('requestDataDeletion');

  expect(await getRevocationTime()).toBeGreaterThan(initialTime);
});

test('a request deletes the device tokens', async () => {
  const { callFunction, resident } = await createSignedInAccount();
  const id = `${resident.id}_phone`;
  await writeDocuments({
    deviceTokens: [
      { id, residentId: resident.id, token: id, platform: 'ios', updatedAt: new Date() },
    ],
  });

  await callFunction('requestDataDeletion');

  expect((await firestore.doc(`deviceTokens/${id}`).get()).exists).toBe(false);
});

test('a repeated request succeeds and keeps the first date', async () => {
  const { callFunction, reference } = await createSignedInAccount();
  await callFunction('requestDataDeletion');
  const requestedAt = (await reference.get()).get('deletionRequestedAt');

  await callFunction('requestDataDeletion');

  expect((await reference.get()).get('deletionRequestedAt').isEqual(requestedAt)).toBe(true);
});

test('a signed-out request is refused', async () => {
  await expect(createClient().callFunction('requestDataDeletion')).rejects.toMatchObject({
    details: { reason: 'sign_in_required' },
  });
});

test("the building's manager receives a mail that names the resident", async () => {
  const account = await createSignedInAccount();

  await account.callFunction('requestDataDeletion');

  await waitUntilMailRecorded(account);
  expect(await listManagerMails(account)).toMatchObject([
    { text: expect.stringContaining(`Résident : ${account.resident.fullName}\n`) },
  ]);
});

test('a request that is cancelled and made again sends a second mail', async () => {
  const account = await createSignedInAccount();
  await account.callFunction('requestDataDeletion');
  await waitUntilMailRecorded(account);
  await account.reference.update({ deletionRequestedAt: null });

  await account.callFunction('requestDataDeletion');

  await waitUntilMailRecorded(account);
  expect(await listManagerMails(account)).toHaveLength(2);
}, 120_000);
