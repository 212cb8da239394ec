import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { connectAdmin } from '../../../dev/admin.js';
import {
  buildAllocation,
  buildCharge,
  buildIncident,
  buildNotification,
  buildPayment,
} from '../../../dev/testing/documentBuilders.js';
import { createResidentAccount, writeDocuments } from '../../../dev/testing/emulatorData.js';
import { writeInvitation } from '../invitations/invitationData.js';

/** Creates an account with a document in each collection, and contact details in free text. */
export async function createPopulatedAccount({ resident: residentOverrides, ...overrides }) {
  const phone = `phone-${randomUUID()}`;
  const account = await createResidentAccount({
    ...overrides,
    resident: { phone, ...residentOverrides },
  });
  const residentId = account.resident.id;
  const unitId = account.unit.id;
  const contactText = `Call ${phone} or write to ${account.email}`;
  const incident = buildIncident({
    residentId,
    title: phone,
    description: contactText,
    managerNote: contactText,
    photoUrls: ['https://example.com/photo'],
  });
  const charge = buildCharge({ unitId });
  const payment = buildPayment({ unitId });
  await writeInvitation(account.resident);
  await writeDocuments({
    charges: [charge],
    payments: [payment],
    allocations: [buildAllocation({ chargeId: charge.id, paymentId: payment.id })],
    incidents: [incident],
    notifications: [buildNotification({ residentId, body: contactText })],
    deviceTokens: [{ id: `${residentId}_phone`, residentId }],
    incidentPhotos: [{ id: randomUUID(), residentId }],
    photoUploadCounts: [{ id: residentId }],
  });
  const reference = connectAdmin().firestore.doc(`residents/${residentId}`);
  // A later test's run of the job must not process this resident.
  onTestFinished(() => reference.delete());
  return { ...account, incident, reference };
}

/** Returns a map from the path of every document in the database to its JSON. */
export async function dumpDatabase() {
  const collections = await connectAdmin().firestore.listCollections();
  const results = await Promise.all(collections.map((collection) => collection.get()));
  const snapshots = results.flatMap((result) => result.docs);
  return Object.fromEntries(
    snapshots.map((snapshot) => [snapshot.ref.path, JSON.stringify(snapshot.data())]),
  );
}

/** Returns the sorted paths of the documents that contain any of `texts`. */
export async function findDocumentPaths(texts) {
  return Object.entries(await dumpDatabase())
    .filter(([, json]) => texts.some((text) => json.includes(text)))
    .map(([path]) => path)
    .sort();
}
