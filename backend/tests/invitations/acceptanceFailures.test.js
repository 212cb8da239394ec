import { afterEach, expect, test, vi } from 'vitest';
import { connectAdmin } from '../../../dev/admin.js';
import { createResidentAccount } from '../../../dev/testing/emulatorData.js';
import { acceptInvitation } from '../../functions/acceptInvitation.js';
import { writeInvitation } from './invitationData.js';

const { auth } = connectAdmin('demo-invitation-failures');

afterEach(() => vi.restoreAllMocks());

test.each(['createCustomToken', 'setCustomUserClaims', 'updateUser'])(
  'an invitation is accepted at once after a failure of %s',
  async (methodName) => {
    const { resident } = await createResidentAccount();
    const request = { data: { token: await writeInvitation(resident), password: 'new-password' } };
    vi.spyOn(auth, methodName).mockRejectedValueOnce(new Error('Auth is unavailable'));
    await expect(acceptInvitation.run(request)).rejects.toThrow('Auth is unavailable');

    await expect(acceptInvitation.run(request)).resolves.toHaveProperty('customToken');
  },
);
