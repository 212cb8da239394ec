import { FieldValue } from 'firebase-admin/firestore';
import { getAdminFirestore } from '../admin.js';
import { getPhotoCollection } from './photoDocuments.js';

/** A transaction may change 10 MiB, and a photo document holds up to 1 MiB. */
const PAGE_SIZE = 8;

/**
 * Deletes each photo of one page that its incident does not refer to. The others lose
 * `orphanCheckAt`, so the cost of a run depends on one day's uploads and not on all photos.
 */
async function checkPhotoPage(transaction, now) {
  const { docs: photos } = await transaction.get(
    getPhotoCollection()
      .where('orphanCheckAt', '<=', now)
      .select('incidentId', 'url')
      .limit(PAGE_SIZE),
  );
  if (photos.length === 0) return { checkedCount: 0, deletedCount: 0 };
  const incidents = await transaction.getAll(
    ...photos.map((photo) => getAdminFirestore().doc(`incidents/${photo.get('incidentId')}`)),
    { fieldMask: ['photoUrls'] },
  );
  let deletedCount = 0;
  for (const [index, photo] of photos.entries()) {
    if (incidents[index].get('photoUrls')?.includes(photo.get('url'))) {
      transaction.update(photo.ref, { orphanCheckAt: FieldValue.delete() });
    } else {
      transaction.delete(photo.ref);
      deletedCount += 1;
    }
  }
  return { checkedCount: photos.length, deletedCount };
}

/**
 * Deletes the uploads whose retention period has ended at `now` (a Date) and that no incident
 * refers to, and returns their count. The transaction protects a photo that is uploaded again.
 */
export async function deleteExpiredOrphanPhotos(now) {
  let deletedCount = 0;
  let page;
  do {
    page = await getAdminFirestore().runTransaction((transaction) =>
      checkPhotoPage(transaction, now),
    );
    deletedCount += page.deletedCount;
  } while (page.checkedCount === PAGE_SIZE);
  return deletedCount;
}
