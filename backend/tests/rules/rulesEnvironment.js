import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll } from 'vitest';
import { LOOPBACK_HOST, PORTS } from '../../../dev/addresses.js';
import { connectAdmin } from '../../../dev/admin.js';
import { buildBuilding, buildResident, buildUnit } from '../../../dev/testing/documentBuilders.js';
import { writeDocuments } from '../../../dev/testing/emulatorData.js';

// Each test file that imports this module gets a project of its own, where no trigger fires.
const projectId = `demo-rules-${randomUUID()}`;
const rules = readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8');
const environment = await initializeTestEnvironment({
  projectId,
  firestore: { rules, host: LOOPBACK_HOST, port: PORTS.firestore },
});
export const adminFirestore = connectAdmin(projectId).firestore;

// The client logs each refused write.
setLogLevel('silent');
afterAll(() => environment.cleanup());

export function connectAsUser(userId, claims) {
  return environment.authenticatedContext(userId, claims).firestore();
}

export function connectSignedOut() {
  return environment.unauthenticatedContext().firestore();
}

/** Writes a resident with a unit and a building, and returns them with that resident's client. */
export async function createResident({ building = buildBuilding(), unit, overrides } = {}) {
  const residentUnit = unit ?? buildUnit({ buildingId: building.id });
  const resident = buildResident({ unitId: residentUnit.id, ...overrides });
  await writeDocuments({ buildings: [building], units: [residentUnit], residents: [resident] });
  const firestore = connectAsUser(resident.authUserId, { residentId: resident.id });
  return { building, unit: residentUnit, resident, firestore };
}

/** Resolves to whether the rules allow `request`. Any other failure rejects. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}
