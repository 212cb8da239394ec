import { FieldValue } from 'firebase-admin/firestore';
import { createDocument, findDocuments, loadDocument } from './documents.js';
import { assertText } from './validation.js';

async function findActiveResidents(buildingId) {
  const units = await findDocuments('units', 'buildingId', buildingId);
  const residentsByUnit = await Promise.all(
    units.map((unit) => findDocuments('residents', 'unitId', unit.id)),
  );
  return residentsByUnit
    .flat()
    .filter((resident) => resident.authUserId && !resident.deletionRequestedAt);
}

/** Creates one notification for each active resident of `buildingId`, and returns them. */
export async function postAnnouncement({
  buildingId,
  title,
  body,
  targetType = '',
  targetId = '',
}) {
  assertText('title', title);
  assertText('body', body);
  await loadDocument('buildings', buildingId);
  const residents = await findActiveResidents(buildingId);

  return Promise.all(
    residents.map((resident) =>
      createDocument('notifications', {
        residentId: resident.id,
        type: 'announcement',
        title,
        body,
        targetType,
        targetId,
        readAt: null,
        createdAt: FieldValue.serverTimestamp(),
      }),
    ),
  );
}
