import { randomUUID } from 'node:crypto';
import { connectAdmin } from '../../../dev/admin.js';
import { buildBuilding, buildResident, buildUnit } from '../../../dev/testing/documentBuilders.js';
import { writeDocuments } from '../../../dev/testing/emulatorData.js';

/** Creates a resident with `overrides` in a new unit and building, without an Auth user. */
export async function createResident(overrides, buildingOverrides) {
  const building = buildBuilding(buildingOverrides);
  const unit = buildUnit({ buildingId: building.id });
  const resident = buildResident({ unitId: unit.id, ...overrides });
  await writeDocuments({ buildings: [building], units: [unit], residents: [resident] });
  return resident;
}

export async function createDeviceToken(resident, overrides) {
  const deviceToken = {
    id: `${resident.id}_${randomUUID()}`,
    residentId: resident.id,
    token: randomUUID(),
    platform: 'ios',
    updatedAt: new Date(),
    ...overrides,
  };
  await writeDocuments({ deviceTokens: [deviceToken] });
  return deviceToken;
}

/** Merges `fields` into the document at `path`, and returns the event that a trigger receives. */
export async function writeAndBuildEvent(path, fields) {
  const reference = connectAdmin().firestore.doc(path);
  const before = await reference.get();
  await reference.set(fields, { merge: true });
  return { data: { before, after: await reference.get() } };
}

async function readResidentDocuments(collectionName, resident) {
  const collection = connectAdmin().firestore.collection(collectionName);
  const { docs: snapshots } = await collection.where('residentId', '==', resident.id).get();
  return snapshots.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

/** Returns the inbox items of `resident`, oldest first. */
export async function readInbox(resident) {
  const items = await readResidentDocuments('notifications', resident);
  return items.sort((first, second) => first.createdAt - second.createdAt);
}

export async function readTokens(resident) {
  return (await readResidentDocuments('deviceTokens', resident)).map(({ token }) => token);
}

/** Rows for `test.each`: a description and the fields of a resident who is never notified. */
export const EXCLUDED_RESIDENTS = [
  ['requested deletion', { deletionRequestedAt: new Date() }],
  ['has no authUserId', { authUserId: null }],
];
