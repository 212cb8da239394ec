import { signInWithCustomToken } from 'firebase/auth';
import { describe, expect, test } from 'vitest';
import { connectAdmin } from '../../../dev/admin.js';
import { createResidentAccount } from '../../../dev/testing/emulatorData.js';
import { createClient, createSignedInClient } from '../../../dev/testing/functionClient.js';
import { generateToken, writeInvitation } from './invitationData.js';

const { firestore, auth } = connectAdmin();
const { callFunction } = createClient();
const NEW_PASSWORD = ' كلمة <b>secret</b> ';
const INVALID_INVITATION = { details: { reason: 'invitation_invalid' } };

async function createInvitedAccount(invitationOverrides) {
  const account = await createResidentAccount();
  return { ...account, token: await writeInvitation(account.resident, invitationOverrides) };
}

function acceptInvitation(token, password = NEW_PASSWORD) {
  return callFunction('acceptInvitation', { token, password });
}

async function getSignedInUserId(email, password) {
  return (await createSignedInClient({ email, password })).auth.currentUser.uid;
}

describe('getInvitation', () => {
  test('returns the building, the unit and the email of the Auth user', async () => {
    const { token, resident, building, unit } = await createInvitedAccount();
    const email = `changed-${resident.email}`;
    await auth.updateUser(resident.authUserId, { email });

    const invitation = await callFunction('getInvitation', { token });

    expect(invitation).toEqual({ buildingName: building.name, unitLabel: unit.label, email });
  });
});

describe('acceptInvitation', () => {
  test('returns a custom token that signs the resident in with the claim', async () => {
    const { token, resident } = await createInvitedAccount();

    const { customToken } = await acceptInvitation(token);

    const { user } = await signInWithCustomToken(createClient().auth, customToken);
    const { claims } = await user.getIdTokenResult();
    expect(claims).toMatchObject({ sub: resident.authUserId, residentId: resident.id });
  });

  test('sets the password as typed, so a lost response still lets the resident in', async () => {
    const { token, resident, email } = await createInvitedAccount();

    await acceptInvitation(token);

    expect(await getSignedInUserId(email, NEW_PASSWORD)).toBe(resident.authUserId);
  });

  test('accepts a token once', async () => {
    const { token } = await createInvitedAccount();
    await acceptInvitation(token);

    await expect(acceptInvitation(token)).rejects.toMatchObject(INVALID_INVITATION);
  });

  test('invalidates the first link when the resident joins with the second', async () => {
    const { token, resident } = await createInvitedAccount();

    await acceptInvitation(await writeInvitation(resident));

    await expect(callFunction('getInvitation', { token })).rejects.toMatchObject(
      INVALID_INVITATION,
    );
  });

  test('of ten concurrent calls, one succeeds and its password is the one set', async () => {
    const { token, resident, email } = await createInvitedAccount();
    const passwords = Array.from({ length: 10 }, (_, index) => `password-${index}`);

    const results = await Promise.allSettled(
      passwords.map((password) => acceptInvitation(token, password)),
    );

    const acceptedPasswords = passwords.filter((_, index) => results[index].value);
    expect(acceptedPasswords).toHaveLength(1);
    expect(await getSignedInUserId(email, acceptedPasswords[0])).toBe(resident.authUserId);
  }, 120_000);

  test("refuses while another of the resident's invitations is leased", async () => {
    const { resident } = await createInvitedAccount({
      leaseExpiresAt: new Date(Date.now() + 600_000),
    });

    await expect(acceptInvitation(await writeInvitation(resident))).rejects.toMatchObject({
      code: 'functions/aborted',
      details: { reason: 'invitation_in_progress' },
    });
  });

  test('takes over an expired lease', async () => {
    const { token } = await createInvitedAccount({ leaseExpiresAt: new Date(Date.now() - 1000) });

    await expect(acceptInvitation(token)).resolves.toHaveProperty('customToken');
  });

  test.each([
    ['password_too_short', '1234567'],
    ['password_too_long', 'a'.repeat(129)],
    ['password_required', 12345678],
  ])('refuses with %s and leaves the token valid', async (reason, password) => {
    const { token } = await createInvitedAccount();

    await expect(acceptInvitation(token, password)).rejects.toMatchObject({ details: { reason } });

    await expect(callFunction('getInvitation', { token })).resolves.toHaveProperty('email');
  });
});

describe.each(['getInvitation', 'acceptInvitation'])('%s refuses', (functionName) => {
  const callWithToken = (token) => callFunction(functionName, { token, password: NEW_PASSWORD });
  const updateInvitation = (fields) => (account) =>
    firestore.doc(`invitations/${account.token}`).update(fields);
  const updateResident = (fields) => (account) =>
    firestore.doc(`residents/${account.resident.id}`).update(fields);

  test.each([
    ['an unknown token', ({ token }) => firestore.doc(`invitations/${token}`).delete()],
    ['a used token', updateInvitation({ usedAt: new Date() })],
    ['an expired token', updateInvitation({ expiresAt: new Date(Date.now() - 1000) })],
    ['a token without an expiry', updateInvitation({ expiresAt: null })],
    ['a missing resident', updateInvitation({ residentId: generateToken() })],
    ['a resident without authUserId', updateResident({ authUserId: null })],
    ['a resident with deletion pending', updateResident({ deletionRequestedAt: new Date() })],
    ['a disabled user', ({ resident }) => auth.updateUser(resident.authUserId, { disabled: true })],
    ['a deleted user', ({ resident }) => auth.deleteUser(resident.authUserId)],
  ])('%s with the common error', async (_description, invalidateAccount) => {
    const account = await createInvitedAccount();
    await invalidateAccount(account);

    await expect(callWithToken(account.token)).rejects.toMatchObject({
      code: 'functions/not-found',
      ...INVALID_INVITATION,
    });
  });

  test.each([
    ['a document path', `${generateToken()}/child/document`],
    ['an oversized token', 'a'.repeat(100_000)],
    ['an object', { id: generateToken() }],
  ])('%s as an invalid argument', async (_description, token) => {
    await expect(callWithToken(token)).rejects.toMatchObject({
      code: 'functions/invalid-argument',
      ...INVALID_INVITATION,
    });
  });
});
