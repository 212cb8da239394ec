import { randomBytes } from 'node:crypto';
import { DEFAULT_LOCALE, emailSchema, LOCALES, MILLISECONDS_PER_DAY } from '@dwira/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { connectAdmin } from '../admin.js';
import { createDocument, findDocuments, getCollection, loadDocument } from './documents.js';
import { assertOneOf, assertText } from './validation.js';

const TOKEN_BYTE_COUNT = 24;
const INVITATION_VALIDITY_DAYS = 14;

function normalizeEmail(email) {
  const { issues, value } = emailSchema['~standard'].validate(email);
  if (issues) throw new RangeError(`email must be an email address, received "${email}"`);
  return value;
}

/** Creates an Auth user without a password, and the resident document that refers to it. */
async function createResident({ email, fullName, unitId, phone = null, locale = DEFAULT_LOCALE }) {
  assertText('fullName', fullName);
  assertOneOf('locale', locale, LOCALES);
  await loadDocument('units', unitId);
  const user = await connectAdmin().auth.createUser({ email });
  return createDocument('residents', {
    authUserId: user.uid,
    fullName,
    email,
    phone,
    unitId,
    locale,
    notifyReminders: true,
    notifyPayments: true,
    notifyIncidents: true,
    createdAt: FieldValue.serverTimestamp(),
  });
}

/** Throws in the cases where the server would refuse every invitation of `resident`. */
function assertInvitable({ id, authUserId, deletionRequestedAt }) {
  if (deletionRequestedAt) {
    throw new Error(`resident "${id}" has requested deletion: deletionRequestedAt is set`);
  }
  if (!authUserId) throw new Error(`resident "${id}" has no authUserId, as after a sale`);
}

/** Creates an invitation for the existing resident `residentId`, and returns its token. */
export async function createInvitation({ residentId }) {
  assertInvitable(await loadDocument('residents', residentId));
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = Timestamp.fromMillis(
    Date.now() + INVITATION_VALIDITY_DAYS * MILLISECONDS_PER_DAY,
  );
  await getCollection('invitations').doc(token).create({ residentId, expiresAt, usedAt: null });
  return token;
}

/**
 * Invites the resident who has `email`, and returns `{ resident, token }`. When none exists, the
 * resident is created from `fullName`, `unitId`, and the optional `phone` and `locale`.
 */
export async function inviteResident(fields) {
  const email = normalizeEmail(fields.email);
  const [existingResident] = await findDocuments('residents', 'email', email);
  const resident = existingResident ?? (await createResident({ ...fields, email }));
  return { resident, token: await createInvitation({ residentId: resident.id }) };
}
