import { FUNCTIONS_REGION } from '@dwira/domain';
import * as logger from 'firebase-functions/logger';
import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { deleteResidentDeviceTokens } from '../services/deletion/deletionRequest.js';
import { notifyManagerOfDeletion } from '../services/deletion/managerNotice.js';
import { getRequestTime } from '../services/deletion/requestTimes.js';

export const sendDeletionRequestMail = onDocumentUpdated(
  {
    document: 'residents/{residentId}',
    region: FUNCTIONS_REGION,
    retry: true,
    secrets: ['SMTP_URL'],
  },
  async ({ data: { before, after } }) => {
    const requestedAt = after.get('deletionRequestedAt') ?? null;
    if (requestedAt === null) return;
    if (getRequestTime(after) === null) {
      logger.error('deletionRequestedAt must be a Firestore Timestamp', { residentId: after.id });
      return;
    }
    if (requestedAt.isEqual(before.get('deletionRequestedAt'))) return;

    // A retry can come after a cancellation, when the resident has registered a new token.
    if (getRequestTime(await after.ref.get()) === null) return;
    await deleteResidentDeviceTokens(after.id);
    await notifyManagerOfDeletion(after.ref);
  },
);
