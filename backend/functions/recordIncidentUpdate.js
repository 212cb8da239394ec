import { FUNCTIONS_REGION, incidentSchema } from '@dwira/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { createInboxItems } from '../services/notifications/inbox.js';
import { buildIncidentItem } from '../services/notifications/inboxItems.js';
import { loadRecipient } from '../services/notifications/recipients.js';
import { parseValidDocument } from '../services/notifications/validDocuments.js';
import { ignoreChangedDocument } from '../services/notifications/writeErrors.js';

export const recordIncidentUpdate = onDocumentUpdated(
  { region: FUNCTIONS_REGION, document: 'incidents/{incidentId}', retry: true },
  async ({ data: { before, after } }) => {
    const incident = parseValidDocument(incidentSchema, after);
    if (!incident) return;
    const previousIncident = parseValidDocument(incidentSchema, before);
    const hasStatusChanged = incident.status !== previousIncident?.status;
    // A blank note parses as null, so clearing the note is not an update.
    const newNote =
      incident.managerNote === previousIncident?.managerNote ? null : incident.managerNote;
    if (!hasStatusChanged && !newNote) return;

    const changedAt = after.updateTime;
    if (hasStatusChanged) {
      // arrayUnion ignores the identical entry of a repeated event. Readers sort by changedAt.
      const statusHistory = FieldValue.arrayUnion({ status: incident.status, changedAt });
      const isUpdated = await ignoreChangedDocument(after.ref.update({ statusHistory }));
      if (!isUpdated) return;
    }
    const resident = await loadRecipient(incident.residentId);
    if (!resident) return;
    await createInboxItems([
      buildIncidentItem({ incident, resident, hasStatusChanged, newNote, changedAt }),
    ]);
  },
);
