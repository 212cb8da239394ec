import { randomUUID } from 'node:crypto';
import {
  buildAllocation,
  buildCharge,
  buildExpense,
  buildIncident,
  buildNotification,
  buildPayment,
} from '../../../dev/testing/documentBuilders.js';
import { buildIncidentPhoto } from '../../../dev/testing/photoBuilders.js';
import { adminFirestore } from './rulesEnvironment.js';

/** Writes one document of the owner in every collection, and returns them by collection name. */
export async function writeOwnerDocuments({ building, unit, resident }) {
  const residentId = resident.id;
  const charge = buildCharge({ unitId: unit.id });
  const payment = buildPayment({ unitId: unit.id });
  const documents = {
    residents: resident,
    units: unit,
    buildings: building,
    charges: charge,
    payments: payment,
    allocations: buildAllocation({ chargeId: charge.id, paymentId: payment.id }),
    expenses: buildExpense({ buildingId: building.id }),
    expenseCategories: { id: randomUUID(), labels: { fr: 'Eau' } },
    incidents: buildIncident({ residentId, buildingId: building.id }),
    notifications: buildNotification({ residentId }),
    deviceTokens: { id: `${residentId}_tablet`, residentId, token: 'token', platform: 'android' },
    invitations: { id: randomUUID(), residentId, expiresAt: new Date() },
    incidentPhotos: buildIncidentPhoto({ residentId }),
    photoUploadCounts: { id: residentId, date: '2027-01-04', uploadCount: 1 },
    undeclaredCollection: { id: residentId, residentId },
  };
  await Promise.all(
    Object.entries(documents).map(([name, { id, ...fields }]) =>
      adminFirestore.collection(name).doc(id).set(fields),
    ),
  );
  return documents;
}
