import { FUNCTIONS_REGION } from '@dwira/domain';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { processDeletionRequests } from '../services/deletion/pendingRequests.js';

export const eraseResidentData = onSchedule(
  {
    schedule: '0 3 * * *',
    timeZone: 'UTC',
    region: FUNCTIONS_REGION,
    retryCount: 3,
    minBackoffSeconds: 600,
    timeoutSeconds: 1800,
    secrets: ['SMTP_URL'],
  },
  (event) => processDeletionRequests(new Date(event.scheduleTime)),
);
