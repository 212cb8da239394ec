import { randomUUID } from 'node:crypto';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { buildIncident } from '../../../dev/testing/documentBuilders.js';

// The writes of the app. An override with the value undefined omits that field.

function writeDefinedFields(reference, fields) {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return setDoc(reference, Object.fromEntries(entries));
}

export function writeIncident({ firestore, resident, building }, overrides, id = randomUUID()) {
  const incident = buildIncident({
    id: undefined,
    residentId: resident.id,
    buildingId: building.id,
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    ...overrides,
  });
  return writeDefinedFields(doc(firestore, 'incidents', id), incident);
}

export function writeDeviceToken({ firestore, resident }, overrides, id = `${resident.id}_phone`) {
  return writeDefinedFields(doc(firestore, 'deviceTokens', id), {
    residentId: resident.id,
    token: 'device-token',
    platform: 'ios',
    updatedAt: serverTimestamp(),
    ...overrides,
  });
}
