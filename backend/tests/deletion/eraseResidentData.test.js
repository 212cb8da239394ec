import { BulkWriter, DocumentReference } from 'firebase-admin/firestore';
import { afterEach, expect, test, vi } from 'vitest';
import { connectAdmin } from '../../../dev/admin.js';
import { buildResident } from '../../../dev/testing/documentBuilders.js';
import { writeDocuments } from '../../../dev/testing/emulatorData.js';
import { eraseResidentData } from '../../functions/eraseResidentData.js';
import { createPopulatedAccount, dumpDatabase, findDocumentPaths } from './erasureData.js';
import { startMailServer } from './mailServer.js';

const { firestore, auth } = connectAdmin('demo-erasure');

const REQUESTED_AT = new Date('2026-11-01T03:00:00Z');
const DUE_TIME = '2026-12-01T03:00:00Z';

function createRequestingAccount(residentOverrides) {
  const request = { deletionRequestedAt: REQUESTED_AT, deletionMailSentAt: REQUESTED_AT };
  return createPopulatedAccount({ resident: { ...request, ...residentOverrides } });
}

function runErasure(scheduleTime = DUE_TIME) {
  return eraseResidentData.run({ scheduleTime });
}

async function hasAuthUser({ resident }) {
  return (await auth.getUsers([{ uid: resident.authUserId }])).users.length > 0;
}

function findContactDetails({ resident }) {
  return findDocumentPaths([resident.email, resident.phone]);
}

/** Unlinks the account as a sale does. The Auth user keeps the claim of its last sign-in. */
async function recordSale({ resident, reference }) {
  await auth.setCustomUserClaims(resident.authUserId, { residentId: resident.id });
  await reference.update({ authUserId: null });
}

afterEach(() => vi.restoreAllMocks());

test('after 30 days no document holds the email or the phone', async () => {
  const account = await createRequestingAccount();

  await runErasure();

  expect(await findContactDetails(account)).toEqual([]);
});

test('the Auth user is deleted', async () => {
  const account = await createRequestingAccount();

  await runErasure();

  expect(await hasAuthUser(account)).toBe(false);
});

test('only the resident record and its incidents still refer to the resident', async () => {
  const { resident, incident, reference } = await createRequestingAccount();

  await runErasure();

  expect(await findDocumentPaths([resident.id])).toEqual([
    `incidents/${incident.id}`,
    reference.path,
  ]);
});

test('the resident keeps the name and the unit', async () => {
  const { resident, reference } = await createRequestingAccount();

  await runErasure();

  const { fullName, unitId } = resident;
  expect((await reference.get()).data()).toMatchObject({ fullName, unitId, authUserId: null });
});

test('an incident keeps its category and status, without text or photos', async () => {
  const { incident } = await createRequestingAccount();

  await runErasure();

  expect((await firestore.doc(`incidents/${incident.id}`).get()).data()).toMatchObject({
    category: incident.category,
    status: incident.status,
    title: '',
    description: '',
    managerNote: null,
    photoUrls: [],
  });
});

test("the unit's ledger and a co-owner's account are unchanged", async () => {
  const { resident, unit, building } = await createRequestingAccount();
  const coOwner = await createPopulatedAccount({ unit, building });
  const otherDocuments = Object.entries(await dumpDatabase()).filter(
    ([, json]) => !json.includes(resident.id),
  );

  await runErasure();

  expect(await dumpDatabase()).toMatchObject(Object.fromEntries(otherDocuments));
  expect(await hasAuthUser(coOwner)).toBe(true);
});

test.each([
  ['one second before the 30 days end', {}, '2026-12-01T02:59:59Z'],
  ['after the manager cancels', { deletionRequestedAt: null }, DUE_TIME],
])('nothing changes %s', async (_description, residentOverrides, scheduleTime) => {
  await createRequestingAccount(residentOverrides);
  const initialDocuments = await dumpDatabase();

  await runErasure(scheduleTime);

  expect(await dumpDatabase()).toEqual(initialDocuments);
});

test('a second run changes nothing', async () => {
  await createRequestingAccount();
  await runErasure();
  const erasedDocuments = await dumpDatabase();

  await runErasure();

  expect(await dumpDatabase()).toEqual(erasedDocuments);
});

test.each([
  ['deleting the Auth user', auth, 'deleteUser'],
  ['clearing an incident', DocumentReference.prototype, 'update'],
  ['deleting a collection', BulkWriter.prototype, 'delete'],
  ['deleting the upload count', DocumentReference.prototype, 'delete'],
])('a rerun completes the erasure after a failure in %s', async (_step, target, methodName) => {
  const account = await createRequestingAccount();
  vi.spyOn(target, methodName).mockRejectedValueOnce(new Error('service is unavailable'));
  await expect(runErasure()).rejects.toThrow('failedErasureCount=1');

  await runErasure();

  expect(await findContactDetails(account)).toEqual([]);
  expect(await hasAuthUser(account)).toBe(false);
});

test("one resident's failure does not stop the other's erasure", async () => {
  const accounts = [await createRequestingAccount(), await createRequestingAccount()];
  vi.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));

  await expect(runErasure()).rejects.toThrow('failedErasureCount=1');

  expect((await Promise.all(accounts.map(hasAuthUser))).sort()).toEqual([false, true]);
});

test('an SMTP outage does not stop the erasure', async () => {
  await (await startMailServer()).close();
  const account = await createRequestingAccount({ deletionMailSentAt: null });

  await expect(runErasure()).rejects.toThrow('failedErasureCount=0 failedMailCount=1');

  expect(await findContactDetails(account)).toEqual([]);
});

test("a seller's unlinked Auth user is deleted", async () => {
  const account = await createRequestingAccount();
  await recordSale(account);

  await runErasure();

  expect(await hasAuthUser(account)).toBe(false);
});

test("a seller's Auth user is kept when it is linked to another resident", async () => {
  const account = await createRequestingAccount();
  await recordSale(account);
  await writeDocuments({ residents: [buildResident({ authUserId: account.resident.authUserId })] });

  await runErasure();

  expect(await hasAuthUser(account)).toBe(true);
});
