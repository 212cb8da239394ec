import { INCIDENT_STATUSES } from '@dwira/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { getCollection, loadDocument } from './documents.js';
import { assertOneOf } from './validation.js';

/**
 * Sets the `status` and `managerNote` of an incident; an omitted field keeps its value.
 * The recordIncidentUpdate trigger then writes the timeline and the notification.
 */
export async function updateIncident({ incidentId, status, managerNote }) {
  if (status !== undefined) assertOneOf('status', status, INCIDENT_STATUSES);
  const incident = await loadDocument('incidents', incidentId);
  const changes = {
    ...(status !== undefined && { status }),
    ...(managerNote !== undefined && { managerNote }),
  };

  await getCollection('incidents')
    .doc(incidentId)
    .update({ ...changes, updatedAt: FieldValue.serverTimestamp() });
  return { ...incident, ...changes };
}
