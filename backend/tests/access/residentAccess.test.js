import { expect, test } from 'vitest';
import { connectAdmin } from '../../../dev/admin.js';
import { buildBuilding, buildResident, buildUnit } from '../../../dev/testing/documentBuilders.js';
import { writeDocuments } from '../../../dev/testing/emulatorData.js';
import {
  loadActiveResident,
  loadLinkedResident,
  loadUnitAndBuilding,
} from '../../services/residentAccess.js';

connectAdmin('demo-resident-access');

/** Writes a resident and returns the `auth` of that resident's requests. */
async function createResidentAuth(overrides) {
  const resident = buildResident(overrides);
  await writeDocuments({ residents: [resident] });
  return { uid: resident.authUserId, token: { residentId: resident.id } };
}

test('loadActiveResident returns the resident that the claim names', async () => {
  const auth = await createResidentAuth({ deletionRequestedAt: null });

  await expect(loadActiveResident(auth)).resolves.toMatchObject({ id: auth.token.residentId });
});

test('loadActiveResident refuses a signed-out request', async () => {
  await expect(loadActiveResident(undefined)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each([
  ['no claim', { token: {} }],
  ['a claim that names no resident', { token: { residentId: 'missing' } }],
  ["a claim that names another user's resident", { uid: 'another-user' }],
])('loadActiveResident refuses %s', async (_, authOverrides) => {
  const auth = { ...(await createResidentAuth()), ...authOverrides };

  await expect(loadActiveResident(auth)).rejects.toMatchObject({
    code: 'permission-denied',
    details: { reason: 'resident_not_found' },
  });
});

test('loadActiveResident refuses a resident who requested deletion', async () => {
  const auth = await createResidentAuth({ deletionRequestedAt: new Date() });

  await expect(loadActiveResident(auth)).rejects.toMatchObject({
    details: { reason: 'deletion_pending' },
  });
});

test('loadLinkedResident returns a resident who requested deletion', async () => {
  const auth = await createResidentAuth({ deletionRequestedAt: new Date() });

  await expect(loadLinkedResident(auth)).resolves.toMatchObject({ id: auth.token.residentId });
});

test('loadUnitAndBuilding returns the building of the unit', async () => {
  const building = buildBuilding();
  const unit = buildUnit({ buildingId: building.id });
  await writeDocuments({ buildings: [building], units: [unit] });

  await expect(loadUnitAndBuilding(unit.id)).resolves.toMatchObject({ unit, building });
});

test.each([
  ['a missing unit', { id: 'another-unit' }],
  ['a missing building', { buildingId: 'missing' }],
  ['a unit without a buildingId', { buildingId: null }],
  ['a slash in the buildingId', { buildingId: 'buildings/b1' }],
])('loadUnitAndBuilding refuses %s', async (_, unitOverrides) => {
  const unit = buildUnit();
  await writeDocuments({ units: [{ ...unit, ...unitOverrides }] });

  await expect(loadUnitAndBuilding(unit.id)).rejects.toMatchObject({
    code: 'failed-precondition',
    details: { reason: 'unit_malformed' },
  });
});

test('loadLinkedResident refuses a malformed resident', async () => {
  const auth = await createResidentAuth({ unitId: 'B/12' });

  await expect(loadLinkedResident(auth)).rejects.toMatchObject({
    code: 'failed-precondition',
    details: { reason: 'resident_malformed' },
  });
});
