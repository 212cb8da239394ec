import { FUNCTIONS_REGION } from '@dwira/domain';
import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { notifyManagerOfDeletion } from '../services/deletion/managerNotice.js';

export const sendDeletionRequestMail = onDocumentUpdated(
  {
    document: 'residents/{residentId}',
    region: FUNCTIONS_REGION,
    retry: true,
    secrets: ['SMTP_URL'],
  },
  async ({ data: { before, after } }) => {
    const requestedAt = after.get('deletionRequestedAt');
    if (!requestedAt || before.get('deletionRequestedAt')?.isEqual(requestedAt)) return;
    await notifyManagerOfDeletion(after.ref);
  },
);
