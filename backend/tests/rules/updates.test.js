import { LOCALES } from '@dwira/domain';
import {
  deleteDoc,
  deleteField,
  doc,
  serverTimestamp,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { buildNotification } from '../../../dev/testing/documentBuilders.js';
import { writeDocuments } from '../../../dev/testing/emulatorData.js';
import { writeDeviceToken } from './residentWrites.js';
import { createResident, isAllowed } from './rulesEnvironment.js';

const owner = await createResident();
const { firestore, resident } = owner;

describe('residents', () => {
  const reference = doc(firestore, 'residents', resident.id);

  test.each([
    ...LOCALES.map((locale) => ({ locale })),
    { notifyReminders: false },
    { notifyPayments: false },
    { notifyIncidents: false },
  ])('the update %j is allowed', async (update) => {
    expect(await isAllowed(updateDoc(reference, update))).toBe(true);
  });

  test.each([
    { locale: 'de' },
    { notifyReminders: 'false' },
    { notifyPayments: 0 },
    { notifyIncidents: null },
    { notifyIncidents: deleteField() },
    { unitId: 'other' },
    { authUserId: 'other' },
    { email: 'other@example.com' },
    { deletionRequestedAt: new Date(0) },
    { locale: 'fr', role: 'manager' },
  ])('the update %j is refused', async (update) => {
    expect(await isAllowed(updateDoc(reference, update))).toBe(false);
  });

  test('an invalid stored locale does not block the update of a flag', async () => {
    const other = await createResident({ overrides: { locale: 'de' } });
    const otherReference = doc(other.firestore, 'residents', other.resident.id);

    expect(await isAllowed(updateDoc(otherReference, { notifyPayments: false }))).toBe(true);
  });
});

describe('notifications', () => {
  async function createNotifications(count, overrides) {
    const notifications = Array.from({ length: count }, () =>
      buildNotification({ residentId: resident.id, ...overrides }),
    );
    await writeDocuments({ notifications });
    return notifications.map(({ id }) => doc(firestore, 'notifications', id));
  }

  test.each([
    ['absent', {}],
    ['null', { readAt: null }],
    ['already set', { readAt: new Date(0) }],
  ])('a readAt that is %s can be set to the server time', async (_, overrides) => {
    const [reference] = await createNotifications(1, overrides);

    expect(await isAllowed(updateDoc(reference, { readAt: serverTimestamp() }))).toBe(true);
  });

  test.each([
    ['a client time', { readAt: new Date(0) }],
    ['a string', { readAt: 'now' }],
    ['a change of another field', { readAt: serverTimestamp(), title: 'Changed' }],
  ])('an update with %s is refused', async (_, update) => {
    const [reference] = await createNotifications(1);

    expect(await isAllowed(updateDoc(reference, update))).toBe(false);
  });

  test('one batch can mark 500 notifications as read', async () => {
    const batch = writeBatch(firestore);
    for (const reference of await createNotifications(500)) {
      batch.update(reference, { readAt: serverTimestamp() });
    }

    expect(await isAllowed(batch.commit())).toBe(true);
  });
});

describe('deviceTokens', () => {
  test.each([
    ['another residentId', { residentId: 'other' }],
    ['an empty token', { token: '' }],
    ['a token of 1,025 characters', { token: 'a'.repeat(1025) }],
    ['no token', { token: undefined }],
    ['platform web', { platform: 'web' }],
    ['a client updatedAt', { updatedAt: new Date(0) }],
    ['an undeclared field', { topic: 'all' }],
  ])('a write with %s is refused', async (_, overrides) => {
    expect(await isAllowed(writeDeviceToken(owner, overrides))).toBe(false);
  });

  test.each([
    ['shorter than the prefix', 'phone'],
    ['without the separator', `${resident.id}phone`],
    ['with another prefix', `other_${resident.id}_phone`],
  ])('an id %s is refused', async (_, id) => {
    expect(await isAllowed(writeDeviceToken(owner, {}, id))).toBe(false);
  });

  test('deleting a missing own token is allowed', async () => {
    const reference = doc(firestore, 'deviceTokens', `${resident.id}_missing`);

    expect(await isAllowed(deleteDoc(reference))).toBe(true);
  });

  test("the token of a resident whose id starts with the caller's prefix is protected", async () => {
    const other = await createResident({ overrides: { id: `${resident.id}_2` } });
    await writeDeviceToken(other);

    const request = writeDeviceToken(owner, {}, `${other.resident.id}_phone`);

    expect(await isAllowed(request)).toBe(false);
  });
});
