import { DocumentReference } from 'firebase-admin/firestore';
import { afterEach, expect, test, vi } from 'vitest';
import { loadDocument } from '../manager/documents.js';
import { updateIncident } from '../manager/index.js';
import { buildIncident } from '../testing/documentBuilders.js';
import { writeDocuments } from '../testing/emulatorData.js';

afterEach(() => vi.restoreAllMocks());

/** Writes `fields` to the target of the next update, immediately before that update. */
function injectConcurrentWrite(fields) {
  vi.spyOn(DocumentReference.prototype, 'update').mockImplementationOnce(async function (changes) {
    await this.update(fields);
    return this.update(changes);
  });
}

test.each([
  [{ managerNote: 'Part ordered' }, { status: 'resolved' }],
  [{ status: 'resolved' }, { managerNote: 'Part ordered' }],
])('an update of %o keeps a concurrent write of %o', async (changes, concurrentChanges) => {
  const incident = buildIncident();
  await writeDocuments({ incidents: [incident] });
  injectConcurrentWrite(concurrentChanges);

  await updateIncident({ incidentId: incident.id, ...changes });

  expect(await loadDocument('incidents', incident.id)).toMatchObject({
    status: 'resolved',
    managerNote: 'Part ordered',
  });
});
