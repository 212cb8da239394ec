import { FUNCTIONS_REGION, getBusinessDate } from '@dwira/domain';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { createDueReminders } from '../services/notifications/dueReminders.js';

export const sendDueReminders = onSchedule(
  {
    region: FUNCTIONS_REGION,
    schedule: '0 9 * * *',
    timeZone: 'UTC',
    retryCount: 3,
    minBackoffSeconds: 300,
    timeoutSeconds: 1800,
    memory: '512MiB',
  },
  async ({ scheduleTime }) => {
    const businessDate = getBusinessDate(scheduleTime);
    const createdCount = await createDueReminders(businessDate);
    logger.info('Created due reminders', { businessDate, createdCount });
  },
);
