import { randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { afterEach, expect, test, vi } from 'vitest';
import { connectAdmin } from '../../../dev/admin.js';
import { eraseResidentData } from '../../functions/eraseResidentData.js';
import { connectIsolatedProject, deleteAllDocuments } from '../isolatedProject.js';
import { createResident } from '../notifications/notificationData.js';

vi.mock('firebase-functions/logger');

connectIsolatedProject();
const { auth } = connectAdmin();

const REQUESTED_AT = new Date('2026-11-01T03:00:00Z');
const PASSWORD_FIELDS = { password: 'console-password' };

afterEach(deleteAllDocuments);

function createUser(fields) {
  return auth.createUser({ email: `${randomUUID()}@example.com`, ...fields });
}

/** Erases a resident who has the email of `user`. The default `authUserId` is that of a seller. */
async function eraseResidentOf(user, authUserId = null) {
  const request = { deletionRequestedAt: REQUESTED_AT, deletionMailSentAt: REQUESTED_AT };
  const resident = await createResident({ ...request, email: user.email, authUserId });
  await eraseResidentData.run({ scheduleTime: '2026-12-01T03:00:00Z' });
  return resident;
}

async function hasAuthUser({ uid }) {
  return (await auth.getUsers([{ uid }])).users.length > 0;
}

test('the Auth user of a seller who never accepted the invitation is deleted', async () => {
  const user = await createUser();

  await eraseResidentOf(user);

  expect(await hasAuthUser(user)).toBe(false);
});

test("an Auth user with a seller's email and a password is kept", async () => {
  const user = await createUser(PASSWORD_FIELDS);

  await eraseResidentOf(user);

  expect(await hasAuthUser(user)).toBe(true);
});

test("an Auth user with a seller's email is kept if it has signed in", async () => {
  const user = await createUser();
  // The emulator sends a client's sign-in to the default project, so the record is substituted.
  const metadata = { lastRefreshTime: REQUESTED_AT.toUTCString() };
  vi.spyOn(auth, 'getUsers').mockResolvedValueOnce({ users: [{ ...user, metadata }] });

  await eraseResidentOf(user);

  expect(await hasAuthUser(user)).toBe(true);
});

test.each([{ role: 'manager' }, { residentId: 'another-resident' }])(
  "an Auth user with a seller's email and the claims %o is kept",
  async (claims) => {
    const user = await createUser();
    await auth.setCustomUserClaims(user.uid, claims);

    await eraseResidentOf(user);

    expect(await hasAuthUser(user)).toBe(true);
  },
);

test("an unused Auth user with a seller's email is kept if another resident has it", async () => {
  const user = await createUser();
  await createResident({ authUserId: user.uid });

  await eraseResidentOf(user);

  expect(await hasAuthUser(user)).toBe(true);
});

test("a linked Auth user with another system's claim is kept", async () => {
  const user = await createUser(PASSWORD_FIELDS);
  await auth.setCustomUserClaims(user.uid, { role: 'manager' });

  await eraseResidentOf(user, user.uid);

  expect(await hasAuthUser(user)).toBe(true);
});

test('a kept Auth user is logged for the operator', async () => {
  const user = await createUser(PASSWORD_FIELDS);

  const resident = await eraseResidentOf(user);

  expect(logger.error).toHaveBeenCalledWith(expect.stringContaining('Kept an Auth user'), {
    residentId: resident.id,
    authUserId: user.uid,
  });
});
