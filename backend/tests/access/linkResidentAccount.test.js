import { expect, test } from 'vitest';
import { connectAdmin } from '../../../dev/admin.js';
import { buildResident } from '../../../dev/testing/documentBuilders.js';
import { createResidentAccount, writeDocuments } from '../../../dev/testing/emulatorData.js';
import { createClient, createSignedInClient } from '../../../dev/testing/functionClient.js';

const { auth, firestore } = connectAdmin();

async function linkAccount(account, data) {
  return (await createSignedInClient(account)).callFunction('linkResidentAccount', data);
}

async function loadClaims({ resident }) {
  return (await auth.getUser(resident.authUserId)).customClaims;
}

test('the result and the claim name the resident with this authUserId', async () => {
  const account = await createResidentAccount();

  const result = await linkAccount(account);

  expect(result).toEqual({ residentId: account.resident.id });
  expect(await loadClaims(account)).toEqual({ residentId: account.resident.id });
});

test('a stale claim is replaced and the claims of other systems remain', async () => {
  const account = await createResidentAccount();
  await auth.setCustomUserClaims(account.resident.authUserId, { residentId: 'old', board: true });

  await linkAccount(account);

  expect(await loadClaims(account)).toEqual({ residentId: account.resident.id, board: true });
});

test('a residentId argument is ignored', async () => {
  const [account, other] = await Promise.all([createResidentAccount(), createResidentAccount()]);

  const result = await linkAccount(account, { residentId: other.resident.id });

  expect(result).toEqual({ residentId: account.resident.id });
});

test('a signed-out caller is refused', async () => {
  await expect(createClient().callFunction('linkResidentAccount')).rejects.toMatchObject({
    code: 'functions/unauthenticated',
    details: { reason: 'sign_in_required' },
  });
});

test.each([
  ['resident_not_found', ({ id }) => firestore.doc(`residents/${id}`).update({ authUserId: null })],
  [
    'resident_ambiguous',
    ({ authUserId }) => writeDocuments({ residents: [buildResident({ authUserId })] }),
  ],
  [
    'deletion_pending',
    ({ id }) => firestore.doc(`residents/${id}`).update({ deletionRequestedAt: new Date() }),
  ],
])('a refusal with reason %s sets no claim', async (reason, changeResident) => {
  const account = await createResidentAccount();
  await changeResident(account.resident);

  await expect(linkAccount(account)).rejects.toMatchObject({
    code: 'functions/permission-denied',
    details: { reason },
  });
  expect(await loadClaims(account)).toBeUndefined();
});
