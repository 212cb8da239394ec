import { randomBytes } from 'node:crypto';
import { MILLISECONDS_PER_DAY } from '@dwira/domain';
import { writeDocuments } from '../../../dev/testing/emulatorData.js';

export function generateToken() {
  return randomBytes(16).toString('hex');
}

/** Stores an invitation for `resident` that expires tomorrow, and returns its token. */
export async function writeInvitation(resident, overrides) {
  const token = generateToken();
  const expiresAt = new Date(Date.now() + MILLISECONDS_PER_DAY);
  await writeDocuments({
    invitations: [{ id: token, residentId: resident.id, expiresAt, ...overrides }],
  });
  return token;
}
